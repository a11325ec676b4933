import type { OrderParams } from '../params/orders';
import type { RouteTable } from '../route';

export const orderRoutes: RouteTable<OrderParams> = {};
