import type { ExchangeParams } from '../params/exchange';
import { onDemand } from '@ui/onDemand';
import type { RouteTable } from '../route';

export const exchangeRoutes: RouteTable<ExchangeParams> = {
  Import: {
    screen: onDemand(
      async () => (await import('@views/exchange/ImportScreen')).ImportScreen,
    ),
    path: 'import/:kind',
    title: 'exchange.import.title',
    permission: ['asset.edit', 'stock.manage'],
  },
  Export: {
    screen: onDemand(
      async () => (await import('@views/exchange/ExportScreen')).ExportScreen,
    ),
    path: 'export',
    title: 'exchange.export.title',
    permission: ['order.readAll', 'asset.edit', 'stock.manage'],
    menu: { icon: 'download', rank: 105 },
  },
  Labels: {
    screen: onDemand(
      async () => (await import('@views/exchange/LabelsScreen')).LabelsScreen,
    ),
    path: 'admin/labels',
    title: 'exchange.labels.title',
    permission: ['label.export'],
    section: 'Admin',
  },
};
