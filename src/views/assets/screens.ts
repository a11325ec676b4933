// One chunk, so that going from a scanned asset to its transfer waits for no download.
export { EditAssetScreen, NewAssetScreen } from './AssetFormScreens';
export { AssetScreen } from './AssetScreen';
export { AssetsScreen } from './AssetsScreen';
export { DepartmentOnDayScreen } from './DepartmentOnDayScreen';
export { OrderDowntimeScreen } from './OrderDowntimeScreen';
export { DepartmentsScreen, LocationsScreen } from './PlaceScreens';
export { TransferScreen } from './TransferScreen';
export { TransfersScreen } from './TransfersScreen';
