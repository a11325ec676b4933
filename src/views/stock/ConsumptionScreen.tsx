import { CostRanking } from '@components/stock/CostRanking';
import { PartLines, UsageBars } from '@components/stock/UsageCharts';
import { dotted } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { quantityText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { Chips, Empty, Note, Screen, Sheet } from '@ui';
import { TotalCard } from '@ui/charts/TotalCard';
import { Halves } from '@ui/Halves';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useConsumption } from '@viewmodels/stock/useConsumption';

export function ConsumptionScreen({ range }: { range?: string }) {
  const format = useFormat();
  const { to, mayOpen } = useNavigate();
  const { opened, openOrder, ...usage } = useConsumption(range);
  const ranges = (
    <Chips
      scroll
      label={t('stock.usage.range')}
      choices={usage.ranges}
      value={usage.range}
      onChange={usage.setRange}
    />
  );

  return (
    <Screen title={t('stock.usage.title')} controls={ranges} load={usage.load}>
      <Note tone="amber" {...usage.caveat} />
      {usage.items.length === 0 ? (
        <Empty
          icon="chart"
          title={t('stock.usage.empty.title')}
          body={t('stock.usage.empty.body')}
        />
      ) : (
        <>
          <TotalCard
            title={t('stock.usage.total')}
            total={format.money(usage.cost)}
          >
            <UsageBars
              key={usage.range}
              groups={usage.periods}
              measure={null}
            />
          </TotalCard>
          <Halves>
            <CostRanking
              title={t('stock.usage.byItem')}
              entries={usage.items.map(
                ({ itemId, itemName, qty, unit, cost }) => ({
                  id: itemId,
                  amount: cost,
                  title: itemName,
                  detail: quantityText(qty, unit, format),
                  onPress:
                    mayOpen('StockItem') && (() => to('StockItem', { itemId })),
                }),
              )}
            />
            <CostRanking
              title={t('stock.usage.byOrder')}
              entries={usage.orders.map(order => ({
                id: order.orderId,
                amount: order.cost,
                title: order.title,
                detail: dotted(
                  orderNumber(order),
                  t('stock.usage.items', { count: order.lines.length }),
                ),
                onPress: () => openOrder(order.orderId),
              }))}
            />
          </Halves>
        </>
      )}
      {opened && (
        <Sheet
          title={dotted(orderNumber(opened), format.money(opened.cost))}
          subtitle={dotted(opened.title, t('stock.usage.inPeriod'))}
          onClose={() => openOrder(null)}
          actions={[
            mayOpen('Order') && {
              label: t('requests.actions.openOrder'),
              icon: 'order',
              kind: 'soft',
              onPress() {
                openOrder(null);
                to('Order', { orderId: opened.orderId });
              },
            },
          ]}
        >
          <PartLines lines={opened.lines} />
        </Sheet>
      )}
    </Screen>
  );
}
