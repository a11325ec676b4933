import { useCallback, useState } from 'react';
import { t } from '@i18n/translate';
import { ownerTypes, type Attachment } from '@models/media/records';
import type { Routes } from '@navigation/params';
import { fileViewer } from '@services/media/viewer';
import { toast } from '@ui/overlays/toast';
import type { Load } from '@ui/states';
import { useTable } from '../core/useRecords';
import { useAttachments } from './useAttachments';
import { useAddress, useLocate } from './useFileAddress';
import { useRemoval } from './useRemoval';

/** One of a record's files, and the way to those beside it. */
export function useFileAmong(link: Routes['Attachment']) {
  const [shownId, show] = useState(link.attachmentId);
  const { all, load } = useAttachments({
    ownerType: ownerTypes.find(type => type === link.ownerType) ?? 'request',
    ownerId: link.ownerId,
  });
  const index = all.findIndex(({ id }) => id === shownId);
  // One from a later page of the list is in the cache, but not among the newest.
  const cached = useTable('attachments')[shownId];
  const older = cached?.removedBy === null ? cached : undefined;
  const stepTo = (neighbour: Attachment | undefined) => ({
    disabled: !neighbour,
    onPress: () => neighbour && show(neighbour.id),
  });
  const missing: Load = { ...load, status: 'missing' };
  return {
    attachment: all[index] ?? older,
    load: load.status === 'ready' ? missing : load,
    steps: index >= 0 &&
      all.length > 1 && {
        position: t('media.position', { index: index + 1, count: all.length }),
        previous: stepTo(all[index - 1]),
        next: stepTo(all[index + 1]),
      },
  };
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
