import { AssetFacts } from '@components/assets/AssetFacts';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import type { Asset, AssetCard } from '@models/assets/records';
import type { Routes } from '@navigation/params';
import { Chips, Empty, Screen, useWide, type EmptyProps } from '@ui';
import {
  useAsset,
  useAssetLinks,
  useAssetTabs,
} from '@viewmodels/assets/useAsset';
import { useDowntimeActions } from '@viewmodels/assets/useDowntime';
import { HeldNote } from '../sync/HeldNote';
import { DetailsTab } from './DetailsTab';
import { DowntimePanel } from './DowntimePanel';
import { DowntimeSheet } from './DowntimeSheets';
import { OrdersTab } from './OrdersTab';
import { TransfersTab } from './TransfersTab';

type Props = Routes['Asset'] &
  Pick<ReturnType<typeof useAsset>, 'names' | 'mark'>;

function WholeAsset({
  asset,
  names,
  mark,
  source,
  tab,
}: Props & { asset: Asset }) {
  const wide = useWide();
  const tabs = useAssetTabs(tab);
  const links = useAssetLinks(asset, asset, source);
  const downtime = useDowntimeActions(asset);
  const roomForDowntime =
    (wide || !links.transfer) && tabs.value !== 'downtime';
  return (
    <Screen
      title={t('assets.one')}
      tools={[links.edit]}
      header={
        <AssetFacts
          asset={asset}
          {...names}
          mark={mark}
          onLocation={links.move && links.move.onPress}
        />
      }
      actions={[
        roomForDowntime && (downtime.start || downtime.end),
        links.transfer,
        links.request,
      ]}
    >
      <HeldNote mark={mark} />
      <Chips scroll label={t('assets.detail.show')} {...tabs} />
      {tabs.value === 'details' && <DetailsTab asset={asset} links={links} />}
      {tabs.value === 'orders' && (
        <OrdersTab assetId={asset.id} create={links.order} />
      )}
      {tabs.value === 'downtime' && <DowntimePanel actions={downtime} />}
      {tabs.value === 'transfers' && <TransfersTab asset={asset} />}
      <DowntimeSheet {...downtime.sheet} />
    </Screen>
  );
}

/** What a requester needs to know: whether it has been reported already. */
function standingOf(card: AssetCard): EmptyProps {
  const orders = card.openOrderIds.length;
  const requests = card.openRequestIds.length;
  const work = dotted(
    orders > 0 && t('assets.openOrders', { count: orders }),
    requests > 0 && t('assets.detail.openRequests', { count: requests }),
  );
  if (card.lifecycle === 'retired') {
    return {
      icon: 'archive',
      title: t('assets.lifecycle.retired'),
      body: t('assets.detail.retiredBody'),
    };
  }
  return work
    ? {
        icon: 'order',
        tone: 'amber',
        title: t('assets.detail.alreadyOpen'),
        body: t('assets.detail.alreadyOpenBody', { work }),
      }
    : {
        icon: 'request',
        title: t('assets.detail.nothingOpen'),
        body: t('assets.detail.nothingOpenBody'),
      };
}

function CardOnly({ card, names, mark, source }: Props & { card: AssetCard }) {
  const { ask, request } = useAssetLinks(card, undefined, source);
  return (
    <Screen
      title={t('assets.one')}
      width="form"
      header={<AssetFacts asset={card} {...names} mark={mark} />}
      actions={[request]}
    >
      <Empty
        {...standingOf(card)}
        actions={[ask && { ...ask, kind: 'soft' }]}
      />
    </Screen>
  );
}

export function AssetScreen(params: Routes['Asset']) {
  const { asset, card, load, ...shown } = useAsset(params.assetId);
  if (asset) return <WholeAsset {...params} {...shown} asset={asset} />;
  if (card) return <CardOnly {...params} {...shown} card={card} />;
  return <Screen title={t('assets.one')} load={load} />;
}
