import { ItemFacts } from '@components/stock/ItemCard';
import { PartRequestCard } from '@components/stock/PartRequestCard';
import { t } from '@i18n/translate';
import type { StockItem } from '@models/stock/records';
import { MenuSheet, Screen, SectionTitle } from '@ui';
import { Halves } from '@ui/Halves';
import { useRecord, useSyncMarks } from '@viewmodels/core/useRecords';
import { useItem } from '@viewmodels/stock/useItem';
import { usePartActions } from '@viewmodels/stock/usePartActions';
import { HeldNote } from '../sync/HeldNote';
import { CountSheet, ReceiptSheet } from './ItemSheets';
import { LedgerCard } from './LedgerCard';
import { PartTaskSheet } from './PartTaskSheet';
import { RequestForCard } from './RequestForCard';
import { UsageCard } from './UsageCard';

function ItemPage({ item }: { item: StockItem }) {
  const { task, setTask, mark, ledger, requests, ownOrders, ...page } =
    useItem(item);
  const parts = usePartActions();
  const close = () => setTask(null);
  return (
    <Screen
      title={t('stock.one')}
      header={<ItemFacts item={item} mark={mark} />}
      actions={page.actions}
      tools={[
        page.others.length > 0 && {
          icon: 'overflow',
          label: t('common.moreActions'),
          onPress: () => setTask('menu'),
        },
      ]}
    >
      <HeldNote mark={mark} />
      <Halves>
        {(page.showsUsage || requests.length > 0) && (
          <>
            {requests.length > 0 && (
              <SectionTitle title={t('stock.item.requests')} />
            )}
            {requests.map(request => (
              <PartRequestCard key={request.id} {...parts.on(request)} />
            ))}
            {page.showsUsage && <UsageCard item={item} />}
          </>
        )}
        <>
          {ownOrders && (ownOrders.length > 0 || !ledger) && (
            <RequestForCard itemId={item.id} orders={ownOrders} />
          )}
          {ledger && <LedgerCard ledger={ledger} />}
        </>
      </Halves>
      {task === 'receive' && <ReceiptSheet item={item} onClose={close} />}
      {task === 'count' && <CountSheet item={item} onClose={close} />}
      {task === 'menu' && (
        <MenuSheet title={item.name} actions={page.others} onClose={close} />
      )}
      <PartTaskSheet task={parts.task} />
    </Screen>
  );
}

export function ItemScreen({ itemId }: { itemId: string }) {
  const { record, load } = useRecord('stockItems', itemId);
  const mark = useSyncMarks()('stockItems', itemId);
  if (record) return <ItemPage key={itemId} item={record} />;
  // A new item that the server refused exists only as a held change.
  return (
    <Screen title={t('stock.one')} load={mark === 'held' ? undefined : load}>
      <HeldNote mark={mark} />
    </Screen>
  );
}
