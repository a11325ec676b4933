import type { Attachment } from '@models/media/records';
import { ownerCollections } from '@models/media/commands';
import { recordAt } from '@store/records';
import type { Workspace } from '../context';
import type { Uploads } from './uploads';

/**
 * Deletes the copy of a file that will not be uploaded, and takes it off its owner so that nobody
 * waits for it. An owner that is closed, or out of the user's reach, keeps the entry.
 */
export async function giveUpFile(
  { outbox, store }: Pick<Workspace, 'outbox' | 'store'>,
  { discard }: Uploads,
  { id: attachmentId, ownerType, ownerId }: Attachment,
) {
  const owner = { collection: ownerCollections[ownerType], id: ownerId };
  if (recordAt(store.getState().records, owner))
    await outbox.submit(`${ownerType}.detach`, { ownerId, attachmentId });
  await discard(attachmentId);
}
