import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { t } from '@i18n/translate';
import { assetCatalogue } from '@models/assets/catalogue';
import { assetQueries } from '@models/assets/queries';
import type { Asset, AssetCard } from '@models/assets/records';
import type { OrderSummary } from '@models/orders/records';
import { isOpen } from '@models/orders/states';
import type { Routes } from '@navigation/params';
import type { Tool } from '@ui';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { usePagedQuery } from '../core/usePagedQuery';
import { useRecord, useSyncMarks, useTable } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import { useOpenOrders } from '../orders/useOpenOrders';
import { usePlaceNames } from './usePlaceNames';

const TABS = ['details', 'orders', 'downtime', 'transfers'] as const;

/** `card` is all that a requester has; `asset` is there for those who may read it whole. */
export function useAsset(assetId: string) {
  const { record, load } = useRecord(
    assetCatalogue(useMember().actor),
    assetId,
  );
  const card: AssetCard | undefined = record;
  return {
    card,
    asset: useTable('assets')[card?.id ?? ''],
    load,
    names: usePlaceNames()(card ?? {}),
    mark: useSyncMarks()('assets', assetId),
  };
}

/** The tab is part of the address, so that a reload or a shared link keeps it. */
export function useAssetTabs(asked: string | undefined) {
  const navigation = useNavigation<NavigationProp<Pick<Routes, 'Asset'>>>();
  return {
    value: TABS.find(tab => tab === asked) ?? 'details',
    onChange: (tab: (typeof TABS)[number]) => navigation.setParams({ tab }),
    choices: TABS.map(tab => ({
      value: tab,
      label: t(`assets.detail.tabs.${tab}`),
    })),
  };
}

/** The ways on from an asset that lead to another screen. */
export function useAssetLinks(
  card: AssetCard,
  asset: Asset | undefined,
  source?: string,
) {
  const { to, mayOpen } = useNavigate();
  const { may } = useActions();
  const assetId = card.id;
  const inService = card.lifecycle !== 'retired';
  const movable = asset !== undefined && may('asset.transfer', asset);
  return {
    edit: asset !== undefined &&
      mayOpen('EditAsset') && {
        icon: 'edit',
        label: t('common.edit'),
        onPress: () => to('EditAsset', { assetId }),
      },
    transfer: movable && {
      icon: 'transfer',
      label: t('assets.moving.transfer.action'),
      onPress: () => to('Transfer', { assetIds: assetId }),
    },
    move: movable && {
      icon: 'moveLocation',
      label: t('assets.moving.move.action'),
      onPress: () => to('Transfer', { assetIds: assetId, mode: 'move' }),
    },
    request: inService &&
      mayOpen('NewRequest') && {
        icon: 'add',
        label: t('requests.actions.create'),
        onPress: () => to('NewRequest', { assetId, ...(source && { source }) }),
      },
    order: inService &&
      mayOpen('NewOrder') && {
        icon: 'add',
        label: t('orders.actions.create'),
        onPress: () => to('NewOrder', { assetId }),
      },
    plan: inService &&
      mayOpen('NewPlan') && {
        icon: 'plan',
        label: t('assets.detail.addPlan'),
        onPress: () => to('NewPlan', { assetId }),
      },
    figures: mayOpen('Dashboards') && {
      icon: 'dashboard',
      label: t('assets.detail.figures'),
      onPress: () => to('Dashboards', { assetId }),
    },
    ask: inService &&
      mayOpen('Assistant') && {
        icon: 'assistant',
        label: t('assets.detail.ask'),
        onPress: () => to('Assistant', { assetId }),
      },
  } satisfies Record<string, Tool | false>;
}

export type AssetLinks = ReturnType<typeof useAssetLinks>;

/** The open orders on an asset that this device holds whole. */
export const useOpenOrdersOn = (assetId: string) =>
  useOpenOrders().records.filter(order => order.assetId === assetId);

/** Open orders first. Those on the device show their waiting changes, and show offline. */
export function useAssetOrders(assetId: string) {
  const history = usePagedQuery(assetQueries.ordersOf(assetId));
  const held = useOpenOrdersOn(assetId);
  const orders: OrderSummary[] = [
    ...held,
    ...history.records.filter(({ id }) => !held.some(own => own.id === id)),
  ];
  orders.sort(
    (a, b) =>
      Number(isOpen(b)) - Number(isOpen(a)) || b.createdAt - a.createdAt,
  );
  return { ...history, orders };
}
