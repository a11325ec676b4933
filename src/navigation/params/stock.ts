export interface StockParams {
  Stock: object;
  StockItem: { itemId: string };
  PartRequest: { partRequestId: string };
}
