import { pick } from 'es-toolkit';
import { useRef, useState } from 'react';
import { t } from '@i18n/translate';
import { OVERLAP, overlapping, spansAmong } from '@models/assets/downtimeBook';
import { assetQueries } from '@models/assets/queries';
import type { Asset, Downtime, Span } from '@models/assets/records';
import { commands } from '@models/changes/catalogue';
import type { Result } from '@models/changes/refusal';
import { changedFields } from '@models/core/changedFields';
import { HOUR } from '@models/core/time';
import { toast } from '@ui/overlays/toast';
import { useCommandForm } from '../core/useCommandForm';
import { useEntryForm } from '../core/useEntryForm';
import { useNewId } from '../core/useNewId';
import { useQuery, useTable } from '../core/useRecords';
import { useMember, useWorkspace } from '../core/useWorkspace';
import { thisMinute } from '../orders/useOrderForms';
import { useOpenOrdersOn } from './useAsset';
import type { AssetTask } from './useAssetForms';

export interface DowntimeTaskProps extends AssetTask {
  /** The order that it is being logged from. */
  orderId?: string;
}

const finishing =
  (
    { asset, onClose }: AssetTask,
    action: 'start' | 'end' | 'record' | 'correct' | 'void',
  ) =>
  () => {
    onClose();
    toast(t(`assets.downtime.done.${action}`, { tag: asset.tag }));
  };

/** Refuses at once an interval that overlaps one on the device. The server checks against them all. */
function useOverlapCheck(asset: Asset) {
  useQuery(assetQueries.downtimesOf(asset.id));
  const known = useTable('downtimes');
  return (span: Span): Result<never> | undefined =>
    overlapping(spansAmong(Object.values(known), asset), span) && {
      ok: false,
      refusal: OVERLAP,
    };
}

/** A new downtime goes with the order that it is logged from, or the one that its user is working on. */
function useNewDowntime({ asset, orderId }: DowntimeTaskProps) {
  const { actor } = useMember();
  const orders = useOpenOrdersOn(asset.id);
  return {
    orders: orderId ? [] : orders,
    workingOn: orders.find(
      order => order.assigneeId === actor.id && order.startedAt !== null,
    ),
    initial: {
      assetId: asset.id,
      downtimeId: useNewId(),
      orderId: orderId ?? null,
      kind: 'breakdown',
      cause: '',
    } as const,
  };
}

export function useStartForm(task: DowntimeTaskProps) {
  const { outbox } = useWorkspace();
  const clash = useOverlapCheck(task.asset);
  const { orders, workingOn, initial } = useNewDowntime(task);
  const orderId = initial.orderId ?? workingOn?.id ?? null;
  const form = useEntryForm({
    schema: commands['downtime.start'].input,
    initial: { ...initial, orderId, start: null },
    send: async input =>
      (input.start !== null &&
        clash({ id: input.downtimeId, start: input.start, end: null })) ||
      outbox.submit('downtime.start', input),
    onDone: finishing(task, 'start'),
  });
  return { form, orders };
}

export function usePastForm(task: DowntimeTaskProps) {
  const { outbox } = useWorkspace();
  const clash = useOverlapCheck(task.asset);
  const { orders, initial } = useNewDowntime(task);
  const [end] = useState(thisMinute);
  const form = useEntryForm({
    schema: commands['downtime.record'].input,
    initial: { ...initial, start: end - HOUR, end },
    send: async input =>
      clash({ ...input, id: input.downtimeId }) ??
      outbox.submit('downtime.record', input),
    onDone: finishing(task, 'record'),
  });
  return { form, orders };
}

export const useEndForm = (task: AssetTask, downtimeId: string) =>
  useCommandForm('downtime.end', {
    initial: { assetId: task.asset.id, downtimeId, end: null },
    onDone: finishing(task, 'end'),
  });

export function useCorrectionForm(task: AssetTask, downtime: Downtime) {
  const { outbox } = useWorkspace();
  const clash = useOverlapCheck(task.asset);
  const action = useRef<'correct' | 'void'>('correct');
  const ids = { assetId: task.asset.id, downtimeId: downtime.id };
  const form = useEntryForm({
    schema: commands['downtime.correct'].input,
    initial: {
      ...ids,
      ...pick(downtime, ['kind', 'cause', 'start']),
      end: downtime.end ?? undefined,
      reason: '',
    },
    async send(values) {
      const given = { ...ids, reason: values.reason };
      if (action.current === 'void')
        return outbox.submit('downtime.void', given);
      const { start = downtime.start, end = downtime.end } = values;
      return (
        clash({ id: downtime.id, start, end }) ??
        outbox.submit('downtime.correct', {
          ...changedFields(values, downtime),
          ...given,
        })
      );
    },
    onDone: () => finishing(task, action.current)(),
  });
  const submitAs = (chosen: typeof action.current) => () => {
    action.current = chosen;
    return form.submit();
  };
  return {
    form: { ...form, submit: submitAs('correct') },
    strikeOut: submitAs('void'),
  };
}
