import { dotted } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useNavigate } from '../core/useNavigate';
import { useTable } from '../core/useRecords';
import {
  useAssetCards,
  useAssetChoices,
  useLocationChoices,
} from '../core/useSiteChoices';

/** The choices of where a fault is, and what is already open on the chosen asset. */
export function useSitePicker(
  assetId: string | null | undefined,
  ownRequestId: string | null | undefined,
) {
  const asset = useAssetCards()[assetId ?? ''];
  const orders = useTable('orders');
  const orderIds = asset?.openOrderIds ?? [];
  const known = orderIds.flatMap(id => orders[id] ?? []);
  const waiting =
    asset?.openRequestIds?.filter(id => id !== ownRequestId).length ?? 0;
  return {
    assets: useAssetChoices(),
    locations: useLocationChoices(),
    mayScan: useNavigate().mayOpen('Scan'),
    openWork: dotted(
      ...(known.length === orderIds.length
        ? known.map(order => `${orderNumber(order)} ${order.title}`)
        : [t('requests.form.orders', { count: orderIds.length })]),
      waiting > 0 && t('requests.form.waiting', { count: waiting }),
    ),
  };
}
