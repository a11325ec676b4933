import { useState } from 'react';
import { ShowMore } from '@components/ShowMore';
import { MoveRow } from '@components/stock/MoveRow';
import { TotalCard } from '@components/stock/TotalCard';
import { MeasureChips, UsageBars } from '@components/stock/UsageCharts';
import { dotted } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { quantityText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { ServiceOrder } from '@models/orders/records';
import type { StockItem } from '@models/stock/records';
import { Column, ListRow, Loaded, Note, Text } from '@ui';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import type { ItemLedger } from '@viewmodels/stock/useItem';
import { useUsage } from '@viewmodels/stock/useUsage';
import { RequestPartSheet } from './RequestPartSheet';

export function LedgerCard({ ledger }: { ledger: ItemLedger }) {
  const marks = useSyncMarks();
  return (
    <TotalCard title={t('stock.ledger.title')}>
      <Loaded load={ledger.load}>
        <Column gap="none">
          {ledger.records.map(move => (
            <MoveRow
              key={move.id}
              move={move}
              mark={marks('stockMoves', move.id)}
              onPress={ledger.opener(move)}
            />
          ))}
          {ledger.records.length === 0 && (
            <Text kind="note">{t('stock.ledger.empty')}</Text>
          )}
        </Column>
        <ShowMore {...ledger} />
      </Loaded>
    </TotalCard>
  );
}

export function UsageCard({ item: { id, unit } }: { item: StockItem }) {
  const format = useFormat();
  const { load, caveat, periods, items } = useUsage('halfYear', id);
  const [measure, setMeasure] = useState<string | null>(unit);
  const total = load.status === 'ready' && items[0];
  return (
    <TotalCard
      title={t('stock.usage.recent')}
      total={
        total &&
        (measure
          ? quantityText(total.qty, unit, format)
          : format.money(total.cost))
      }
    >
      <Loaded load={load}>
        <Note tone="amber" {...caveat} />
        {total ? (
          <>
            <MeasureChips
              measures={[unit, null]}
              value={measure}
              onChange={setMeasure}
            />
            <UsageBars groups={periods} measure={measure} />
          </>
        ) : (
          <Text kind="note">{t('stock.usage.unused')}</Text>
        )}
      </Loaded>
    </TotalCard>
  );
}

export function RequestForCard({
  itemId,
  orders,
}: {
  itemId: string;
  orders: ServiceOrder[];
}) {
  const [picked, setPicked] = useState<ServiceOrder | null>(null);
  return (
    <TotalCard title={t('stock.item.requestFor')}>
      <Column gap="none">
        {orders.map(order => (
          <ListRow
            key={order.id}
            icon="add"
            title={order.title}
            detail={dotted(
              orderNumber(order),
              order.assetTag ?? order.locationName,
            )}
            onPress={() => setPicked(order)}
          />
        ))}
        {orders.length === 0 && (
          <Text kind="note">{t('stock.item.howToRequest')}</Text>
        )}
      </Column>
      {picked && (
        <RequestPartSheet
          order={picked}
          itemId={itemId}
          onClose={() => setPicked(null)}
        />
      )}
    </TotalCard>
  );
}
