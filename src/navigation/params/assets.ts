export interface AssetParams {
  Assets: object;
  /** `source` is 'qr' when the asset was scanned. */
  Asset: { assetId: string; source?: string };
  NewAsset: object;
  Departments: object;
  Locations: object;
}
