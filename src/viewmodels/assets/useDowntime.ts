import { useState } from 'react';
import { durationText } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { lengthOf, spansAmong } from '@models/assets/downtimeBook';
import { assetQueries } from '@models/assets/queries';
import type { Asset, Downtime } from '@models/assets/records';
import { sumOf } from '@models/core/numbers';
import type { Action } from '@ui';
import { useActions } from '../core/useActions';
import { usePagedQuery } from '../core/usePagedQuery';
import { useQuery } from '../core/useRecords';

export type DowntimeTask =
  | { kind: 'start' | 'record' }
  | { kind: 'end'; open: NonNullable<Asset['openDowntime']> }
  | { kind: 'correct'; downtime: Downtime };

/** What the user may do about an asset's downtime, and the sheet that is open for it. */
export function useDowntimeActions(asset: Asset, orderId?: string) {
  const { may, run } = useActions();
  const [task, setTask] = useState<DowntimeTask | null>(null);
  const open = asset.openDowntime;
  const inRepair = asset.lifecycle === 'inRepair';
  const actions = {
    start: may('downtime.start', asset) && {
      icon: 'downtime',
      label: t('assets.downtime.start'),
      onPress: () => setTask({ kind: 'start' }),
    },
    end: open !== null &&
      may('downtime.end', asset) && {
        icon: 'running',
        label: t('assets.downtime.end'),
        onPress: () => setTask({ kind: 'end', open }),
      },
    record: may('downtime.record', asset) && {
      icon: 'history',
      label: t('assets.downtime.record'),
      onPress: () => setTask({ kind: 'record' }),
    },
    repair: may('asset.repair', asset) && {
      label: t(`assets.downtime.${inRepair ? 'markDown' : 'markInRepair'}`),
      onPress: () =>
        run('asset.repair', { assetId: asset.id, inRepair: !inRepair }),
    },
  } satisfies Record<string, Action | false>;
  return {
    ...actions,
    correct: (downtime: Downtime) =>
      may('downtime.correct') &&
      !downtime.voided &&
      (() => setTask({ kind: 'correct', downtime })),
    sheet: { task, asset, orderId, onClose: () => setTask(null) },
  };
}

export type DowntimeActions = ReturnType<typeof useDowntimeActions>;

/** An asset's downtimes, or only those of one of its orders. */
export const useDowntimes = (asset: Asset, orderId?: string) =>
  usePagedQuery(
    orderId
      ? assetQueries.downtimesOfOrder(orderId)
      : assetQueries.downtimesOf(asset.id),
  );

/** How long an order's asset has stood still for it, in words. */
export function useOrderDowntimeTotal(asset: Asset, orderId: string) {
  const { now } = useFormat();
  const { records, load } = useQuery(assetQueries.downtimesOfOrder(orderId));
  const spans = spansAmong(records, asset).filter(
    span => span.orderId === orderId,
  );
  if (spans.length > 0)
    return durationText(sumOf(spans, span => lengthOf(span, now)));
  if (asset.openDowntime) return t(`assets.lifecycle.${asset.lifecycle}`);
  return load.status === 'ready' ? 0 : '–';
}
