import { orderNews } from '@i18n/orderNews';
import { meets } from '@models/access/permissions';
import { orderAudience } from '@models/notifications/audience';
import type { Notification } from '@models/notifications/records';
import type { ServiceOrder } from '@models/orders/records';
import { commit } from '../data/commit';
import { createOnce, readRecords } from '../data/database';
import { holdersOf } from '../notifications/holders';

async function stillPlans(id: string, companyId: string) {
  const [user] = await readRecords([{ collection: 'users', id }]);
  if (!user?.active || user.companyId !== companyId) return false;
  const [profile] = await readRecords([
    { collection: 'profiles', id: user.profileId },
  ]);
  return profile && meets(profile, ['request.decide', 'plan.manage']);
}

const plannersOf = async ({
  plannerId,
  companyId,
  departmentId,
}: ServiceOrder) =>
  plannerId && (await stillPlans(plannerId, companyId))
    ? [plannerId]
    : holdersOf(companyId, 'request.decide', departmentId);

/** Ticks share one row per person, which only a later tick may overwrite. */
const renewRows = (companyId: string, rows: Notification[]) =>
  commit(companyId, draft => {
    draft.prefetch(rows.map(({ id }) => ({ collection: 'notifications', id })));
    for (const row of rows) {
      if ((draft.find('notifications', row.id)?.seq ?? 0) < row.seq)
        draft.save('notifications', row);
    }
  });

/**
 * Turns the stamp of an order's latest change into events and notifications. Their ids come from
 * the sequence number, so the trigger may repeat or arrive out of order.
 */
export async function fileStamp(order: ServiceOrder) {
  const last = order.stamp.at(-1);
  if (!last) return;
  const filing = order.stamp.map(event =>
    createOnce({ collection: 'events', orderId: order.id }, event),
  );
  const [plannerIds] = await Promise.all([plannersOf(order), ...filing]);

  // A hand-over ends in a pause, but its news is the move.
  const event = order.stamp.find(({ kind }) => kind === 'moved') ?? last;
  const silent = event.kind === 'checklist';
  const rows = [...orderAudience(order, plannerIds)].map(
    ([userId, topic]): Notification => ({
      id: `${order.id}_${silent ? 'ticks' : last.seq}_${userId}`,
      companyId: order.companyId,
      userId,
      orderId: order.id,
      seq: last.seq,
      topic,
      kind: event.kind,
      ...orderNews(order, event, {
        userId,
        follower: topic.kind === 'request',
      }),
      read: silent || userId === last.userId,
      silent,
      at: last.recordedAt,
    }),
  );
  if (silent) await renewRows(order.companyId, rows);
  else
    await Promise.all(
      rows.map(row => createOnce({ collection: 'notifications' }, row)),
    );
}
