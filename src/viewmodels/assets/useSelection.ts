import { useState } from 'react';
import { t } from '@i18n/translate';
import { ASSETS_PER_BATCH } from '@models/assets/moving';
import type { Asset } from '@models/assets/records';
import { toast } from '@ui/overlays/toast';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';

export const warnOfBatchLimit = () =>
  toast(t('assets.moving.tooMany', { count: ASSETS_PER_BATCH }), {
    tone: 'red',
  });

/** Assets ticked in the list. They stay ticked through searches and filters. */
export function useSelection(shown: Asset[]) {
  const navigate = useNavigate();
  const { holds, may } = useActions();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const ticked = ids ?? new Set<string>();
  const allTicked = shown.every(asset => ticked.has(asset.id));
  return {
    /** Null while the list is not in selecting mode. */
    ids,
    mayMove: may('asset.transfer'),
    mayLabel: holds('label.export'),
    begin: () => setIds(new Set()),
    stop: () => setIds(null),
    toggle(id: string) {
      const next = new Set(ticked);
      if (!next.delete(id)) next.add(id);
      setIds(next);
    },
    toggleAll: {
      label: allTicked
        ? t('assets.list.selectNone')
        : t('assets.list.selectAll', { count: shown.length }),
      onPress: () =>
        setIds(
          new Set(allTicked ? [] : [...ticked, ...shown.map(({ id }) => id)]),
        ),
    },
    transfer() {
      if (ticked.size > ASSETS_PER_BATCH) return warnOfBatchLimit();
      navigate.to('Transfer', { assetIds: [...ticked].join(',') });
      setIds(null);
    },
  };
}
