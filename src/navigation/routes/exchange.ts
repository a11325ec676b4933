import type { ExchangeParams } from '../params/exchange';
import type { RouteTable } from '../route';

export const exchangeRoutes: RouteTable<ExchangeParams> = {};
