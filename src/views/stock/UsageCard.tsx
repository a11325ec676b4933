import { useState } from 'react';
import { MeasureChips, UsageBars } from '@components/stock/UsageCharts';
import { quantityText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { StockItem } from '@models/stock/records';
import { Loaded, Note, Text } from '@ui';
import { TotalCard } from '@ui/charts/TotalCard';
import { useUsage } from '@viewmodels/stock/useUsage';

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
