export interface PlanningParams {
  Schedule: object;
  Plans: object;
  NewPlan: { assetId?: string };
  Plan: { planId: string };
  EditPlan: { planId: string };
}
