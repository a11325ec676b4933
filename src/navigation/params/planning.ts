export interface PlanningParams {
  Schedule: object;
  Plan: { planId: string };
}
