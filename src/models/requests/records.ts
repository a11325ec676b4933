import type { Stored } from '../core/stored';
import type { OrderProgress, ServiceOrder } from '../orders/records';
import type { LaborEntry, Priority, WorkSite } from '../orders/terms';

export const requestSources = ['form', 'qr', 'ai'] as const;
export type RequestStatus = 'open' | 'approved' | 'rejected' | 'withdrawn';

export interface ServiceRequest extends Stored, WorkSite {
  version: number;
  title: string;
  description: string;
  priority: Priority;
  status: RequestStatus;
  source: (typeof requestSources)[number];
  createdBy: string;
  createdByName: string;
  createdAt: number;
  /** When it was approved, rejected or withdrawn. */
  decidedAt: number | null;
  decidedByName: string | null;
  /** Why it was rejected. */
  reason: string | null;
  /** The order it became or, on a rejected request, the order that it duplicates. */
  orderId: string | null;
  progress: OrderProgress | null;
  followUpOf: ServiceOrder['followUpOf'];
  /** Hours that could not be booked on the order it follows. Approval books them. */
  heldLabor: LaborEntry[];
  /** The steps that were ticked during those hours. */
  heldSteps: string[];
}

export interface RequestRecords {
  requests: ServiceRequest;
}
