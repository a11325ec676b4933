import type { Actor } from '../access/permissions';
import { readsAll } from '../access/reads';
import type { Measure } from './figures';
import type { Source } from './records';

const sourceOf: Record<Measure, Source> = {
  serviceMs: 'assets',
  downMs: 'downtimes',
  failures: 'downtimes',
  repairs: 'downtimes',
  repairMs: 'downtimes',
  laborCost: 'orders',
  partsCost: 'consumptions',
  downtimeCost: 'downtimes',
  openRequests: 'requests',
  openOrders: 'orders',
  closed: 'orders',
  closedLate: 'orders',
};

/** Seeing a total gives no right to the records behind it. */
export const mayList = (actor: Actor, measure: Measure) =>
  readsAll(actor, sourceOf[measure]);
