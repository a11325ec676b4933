import { t } from '@i18n/translate';
import type { Asset } from '@models/assets/records';
import { ContextChip, Screen } from '@ui';
import { useDowntimeActions } from '@viewmodels/assets/useDowntime';
import { useRecord } from '@viewmodels/core/useRecords';
import { useOrder } from '@viewmodels/orders/useOrder';
import { DowntimePanel } from './DowntimePanel';
import { DowntimeSheet } from './DowntimeSheets';

function OrderDowntime({ asset, orderId }: { asset: Asset; orderId: string }) {
  const actions = useDowntimeActions(asset, orderId);
  return (
    <>
      <DowntimePanel actions={actions} />
      <DowntimeSheet {...actions.sheet} />
    </>
  );
}

export function OrderDowntimeScreen({ orderId }: { orderId: string }) {
  const { order, load, context } = useOrder(orderId);
  const asset = useRecord('assets', order?.assetId);
  return (
    <Screen
      title={t('assets.downtime.title')}
      width="form"
      load={order ? asset.load : load}
      header={context && <ContextChip icon="order" label={context} />}
    >
      {asset.record && <OrderDowntime asset={asset.record} orderId={orderId} />}
    </Screen>
  );
}
