import type { PlanningParams } from '../params/planning';
import type { RouteTable } from '../route';

export const planningRoutes: RouteTable<PlanningParams> = {};
