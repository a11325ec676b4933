// The area's screens, which the browser fetches together when the first is opened.
export { ConsumptionScreen } from './ConsumptionScreen';
export { EditItemScreen, NewItemScreen } from './ItemFormScreens';
export { ItemScreen } from './ItemScreen';
export { OrderPartsScreen } from './OrderPartsScreen';
export { PartQueueScreen } from './PartQueueScreen';
export { PartRequestScreen } from './PartRequestScreen';
export { StockScreen } from './StockScreen';
