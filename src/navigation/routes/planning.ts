import type { PlanningParams } from '../params/planning';
import { onDemand } from '@ui/onDemand';
import type { RouteTable } from '../route';

const section = 'Plans';
const planReaders = ['plan.manage', 'order.readAll'] as const;
const forms = () => import('@views/planning/PlanFormScreens');

export const planningRoutes: RouteTable<PlanningParams> = {
  Schedule: {
    screen: onDemand(
      async () =>
        (await import('@views/planning/ScheduleScreen')).ScheduleScreen,
    ),
    path: 'schedule',
    title: 'planning.board.title',
    permission: ['order.readAll', 'order.work'],
    menu: { icon: 'schedule', rank: 30, tab: true },
  },
  Plans: {
    screen: onDemand(
      async () => (await import('@views/planning/PlansScreen')).PlansScreen,
    ),
    path: 'plans',
    title: 'planning.plans.title',
    permission: planReaders,
    listHint: 'planning.plans.pick',
    menu: { icon: 'plan', rank: 70 },
  },
  NewPlan: {
    screen: onDemand(async () => (await forms()).NewPlanScreen),
    path: 'plans/new',
    title: 'planning.actions.create',
    permission: ['plan.manage'],
    section,
  },
  Plan: {
    screen: onDemand(
      async () => (await import('@views/planning/PlanScreen')).PlanScreen,
    ),
    path: 'plans/:planId',
    title: 'planning.plans.one',
    permission: planReaders,
    section,
    desk: 'detail',
  },
  EditPlan: {
    screen: onDemand(async () => (await forms()).EditPlanScreen),
    path: 'plans/:planId/edit',
    title: 'planning.actions.edit',
    permission: ['plan.manage'],
    section,
  },
};
