export type PlanningRefusal = never;
