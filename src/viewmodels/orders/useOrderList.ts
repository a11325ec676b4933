import { useMemo, useState } from 'react';
import { holds } from '@models/access/permissions';
import {
  inView,
  listOrder,
  narrowingFor,
  orderSieve,
  type OrderFilters,
  type OrderView,
} from '@models/orders/listing';
import { orderQueries } from '@models/orders/queries';
import { isOpen } from '@models/orders/states';
import type { Load } from '@ui/states';
import { usePagedQuery, useSettled } from '../core/usePagedQuery';
import { useQuery } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import { useOpenOrders, useViewpoint } from './useOpenOrders';

/** The orders of one view. A search or a status filter looks past the view, into the history too. */
export function useOrderList(view: OrderView) {
  const { actor } = useMember();
  const viewpoint = useViewpoint();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<OrderFilters>({});
  const typed = text.trim();
  const asked = useSettled(typed);

  const ownOnly = holds(actor, 'order.readAll') ? null : actor.id;
  const assigneeId = ownOnly ?? filters.assigneeId ?? null;
  const looksBack = filters.status
    ? !isOpen({ status: filters.status })
    : view === 'closed' || asked !== '';
  const number = Number(/^#?(\d{1,9})$/.exec(asked)?.[1]);

  const open = useOpenOrders();
  const ended = usePagedQuery(
    looksBack
      ? orderQueries.ended(
          assigneeId,
          narrowingFor(asked, { ...filters, assigneeId }),
        )
      : null,
  );
  const numbered = useQuery(
    number ? orderQueries.numbered(ownOnly, number) : null,
  );

  const orders = useMemo(() => {
    const passes = orderSieve(typed, filters);
    const pastView =
      typed !== '' ||
      (filters.status !== undefined && (view === 'closed' || looksBack));
    return [
      ...new Set([...numbered.records, ...open.records, ...ended.records]),
    ]
      .filter(
        order => (pastView || inView[view](order, viewpoint)) && passes(order),
      )
      .sort(
        (a, b) =>
          Number(b.number === number) - Number(a.number === number) ||
          listOrder(a, b),
      );
  }, [
    ended.records,
    filters,
    looksBack,
    number,
    numbered.records,
    open.records,
    typed,
    view,
    viewpoint,
  ]);

  const load: Load =
    typed !== asked
      ? { ...ended.load, status: 'loading' }
      : looksBack
        ? ended.load
        : open.load;
  const filtered = Object.values(filters).some(Boolean);
  return {
    ...ended,
    orders,
    load,
    search: { value: text, onChange: setText },
    filters,
    setFilters,
    filtered,
    narrowed: filtered || typed !== '',
    seesOthers: ownOnly === null,
    clear() {
      setText('');
      setFilters({});
    },
  };
}
