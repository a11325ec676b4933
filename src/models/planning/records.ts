import type { Stored } from '../core/stored';
import type { Day } from '../core/time';
import type { Priority } from '../orders/terms';

export type PlanHappening =
  | { kind: 'created' | 'turnedOn' }
  | { kind: 'turnedOff'; assetRetired?: true }
  /** `from` and `to` are the next due date before and after. */
  | { kind: 'edited'; from: Day; to: Day }
  | { kind: 'skipped'; from: Day; to: Day; count: number };

export type PlanLogEntry = PlanHappening & {
  at: number;
  userId: string;
  userName: string;
};

export interface PreventivePlan extends Stored {
  /** Raised by people's edits only, so that the daily run conflicts with no open form. */
  version: number;
  assetId: string;
  title: string;
  priority: Priority;
  estimatedHours: number;
  /** The planner of its orders. */
  ownerId: string;
  intervalDays: number;
  checklist: string[];
  nextDue: Day;
  active: boolean;
  lastOrderId: string | null;
  /** The latest local day on which the run found it due. */
  servedOn: Day | null;
  log: PlanLogEntry[];
}

export interface PlanningRecords {
  plans: PreventivePlan;
}
