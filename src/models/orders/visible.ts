import { holds, type Actor } from '../access/permissions';
import { orderQueries } from './queries';

export const orderReaders = ['order.readAll', 'order.work'] as const;

/** The open orders that this user may read: all of them, their own, or none. */
export function openOrdersQuery(actor: Actor) {
  if (holds(actor, 'order.readAll')) return orderQueries.open();
  return holds(actor, 'order.work') ? orderQueries.openFor(actor.id) : null;
}
