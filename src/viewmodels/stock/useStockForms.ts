import { useMemo } from 'react';
import { dotted } from '@i18n/format';
import { onHandText, quantityText } from '@i18n/stockWords';
import { t, type TextKey } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { keptQty } from '@models/stock/issuing';
import { countInput, receiptInput } from '@models/stock/items';
import { averageCost, UNIT } from '@models/stock/quantities';
import type { PartRequest, StockItem } from '@models/stock/records';
import { toast } from '@ui/overlays/toast';
import { useCommandForm } from '../core/useCommandForm';
import { useEntryForm } from '../core/useEntryForm';
import { useNewId } from '../core/useNewId';
import { useTable } from '../core/useRecords';
import { useWorkspace } from '../core/useWorkspace';
import { useItemLists } from './useStore';

export interface ItemTask {
  item: StockItem;
  onClose(): void;
}

export interface PartTask {
  request: PartRequest;
  onClose(): void;
}

const finishing = (done: TextKey, onClose: () => void) => () => {
  toast(t(done));
  onClose();
};

export function useReceipt({ item, onClose }: ItemTask) {
  const format = useFormat();
  const form = useCommandForm('stock.receive', {
    initial: { itemId: item.id, qty: null, unitCost: item.unitCost, note: '' },
    onDone: finishing('stock.done.received', onClose),
  });
  const { data: typed } = receiptInput.safeParse(form.values);
  return {
    form,
    result:
      typed &&
      t('stock.receive.result', {
        quantity: quantityText(item.onHand + typed.qty, item.unit, format),
        cost: format.money(averageCost(item, typed.qty, typed.unitCost)),
      }),
  };
}

export function useCount({ item, onClose }: ItemTask) {
  const format = useFormat();
  const { outbox } = useWorkspace();
  const form = useEntryForm({
    schema: countInput,
    initial: { itemId: item.id, counted: null, note: '' },
    send: count =>
      outbox.submit('stock.count', { ...count, seenSeq: item.moveSeq }),
    onDone: finishing('stock.done.counted', onClose),
  });
  const { data: typed } = countInput.safeParse(form.values);
  const gap = (typed?.counted ?? 0) - item.onHand;
  return {
    form,
    result:
      typed &&
      t(`stock.count.${gap === 0 ? 'same' : gap > 0 ? 'more' : 'less'}`, {
        quantity: quantityText(Math.abs(gap), item.unit, format),
      }),
  };
}

export function useNewPartRequest(
  orderId: string,
  itemId: string | undefined,
  onClose: () => void,
) {
  const format = useFormat();
  const { all } = useItemLists();
  const form = useCommandForm('part.request', {
    initial: {
      partRequestId: useNewId(),
      orderId,
      itemId,
      qty: UNIT,
      note: '',
    },
    onDone: finishing('stock.done.requested', onClose),
  });
  const item = useTable('stockItems')[form.values.itemId ?? ''];
  return {
    form,
    item,
    available: item && onHandText(item, format),
    short: item !== undefined && (form.values.qty ?? 0) > item.onHand,
    // Plain numbers, since formatting thousands of them is slow on a phone.
    choices: useMemo(() => {
      const onHand = t('stock.fields.onHand');
      return all.map(one => ({
        value: one.id,
        label: one.name,
        hint: dotted(one.sku, `${onHand} ${one.onHand / UNIT} ${one.unit}`),
      }));
    }, [all]),
  };
}

export const useIssue = ({ request, onClose }: PartTask) =>
  useCommandForm('part.issue', {
    initial: { partRequestId: request.id, qty: request.qty },
    onDone: finishing('stock.done.issued', onClose),
  });

export const useReturn = ({ request, onClose }: PartTask) =>
  useCommandForm('part.return', {
    initial: { partRequestId: request.id, qty: keptQty(request), note: '' },
    onDone: finishing('stock.done.returned', onClose),
  });

export const usePartRejection = ({ request, onClose }: PartTask) =>
  useCommandForm('part.reject', {
    initial: { partRequestId: request.id, reason: '' },
    onDone: finishing('stock.done.rejected', onClose),
  });
