import { noticeWords } from '@i18n/translate';
import type { Notice } from '@models/notifications/records';
import { createOnce } from '../data/database';
import { holdersOf } from './holders';

/** Gives each person one notification for a notice, however often it is delivered. */
export async function deliver({
  id,
  companyId,
  to,
  kind,
  values,
  topic,
  orderId,
  actorId,
  at,
}: Notice) {
  const userIds =
    'userIds' in to
      ? to.userIds
      : await holdersOf(companyId, to.permission, to.departmentId);
  const shared = {
    ...noticeWords(kind, values),
    companyId,
    kind,
    topic,
    orderId,
    at,
    seq: 0,
    silent: false,
  };
  await Promise.all(
    userIds.map(userId =>
      createOnce(
        { collection: 'notifications' },
        { ...shared, id: `${id}_${userId}`, userId, read: userId === actorId },
      ),
    ),
  );
}
