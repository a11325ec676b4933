import { useQueueLength } from '@viewmodels/stock/useStore';
import type { StockParams } from '../params/stock';
import { onDemand } from '@ui/onDemand';
import type { RouteTable } from '../route';

const screens = () => import('@views/stock/screens');

export const stockRoutes: RouteTable<StockParams> = {
  Stock: {
    screen: onDemand(async () => (await screens()).StockScreen),
    path: 'stock',
    title: 'stock.title',
    permission: ['stock.read'],
    listHint: 'stock.list.pick',
    menu: { icon: 'stock', rank: 50, tab: true },
  },
  NewStockItem: {
    screen: onDemand(async () => (await screens()).NewItemScreen),
    path: 'stock/new',
    title: 'stock.actions.create',
    permission: ['stock.manage'],
    section: 'Stock',
  },
  StockItem: {
    screen: onDemand(async () => (await screens()).ItemScreen),
    path: 'stock/:itemId',
    title: 'stock.one',
    permission: ['stock.read'],
    section: 'Stock',
    desk: 'detail',
  },
  EditStockItem: {
    screen: onDemand(async () => (await screens()).EditItemScreen),
    path: 'stock/:itemId/edit',
    title: 'stock.actions.edit',
    permission: ['stock.manage'],
    section: 'Stock',
  },
  PartRequests: {
    screen: onDemand(async () => (await screens()).PartQueueScreen),
    path: 'part-requests',
    title: 'stock.requests.title',
    permission: ['part.issue'],
    listHint: 'stock.requests.pick',
    menu: { icon: 'issue', rank: 52, useCount: useQueueLength },
  },
  PartRequest: {
    screen: onDemand(async () => (await screens()).PartRequestScreen),
    path: 'part-requests/:partRequestId',
    title: 'stock.requests.one',
    permission: 'member',
    section: 'PartRequests',
    desk: 'detail',
  },
  OrderParts: {
    screen: onDemand(async () => (await screens()).OrderPartsScreen),
    path: 'orders/:orderId/parts',
    title: 'stock.parts.title',
    permission: ['order.readAll', 'order.work'],
    section: 'Orders',
  },
  Consumption: {
    screen: onDemand(async () => (await screens()).ConsumptionScreen),
    path: 'consumption',
    title: 'stock.usage.title',
    permission: ['consumption.read'],
    menu: { icon: 'chart', rank: 55 },
  },
};
