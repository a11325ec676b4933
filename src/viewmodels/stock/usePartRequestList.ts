import { useState } from 'react';
import { t } from '@i18n/translate';
import { searchableText, searchFor } from '@models/core/words';
import { stockQueries } from '@models/stock/queries';
import type { PartRequest } from '@models/stock/records';
import { usePagedQuery } from '../core/usePagedQuery';
import { useQueueLength } from './useStore';

const views = ['waiting', 'issued', 'rejected'] as const;

const textOf = (request: PartRequest) =>
  searchableText(
    request.itemName,
    request.sku,
    request.orderNumber,
    request.orderTitle,
    request.assetTag,
    request.requestedByName,
  );

/** The store's queue, and what it has answered. */
export function usePartRequestList() {
  const [view, setView] = useState<(typeof views)[number]>('waiting');
  const [text, setText] = useState('');
  const total = useQueueLength();
  const { records, ...paging } = usePagedQuery(
    view === 'waiting' ? stockQueries.waiting() : stockQueries.decided(view),
  );
  const wanted = searchFor(text);
  return {
    ...paging,
    view,
    setView,
    text,
    setText,
    requests: text
      ? records.filter(request => wanted(textOf(request)))
      : records,
    views: views.map(value => ({
      value,
      label: t(`stock.requests.views.${value}`, { total }),
    })),
  };
}
