import { EditOrderScreen } from '@views/orders/EditOrderScreen';
import { NewOrderScreen } from '@views/orders/NewOrderScreen';
import { OrderHistoryScreen } from '@views/orders/OrderHistoryScreen';
import { OrderLaborScreen } from '@views/orders/OrderLaborScreen';
import { OrderScreen } from '@views/orders/OrderScreen';
import { OrdersScreen } from '@views/orders/OrdersScreen';
import {
  EditRequestScreen,
  NewRequestScreen,
} from '@views/requests/RequestFormScreens';
import { RequestScreen } from '@views/requests/RequestScreen';
import type { OrderParams } from '../params/orders';
import type { RouteTable } from '../route';

const section = 'Orders';
const readers = ['order.readAll', 'order.work'] as const;

export const orderRoutes: RouteTable<OrderParams> = {
  Orders: {
    screen: OrdersScreen,
    path: 'orders',
    title: 'orders.title',
    permission: 'member',
    listHint: 'orders.list.pick',
    menu: {
      icon: 'order',
      rank: 20,
      tab: true,
      without: { permission: readers, title: 'requests.title' },
    },
  },
  NewOrder: {
    screen: NewOrderScreen,
    path: 'orders/new',
    title: 'orders.actions.create',
    permission: ['request.decide'],
    section,
  },
  Order: {
    screen: OrderScreen,
    path: 'orders/:orderId',
    title: 'orders.one',
    permission: [...readers, 'asset.read'],
    section,
    desk: 'detail',
  },
  OrderHistory: {
    screen: OrderHistoryScreen,
    path: 'orders/:orderId/history',
    title: 'orders.history.title',
    permission: readers,
    section,
  },
  OrderLabor: {
    screen: OrderLaborScreen,
    path: 'orders/:orderId/labor',
    title: 'orders.labor.title',
    permission: readers,
    section,
  },
  EditOrder: {
    screen: EditOrderScreen,
    path: 'orders/:orderId/edit',
    title: 'orders.actions.edit',
    permission: ['order.edit'],
    section,
  },
  NewRequest: {
    screen: NewRequestScreen,
    path: 'requests/new',
    title: 'requests.actions.create',
    permission: ['request.create'],
    section,
  },
  Request: {
    screen: RequestScreen,
    path: 'requests/:requestId',
    title: 'requests.one',
    permission: 'member',
    section,
    desk: 'detail',
  },
  EditRequest: {
    screen: EditRequestScreen,
    path: 'requests/:requestId/edit',
    title: 'requests.actions.edit',
    permission: 'member',
    section,
  },
};
