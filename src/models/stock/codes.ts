export type StockRefusal = never;
export type StockNotice = never;
