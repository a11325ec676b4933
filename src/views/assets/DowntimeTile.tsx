import { t } from '@i18n/translate';
import type { Asset } from '@models/assets/records';
import type { ServiceOrder } from '@models/orders/records';
import { Tile } from '@ui';
import {
  useDowntimeActions,
  useOrderDowntimeTotal,
} from '@viewmodels/assets/useDowntime';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useTable } from '@viewmodels/core/useRecords';
import { DowntimeSheet } from './DowntimeSheets';

function AssetTile({ asset, order }: { asset: Asset; order: ServiceOrder }) {
  const navigate = useNavigate();
  const { start, sheet } = useDowntimeActions(asset, order.id);
  const total = useOrderDowntimeTotal(asset, order.id);
  return (
    <>
      <Tile
        icon="downtime"
        blend="sea"
        label={t('assets.downtime.title')}
        count={total}
        add={order.open && start}
        onPress={() => navigate.to('OrderDowntime', { orderId: order.id })}
      />
      <DowntimeSheet {...sheet} />
    </>
  );
}

/** Left out for an order with no asset, and for a user who may not read assets. */
export function DowntimeTile({ order }: { order: ServiceOrder }) {
  const asset = useTable('assets')[order.assetId ?? ''];
  return asset && <AssetTile asset={asset} order={order} />;
}
