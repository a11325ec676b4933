import type { Permission } from '../access/permissions';
import type { Stored } from '../core/stored';
import type { RequestNotice } from '../requests/codes';
import type { EventKind } from '../orders/events';
import type { StockNotice } from '../stock/codes';
import type { SupportNotice } from '../support/codes';

export type NoticeKind =
  | `requests.${RequestNotice}`
  | `stock.${StockNotice}`
  | `support.${SupportNotice}`;

/** What a notification opens. */
export interface Topic {
  kind: 'order' | 'request' | 'partRequest' | 'stockItem' | 'support';
  id: string;
}

/** A command's wish to tell people something. A trigger words it and finds the people. */
export interface Notice extends Stored {
  kind: NoticeKind;
  values: Record<string, string | number>;
  topic: Topic;
  orderId: string | null;
  to:
    | { userIds: string[] }
    | { permission: Permission; departmentId: string | null };
  actorId: string;
  at: number;
}

export interface Notification extends Stored {
  userId: string;
  orderId: string | null;
  /** The order event that it tells of, or 0. */
  seq: number;
  topic: Topic;
  kind: NoticeKind | EventKind;
  text: string;
  detail: string;
  read: boolean;
  /** Listed, but raises no alert. */
  silent: boolean;
  at: number;
}

export interface NotificationRecords {
  notices: Notice;
  notifications: Notification;
}
