export type AssetRefusal = 'tagTaken';
