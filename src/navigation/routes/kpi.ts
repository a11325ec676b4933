import type { KpiParams } from '../params/kpi';
import { onDemand } from '@ui/onDemand';
import type { RouteTable } from '../route';

export const kpiRoutes: RouteTable<KpiParams> = {
  Dashboards: {
    screen: onDemand(
      async () => (await import('@views/kpi/DashboardScreen')).DashboardScreen,
    ),
    path: 'dashboards',
    title: 'kpi.title',
    permission: ['kpi.view'],
    menu: { icon: 'dashboard', rank: 80 },
  },
  Figure: {
    screen: onDemand(
      async () => (await import('@views/kpi/FigureScreen')).FigureScreen,
    ),
    path: 'dashboards/:figure',
    title: 'kpi.figure',
    permission: ['kpi.view'],
    section: 'Dashboards',
  },
};
