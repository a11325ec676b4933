import { useCallback, useState } from 'react';
import { t } from '@i18n/translate';
import { mayRemove } from '@models/media/attaching';
import { ownerTypes, type Attachment } from '@models/media/records';
import type { Routes } from '@navigation/params';
import { fileViewer } from '@services/media/viewer';
import { confirm } from '@ui/overlays/confirm';
import { toast } from '@ui/overlays/toast';
import type { Load } from '@ui/states';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useMember } from '../core/useWorkspace';
import { useAttachments, useTakesFiles } from './useAttachments';
import { useAddress, useLocate } from './useFileAddress';

/** One of a record's files, and the way to those beside it. */
export function useFileAmong(link: Routes['Attachment']) {
  const [shownId, show] = useState(link.attachmentId);
  const { all, load } = useAttachments({
    ownerType: ownerTypes.find(type => type === link.ownerType) ?? 'request',
    ownerId: link.ownerId,
  });
  const index = all.findIndex(({ id }) => id === shownId);
  const stepTo = (neighbour: Attachment | undefined) => ({
    disabled: !neighbour,
    onPress: () => neighbour && show(neighbour.id),
  });
  const missing: Load = { ...load, status: 'missing' };
  return {
    attachment: all[index],
    load: load.status === 'ready' ? missing : load,
    steps: all.length > 1 && {
      position: t('media.position', { index: index + 1, count: all.length }),
      previous: stepTo(all[index - 1]),
      next: stepTo(all[index + 1]),
    },
  };
}

function useRemoval(attachment: Attachment) {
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

export function useFileViewer(attachment: Attachment) {
  const { id, kind, name, mime, size, seconds } = attachment;
  const { kept, locate } = useLocate(attachment);
  const way = fileViewer.handsOverBy;

  const bring = useCallback(async () => {
    const { uri = '' } = (await locate?.()) ?? {};
    return fileViewer.bring(id, { uri, name, mime, size, seconds });
  }, [id, locate, mime, name, seconds, size]);

  async function handOver() {
    try {
      const { uri, release } = await bring();
      await fileViewer.handOver({ ...attachment, uri }).finally(release);
    } catch {
      toast(t(`media.notHandedOver.${way}`), { tone: 'red' });
    }
  }

  const format = mime === 'application/pdf' ? 'pdf' : kind;
  const finders = { photo: locate, video: locate, pdf: bring, document: null };
  return {
    ...useAddress(locate && finders[format]),
    format,
    kept,
    reachable: locate !== null,
    noPreview: t(`media.noPreview.${way}`),
    remove: useRemoval(attachment),
    handOver:
      locate &&
      ({
        label: t(`media.handOver.${way}`),
        icon: way === 'open' ? 'openOutside' : 'download',
        onPress: handOver,
      } as const),
  } as const;
}
