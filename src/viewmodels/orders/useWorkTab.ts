import { useState } from 'react';
import { t } from '@i18n/translate';
import { holds, meets } from '@models/access/permissions';
import { readsAll } from '@models/access/reads';
import { orderViews, type OrderView } from '@models/orders/listing';
import { orderReaders } from '@models/orders/visible';
import { requestQueries } from '@models/requests/queries';
import { useNavigate } from '../core/useNavigate';
import { useQuery, useTable } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import {
  requestViews,
  useUndecidedRequests,
  type RequestView,
} from '../requests/useRequestList';
import { useOpenOrders } from './useOpenOrders';

function useOrderViews(): OrderView[] {
  const { actor } = useMember();
  const everyones = holds(actor, 'order.readAll') && holds(actor, 'order.work');
  return meets(actor, orderReaders)
    ? orderViews.filter(view => view !== 'mine' || everyones)
    : [];
}

function useRequestViews(): readonly RequestView[] {
  const { actor } = useMember();
  const made = useQuery(requestQueries.madeBy(actor.id)).records;
  if (readsAll(actor, 'requests')) return requestViews;
  // An outside provider has requests only after sending held work to the planner.
  const ordersOnly =
    meets(actor, orderReaders) &&
    !holds(actor, 'request.create') &&
    made.length === 0;
  return ordersOnly ? [] : ['myRequests'];
}

/** Which list the Orders tab shows, and the choices between them. */
export function useWorkTab(linked: string | undefined, selectedId = '') {
  const navigate = useNavigate();
  const [picked, setPicked] = useState({ linked, show: linked });
  if (linked !== picked.linked)
    setPicked({ linked, show: linked ?? picked.show });

  const forOrders = useOrderViews();
  const forRequests = useRequestViews();
  const [[firstOrders], [firstRequests]] = [forOrders, forRequests];
  const openCount = useOpenOrders().records.length;
  const undecidedCount = useUndecidedRequests().records.length;
  const besideRequest = selectedId in useTable('requests') && !picked.show;
  const requestView =
    forRequests.find(view => view === picked.show) ??
    (firstOrders && !besideRequest ? undefined : firstRequests);
  const creates =
    navigate.mayOpen('NewOrder') && !requestView ? 'NewOrder' : 'NewRequest';

  return {
    title: t(firstOrders ? 'orders.title' : 'requests.title'),
    requestView,
    orderView: forOrders.find(view => view === picked.show) ?? 'open',
    orderChoices: forOrders.map(value => ({
      value: value as string,
      label: t(`orders.list.views.${value}`),
    })),
    requestChoices: forRequests.map(value => ({
      value: value as string,
      label: t(`requests.list.views.${value}`),
    })),
    ordersChoice: firstOrders && {
      value: firstOrders as string,
      label: t('orders.list.orders', { count: openCount }),
    },
    requestsChoice: firstRequests && {
      value: firstRequests as string,
      label: t('orders.list.requests', { count: undecidedCount }),
    },
    /** Which of those two choices is showing. */
    segment: requestView ? firstRequests : firstOrders,
    show(show: string) {
      setPicked({ linked, show });
      if (linked) navigate.to('Orders', { show });
    },
    create: navigate.mayOpen(creates) && {
      label: t(
        creates === 'NewOrder'
          ? 'orders.actions.create'
          : 'requests.actions.create',
      ),
      icon: 'add' as const,
      onPress: () => navigate.to(creates),
    },
    scan: navigate.mayOpen('Scan') && {
      label: t('requests.actions.scan'),
      icon: 'scan' as const,
      onPress: () => navigate.to('Scan'),
    },
  };
}

export type WorkTab = ReturnType<typeof useWorkTab>;
