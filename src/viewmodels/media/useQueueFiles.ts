import { refusalText, t } from '@i18n/translate';
import type { Owner } from '@models/media/records';
import type { KeptFile } from '@sync/media/copies';
import { confirm } from '@ui/overlays/confirm';
import { useWorkspace } from '../core/useWorkspace';
import { useUploads } from './useUploads';

/** Queues kept files on their owner, and gives how many it queued. None is dropped unasked. */
export function useQueueFiles() {
  const { outbox } = useWorkspace();
  const { discard } = useUploads();

  async function queue(owner: Owner, file: KeptFile): Promise<boolean> {
    const result = await outbox.submit(`${owner.ownerType}.attach`, {
      ...file,
      ownerId: owner.ownerId,
    });
    if (result.ok) return true;
    const givenUp = await confirm({
      title: t('media.notAttached', { name: file.name }),
      body: refusalText(result.refusal),
      yes: t('sync.discard.action'),
      no: t('common.retry'),
      danger: true,
    });
    if (!givenUp) return queue(owner, file);
    await discard(file.attachmentId);
    return false;
  }

  return async (owner: Owner, files: KeptFile[]) => {
    let count = 0;
    for (const file of files) if (await queue(owner, file)) count++;
    return count;
  };
}
