import type { Stored } from '../core/stored';
import type { Day } from '../core/time';

export interface PreventivePlan extends Stored {
  assetId: string;
  title: string;
  intervalDays: number;
  checklist: string[];
  nextDue: Day;
  active: boolean;
}

export interface PlanningRecords {
  plans: PreventivePlan;
}
