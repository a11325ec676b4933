import { useMemo } from 'react';
import { dotted } from '@i18n/format';
import { onHandText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { keptQty } from '@models/stock/issuing';
import { UNIT } from '@models/stock/quantities';
import type { PartRequest } from '@models/stock/records';
import { useCommandForm } from '../core/useCommandForm';
import { useNewId } from '../core/useNewId';
import { useTable } from '../core/useRecords';
import { finishing } from './finishing';
import { useItemLists, useSeenSeq } from './useStore';

interface PartTask {
  request: PartRequest;
  onClose(): void;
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
    latest: useSeenSeq(request.itemId),
    onDone: finishing('stock.done.issued', onClose),
  });

export const useReturn = ({ request, onClose }: PartTask) =>
  useCommandForm('part.return', {
    initial: { partRequestId: request.id, qty: keptQty(request), note: '' },
    latest: useSeenSeq(request.itemId),
    onDone: finishing('stock.done.returned', onClose),
  });

export const usePartRejection = ({ request, onClose }: PartTask) =>
  useCommandForm('part.reject', {
    initial: { partRequestId: request.id, reason: '' },
    onDone: finishing('stock.done.rejected', onClose),
  });
