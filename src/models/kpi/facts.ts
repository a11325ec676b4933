import type { Downtime } from '../assets/records';
import type { ServiceOrder } from '../orders/records';
import { closedLate } from '../orders/states';
import type { ServiceRequest } from '../requests/records';
import type { Consumption } from '../stock/records';

export interface Timed {
  start: number;
  /** Null while it is open. */
  end: number | null;
}

export interface Costed extends Timed {
  /** Per hour. */
  rate: number;
}

/** The little of a record that figures depend on, and enough words to list it by. */
export type Fact = Timed & {
  id: string;
  assetId: string | null;
  title: string;
  /** A time that no change to the record moves. */
  filedAt: number;
} & (
    | { kind: 'service' | 'request' }
    | { kind: 'stop'; rate: number; breakdown: boolean; voided: boolean }
    | {
        kind: 'order';
        number: number;
        labor: Costed[];
        outcome: 'onTime' | 'late' | null;
      }
    | { kind: 'part'; orderId: string; number: number; cost: number }
  );

export const factKey = ({ kind, id }: Fact) => `${kind} ${id}`;

/** Labor may be entered for a time before its order was opened. */
export const timesOf = (fact: Fact): Timed[] =>
  fact.kind === 'order' ? [fact, ...fact.labor] : [fact];

export const factOf = {
  downtimes: (stop: Downtime): Fact => ({
    kind: 'stop',
    id: stop.id,
    assetId: stop.assetId,
    title: stop.cause,
    filedAt: stop.recordedAt,
    start: stop.start,
    end: stop.end,
    rate: stop.costPerHour,
    breakdown: stop.kind === 'breakdown',
    voided: stop.voided,
  }),
  orders: (order: ServiceOrder): Fact => ({
    kind: 'order',
    id: order.id,
    assetId: order.assetId,
    title: order.title,
    filedAt: order.createdAt,
    start: order.createdAt,
    end: order.endedAt,
    number: order.number,
    labor: order.labor.map(({ start, end, rate }) => ({ start, end, rate })),
    outcome:
      order.status !== 'closed' ? null : closedLate(order) ? 'late' : 'onTime',
  }),
  requests: (request: ServiceRequest): Fact => ({
    kind: 'request',
    id: request.id,
    assetId: request.assetId,
    title: request.title,
    filedAt: request.createdAt,
    start: request.createdAt,
    end: request.decidedAt,
  }),
  consumptions: (part: Consumption): Fact => ({
    kind: 'part',
    id: part.id,
    assetId: part.assetId,
    title: part.itemName,
    filedAt: part.at,
    start: part.at,
    end: part.at,
    orderId: part.orderId,
    number: part.orderNumber,
    cost: part.cost,
  }),
};
