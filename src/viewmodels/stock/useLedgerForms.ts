import { quantityText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { countInput, receiptInput } from '@models/stock/items';
import { averageCost } from '@models/stock/quantities';
import type { StockItem } from '@models/stock/records';
import { useCommandForm } from '../core/useCommandForm';
import { finishing } from './finishing';
import { useSeenSeq } from './useStore';

export interface ItemTask {
  item: StockItem;
  onClose(): void;
}

export function useReceipt({ item, onClose }: ItemTask) {
  const format = useFormat();
  const form = useCommandForm('stock.receive', {
    initial: { itemId: item.id, qty: null, unitCost: item.unitCost, note: '' },
    latest: useSeenSeq(item.id),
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
  const form = useCommandForm('stock.count', {
    initial: { itemId: item.id, counted: null, note: '' },
    latest: useSeenSeq(item.id),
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
