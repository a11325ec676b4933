import type { AssetParams } from '../params/assets';
import { onDemand } from '@ui/onDemand';
import type { RouteTable } from '../route';

const section = 'Assets';
const screens = () => import('@views/assets/screens');

export const assetRoutes: RouteTable<AssetParams> = {
  Assets: {
    screen: onDemand(async () => (await screens()).AssetsScreen),
    path: 'assets',
    title: 'assets.title',
    permission: ['asset.read'],
    listHint: 'assets.list.pick',
    menu: { icon: 'asset', rank: 40, tab: true },
  },
  NewAsset: {
    screen: onDemand(async () => (await screens()).NewAssetScreen),
    path: 'assets/new',
    title: 'assets.form.create',
    permission: ['asset.edit'],
    section,
  },
  Transfer: {
    screen: onDemand(async () => (await screens()).TransferScreen),
    path: 'assets/transfer',
    title: 'assets.moving.transfer.title',
    permission: ['asset.transfer'],
    section,
  },
  Asset: {
    screen: onDemand(async () => (await screens()).AssetScreen),
    path: 'assets/:assetId',
    title: 'assets.one',
    permission: ['asset.lookup', 'asset.read'],
    section,
    desk: 'detail',
  },
  EditAsset: {
    screen: onDemand(async () => (await screens()).EditAssetScreen),
    path: 'assets/:assetId/edit',
    title: 'assets.form.edit',
    permission: ['asset.edit'],
    section,
  },
  Transfers: {
    screen: onDemand(async () => (await screens()).TransfersScreen),
    path: 'transfers',
    title: 'assets.log.title',
    permission: ['asset.read'],
    menu: { icon: 'transfer', rank: 60 },
  },
  DepartmentOnDay: {
    screen: onDemand(async () => (await screens()).DepartmentOnDayScreen),
    path: 'transfers/day',
    title: 'assets.lookUp.whatWasHere',
    permission: ['asset.read'],
    section: 'Transfers',
  },
  OrderDowntime: {
    screen: onDemand(async () => (await screens()).OrderDowntimeScreen),
    path: 'orders/:orderId/downtime',
    title: 'assets.downtime.title',
    permission: ['asset.read'],
    section: 'Orders',
  },
  Departments: {
    screen: onDemand(async () => (await screens()).DepartmentsScreen),
    path: 'admin/departments',
    title: 'assets.places.departments.title',
    permission: ['place.manage'],
    section: 'Admin',
    desk: 'detail',
  },
  Locations: {
    screen: onDemand(async () => (await screens()).LocationsScreen),
    path: 'admin/locations',
    title: 'assets.places.locations.title',
    permission: ['place.manage'],
    section: 'Admin',
    desk: 'detail',
  },
};
