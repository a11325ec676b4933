import type { KpiParams } from '../params/kpi';
import type { RouteTable } from '../route';

export const kpiRoutes: RouteTable<KpiParams> = {};
