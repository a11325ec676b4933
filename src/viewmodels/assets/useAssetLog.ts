import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { assetQueries } from '@models/assets/queries';
import type { Asset } from '@models/assets/records';
import {
  staysDuring,
  staysOf,
  unbrokenPart,
  undoneIds,
} from '@models/assets/stays';
import { useActions } from '../core/useActions';
import { usePagedQuery } from '../core/usePagedQuery';
import { useSyncMarks } from '../core/useRecords';
import { useOnline } from '../core/useWorkspace';
import { useAskedPeriod } from './useAskedPeriod';

export function useAssetLog(asset: Asset) {
  const page = usePagedQuery(assetQueries.logOf(asset.id));
  const marks = useSyncMarks();
  const online = useOnline();
  const mayUndo = useActions().may('asset.undoMove', asset);
  const stays = staysOf(unbrokenPart(page.records, asset.logSeq));
  const undone = undoneIds(page.records);
  const whole = stays[0]?.entry.seq === 1;
  return {
    ...page,
    stays,
    whole,
    partial: !whole && !online,
    rows: page.records.map(entry => ({
      entry,
      stay: stays.find(stay => stay.entry === entry),
      undone: undone.has(entry.id),
      mark: marks('transfers', entry.id),
      undoable: mayUndo && entry.seq === asset.standing.seq,
    })),
  };
}

export type AssetLog = ReturnType<typeof useAssetLog>;

/** It answers only from entries with none missing after them, and otherwise says what it lacks. */
export function useWhereWasIt({ stays, whole, partial }: AssetLog) {
  const format = useFormat();
  const { period, fields } = useAskedPeriod();
  const knownFrom = stays[0]?.start ?? Infinity;
  if (!period) return { fields, found: [], remark: null };
  if (!whole && period.start < knownFrom) {
    const remark = t(
      partial ? 'assets.log.partial' : 'assets.lookUp.notLoaded',
    );
    return { fields, found: [], remark, needsMore: true };
  }
  const found = staysDuring(stays, period);
  return {
    fields,
    found,
    remark:
      found.length > 0
        ? null
        : t('assets.lookUp.noRecord', { when: format.dateTime(knownFrom) }),
  };
}
