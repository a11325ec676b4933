import { t } from '@i18n/translate';
import { readsAll } from '@models/access/reads';
import { ownerCollections } from '@models/media/commands';
import { mediaQueries } from '@models/media/queries';
import type { Owner } from '@models/media/records';
import { recordAt } from '@store/records';
import { selectView } from '@store/view';
import { toast } from '@ui/overlays/toast';
import { useActions } from '../core/useActions';
import { usePagedQuery } from '../core/usePagedQuery';
import { useRecord } from '../core/useRecords';
import { useMember, useStored } from '../core/useWorkspace';
import { useFilePicking } from './useFilePicking';
import { useQueueFiles } from './useQueueFiles';

function useFilesOn(owner: Owner | null) {
  const page = usePagedQuery(owner && mediaQueries.on(owner));
  return { ...page, records: page.records.filter(file => !file.removedBy) };
}

/** A record's files, newest first. An order also shows those of its request. */
export function useAttachments(owner: Owner) {
  const { ownerType, ownerId } = owner;
  const { actor } = useMember();
  const readable = ownerType !== 'asset' || readsAll(actor, 'assets');
  const order = useRecord('orders', ownerType === 'order' ? ownerId : null);
  const requestId = order.record?.requestId;
  const own = useFilesOn(readable ? owner : null);
  const inherited = useFilesOn(
    requestId ? { ownerType: 'request', ownerId: requestId } : null,
  );
  const all = [...own.records, ...inherited.records];
  const complete = own.load.live && inherited.load.live;
  const more = own.hasMore || inherited.hasMore ? '+' : '';
  const loads = [
    ...(ownerType === 'order' ? [order.load] : []),
    own.load,
    inherited.load,
  ];
  return {
    readable,
    own,
    inherited,
    all,
    complete,
    /** A dash until it is known that there are none. */
    count: complete || all.length > 0 ? `${all.length}${more}` : '–',
    load: loads.find(({ status }) => status !== 'ready') ?? own.load,
  };
}

/** Whether the owner's state and the user's profile let files be added to it, and taken off. */
export function useTakesFiles({ ownerType, ownerId }: Owner) {
  const record = useStored(state =>
    recordAt(selectView(state).tables, {
      collection: ownerCollections[ownerType],
      id: ownerId,
    }),
  );
  const { may } = useActions();
  return record !== undefined && may(`${ownerType}.attach`, record);
}

export function useAttaching(owner: Owner) {
  const queue = useQueueFiles();
  const { start, menu } = useFilePicking(async files => {
    const count = await queue(owner, files);
    if (count > 0) toast(t('media.attached', { count }));
  });
  return {
    menu,
    add:
      useTakesFiles(owner) &&
      ({ label: t('media.add'), icon: 'add', onPress: start } as const),
  };
}
