import { query } from '../queries/query';
import type { Owner } from './records';

export const mediaQueries = {
  on: ({ ownerType, ownerId }: Owner) =>
    query('attachments', {
      where: [
        ['ownerType', '==', ownerType],
        ['ownerId', '==', ownerId],
      ],
      orderBy: ['createdAt', 'desc'],
      limit: 40,
    }),
  /** A query, because the rules answer a read of a missing document with a denial. */
  own: (userId: string, attachmentId: string) =>
    query('attachments', {
      where: [
        ['createdBy', '==', userId],
        ['id', '==', attachmentId],
      ],
      limit: 1,
    }),
};
