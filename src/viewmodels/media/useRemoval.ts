import { t } from '@i18n/translate';
import { mayRemove } from '@models/media/attaching';
import type { Attachment } from '@models/media/records';
import { giveUpFile } from '@sync/media/giveUpFile';
import { confirm } from '@ui/overlays/confirm';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useMember, useWorkspace } from '../core/useWorkspace';
import { useTakesFiles } from './useAttachments';
import { useUploads } from './useUploads';

export function useRemoval(attachment: Attachment) {
  const { id: attachmentId, name, ownerType, ownerId } = attachment;
  const { actor } = useMember();
  const { run } = useActions();
  const { back } = useNavigate();

  async function remove() {
    const sure = await confirm({
      title: t('media.remove.title', { name }),
      body: t('media.remove.body'),
      yes: t('common.remove'),
      danger: true,
    });
    if (!sure) return;
    const input = { ownerId, attachmentId };
    if (await run(`${ownerType}.detach`, input, t('media.remove.done'))) back();
  }

  return (
    useTakesFiles(attachment) &&
    mayRemove(actor, attachment) &&
    ({ label: t('common.remove'), icon: 'remove', onPress: remove } as const)
  );
}

export function useDiscardFile(attachment: Attachment) {
  const workspace = useWorkspace();
  const uploads = useUploads();
  return async () => {
    const sure = await confirm({
      title: t('media.unsent.discardTitle', { name: attachment.name }),
      body: t('media.unsent.discardBody'),
      yes: t('sync.discard.action'),
      no: t('sync.discard.keep'),
      danger: true,
    });
    if (sure) await giveUpFile(workspace, uploads, attachment);
  };
}
