import type { Stored } from '../core/stored';
import type { OrderEvent, Slot } from './events';
import type {
  LaborEntry,
  OrderStatus,
  OrderType,
  PartLine,
  Priority,
  Step,
  WorkSite,
} from './terms';

/** The part of an order that its requester follows. */
export interface OrderProgress {
  number: number;
  status: OrderStatus;
  assigneeName: string | null;
  scheduledStart: number | null;
  deadline: number;
  startedAt: number | null;
  /** When it was closed or cancelled. */
  endedAt: number | null;
  /** Why it is paused or was cancelled. */
  reason: string | null;
  notes: string;
}

/** An order without its costs, for asset histories, search and the assistant. */
export interface OrderSummary extends Stored, OrderProgress, WorkSite, Slot {
  type: OrderType;
  title: string;
  description: string;
  priority: Priority;
  createdAt: number;
  parts: Omit<PartLine, 'cost'>[];
  /** Word beginnings of its number, title and asset, once it has ended. Open orders are searched on the device. */
  searchKeys: string[];
}

export interface ServiceOrder extends OrderSummary {
  version: number;
  open: boolean;
  estimatedHours: number;
  requestId: string | null;
  planId: string | null;
  requesterId: string | null;
  requesterName: string | null;
  plannerId: string | null;
  /** The requests that show its progress: its own, and those rejected as duplicates of it. */
  followers: { requestId: string; userId: string }[];
  formerAssigneeIds: string[];
  followUpOf: { orderId: string; number: number } | null;
  closedAt: number | null;
  /** Lateness is judged by this, so a later edit of the deadline rewrites no figure. */
  deadlineAtClose: number | null;
  /** Scheduling leaves this alone, so that it cannot push work done offline to a later time. */
  statusChangedAt: number;
  labor: LaborEntry[];
  /** Totals of the finished labor entries. */
  laborHours: number;
  laborCost: number;
  checklist: Step[];
  parts: PartLine[];
  /** Every part request made on it, and those of them still undelivered. */
  partRequestIds: string[];
  waitingPartIds: string[];
  eventCount: number;
  /** The events of the latest change, which the order trigger files and announces. */
  stamp: OrderEvent[];
}

export interface OrderRecords {
  orders: ServiceOrder;
  orderSummaries: OrderSummary;
  events: OrderEvent;
}
