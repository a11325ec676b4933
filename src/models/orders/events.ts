import type { Stored } from '../core/stored';
import type { LaborEntry, PartLine, Priority } from './terms';

export interface Slot {
  assigneeId: string | null;
  assigneeName: string | null;
  scheduledStart: number | null;
}

export type FieldEdit =
  | { field: 'title' | 'description' | 'place'; from: string; to: string }
  | { field: 'priority'; from: Priority; to: Priority }
  | { field: 'estimatedHours'; from: number; to: number }
  | { field: 'steps'; from: string[]; to: string[] };

type NoData = Record<string, never>;

interface EventData {
  created: { origin: 'request' | 'plan' };
  approved: { deadline: number };
  scheduled: { to: Slot };
  moved: { from: Slot; to: Slot };
  unscheduled: { from: Slot };
  started: NoData;
  paused: NoData;
  resumed: NoData;
  closed: { laborHours: number };
  cancelled: NoData;
  deadlineChanged: { from: number; to: number };
  edited: { edits: FieldEdit[] };
  checklist: { stepId: string; text: string; done: boolean };
  labor: { from: LaborEntry | null; to: LaborEntry | null };
  commented: { text: string };
  attached: {
    attachmentId: string;
    name: string;
    kind: 'photo' | 'video' | 'document';
  };
  detached: EventData['attached'];
  partUsed: PartLine;
  partReturned: PartLine;
}

export type EventKind = keyof EventData;

/** A kind plus data; it is put into words only when shown. */
export type Happening = {
  [Kind in EventKind]: { kind: Kind; data: EventData[Kind] };
}[EventKind];

export type OrderEvent = Stored &
  Happening & {
    orderId: string;
    seq: number;
    /** The version that the order had when this was done to it. */
    onVersion: number;
    at: number;
    recordedAt: number;
    userId: string;
    userName: string;
    reason: string | null;
  };
