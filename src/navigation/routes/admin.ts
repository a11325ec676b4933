import type { AdminParams } from '../params/admin';
import type { RouteTable } from '../route';

export const adminRoutes: RouteTable<AdminParams> = {};
