export interface StockParams {
  Stock: { show?: string };
  NewStockItem: object;
  StockItem: { itemId: string };
  EditStockItem: { itemId: string };
  PartRequests: object;
  PartRequest: { partRequestId: string };
  OrderParts: { orderId: string };
  Consumption: { range?: string };
}
