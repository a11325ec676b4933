import { useState } from 'react';
import { t } from '@i18n/translate';
import { holds, meets } from '@models/access/permissions';
import { readsAll } from '@models/access/reads';
import { orderViews, type OrderView } from '@models/orders/listing';
import { orderReaders } from '@models/orders/visible';
import { useNavigate } from '../core/useNavigate';
import { useMember } from '../core/useWorkspace';
import {
  requestViews,
  useUndecidedRequests,
  type RequestView,
} from '../requests/useRequestList';
import { useOpenOrders } from './useOpenOrders';

/** Which list the Orders tab shows, and the choices between them. */
export function useWorkTab(linked: string | undefined) {
  const { actor } = useMember();
  const navigate = useNavigate();
  const [picked, setPicked] = useState({ linked, show: linked });
  if (linked !== picked.linked)
    setPicked({ linked, show: linked ?? picked.show });

  const everyones = holds(actor, 'order.readAll') && holds(actor, 'order.work');
  const forOrders: OrderView[] = meets(actor, orderReaders)
    ? orderViews.filter(view => view !== 'mine' || everyones)
    : [];
  const forRequests: readonly RequestView[] = readsAll(actor, 'requests')
    ? requestViews
    : ['myRequests'];
  const requestView =
    forRequests.find(view => view === picked.show) ??
    (forOrders.length > 0 ? undefined : forRequests[0]);
  const creates =
    navigate.mayOpen('NewOrder') && !requestView ? 'NewOrder' : 'NewRequest';

  const ordersChoice = {
    value: 'open',
    label: t('orders.list.orders', { count: useOpenOrders().records.length }),
  };
  const requestsChoice = {
    value: forRequests[0] ?? '',
    label: t('orders.list.requests', {
      count: useUndecidedRequests().records.length,
    }),
  };
  return {
    title: t(forOrders.length > 0 ? 'orders.title' : 'requests.title'),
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
    ordersChoice,
    requestsChoice,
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
  };
}

export type WorkTab = ReturnType<typeof useWorkTab>;
