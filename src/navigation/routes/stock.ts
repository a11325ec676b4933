import type { StockParams } from '../params/stock';
import type { RouteTable } from '../route';

export const stockRoutes: RouteTable<StockParams> = {};
