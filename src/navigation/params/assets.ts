export interface AssetParams {
  Assets: { departmentId?: string; locationId?: string };
  /** `source` is 'qr' when the asset was scanned. */
  Asset: { assetId: string; source?: string; tab?: string };
  NewAsset: object;
  EditAsset: { assetId: string };
  /** `assetIds` are joined by commas. `mode` is 'move' for Move location. */
  Transfer: { assetIds?: string; mode?: string };
  Transfers: object;
  DepartmentOnDay: { departmentId?: string };
  OrderDowntime: { orderId: string };
  Departments: object;
  Locations: object;
}
