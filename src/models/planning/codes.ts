export type PlanningRefusal =
  'assetRetired' | 'tooManyPlans' | 'cannotOwn' | 'dueTooFar' | 'nothingMissed';
