import { t } from '@i18n/translate';
import { draftTitle } from '@models/assistant/draftTitle';
import type { DraftRequest, DraftSite } from '@models/assistant/records';
import { requestQueries } from '@models/requests/queries';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useQuery, useSyncMarks, useTable } from '../core/useRecords';
import { useAssetCards } from '../core/useSiteChoices';
import { useMember } from '../core/useWorkspace';

export interface DraftProps {
  draft: DraftRequest;
  draftedAt: number;
  onPick(site: DraftSite): void;
}

export function useDraft({ draft, draftedAt, onPick }: DraftProps) {
  const { actor } = useMember();
  const { may, run } = useActions();
  const navigate = useNavigate();
  const assets = useAssetCards();
  const locations = useTable('locations');
  const { requestId, description, priority, assetId, locationId } = draft;
  const request = useTable('requests')[requestId];
  const mark = useSyncMarks()('requests', requestId);

  // The device keeps only the latest requests, so of an older draft it cannot tell whether it was sent.
  const mine = useQuery(requestQueries.madeBy(actor.id));
  const tooOld =
    mine.mayHaveMore && draftedAt < (mine.records.at(-1)?.createdAt ?? 0);

  const fields = { requestId, title: draftTitle(draft), description, priority };
  const offered = draft.candidates.some(site => site.assetId === assetId)
    ? draft.candidates
    : [draft, ...draft.candidates];

  return {
    state: request ? 'sent' : tooOld ? 'old' : 'open',
    shown: request ?? { ...draft, ...fields },
    /** What was added after the first message, which the title comes from. */
    details: request ? '' : description.split('\n').slice(1).join('\n'),
    mark,
    maySend: may('request.create'),
    maySearch: Object.keys(assets).length > 0,
    mayScan: navigate.mayOpen('Scan'),
    candidates: offered.flatMap(({ assetId: id, assetTag, assetName }) =>
      id ? { id, label: `${assetTag} ${assetName}` } : [],
    ),
    pick({ kind, id }: { kind: 'asset' | 'location'; id: string }) {
      const asset = kind === 'asset' ? assets[id] : undefined;
      const placeId = asset?.locationId ?? id;
      onPick(
        draft.candidates.find(site => site.assetId === id) ?? {
          assetId: asset?.id ?? null,
          assetTag: asset?.tag ?? null,
          assetName: asset?.name ?? null,
          locationId: placeId,
          locationName: locations[placeId]?.name ?? null,
        },
      );
    },
    confirm: () =>
      run(
        'request.create',
        { ...fields, assetId, locationId, source: 'ai' },
        t('requests.done.sent'),
      ),
    edit: () =>
      navigate.to('NewRequest', {
        ...fields,
        assetId: assetId ?? undefined,
        locationId: (!assetId && locationId) || undefined,
        source: 'ai',
      }),
    open: () => navigate.to('Request', { requestId }),
  } as const;
}
