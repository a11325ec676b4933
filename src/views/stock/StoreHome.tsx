import { levelLook } from '@components/stock/ItemCard';
import { PartRequestCard } from '@components/stock/PartRequestCard';
import { dotted } from '@i18n/format';
import { onHandText, quantityText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { PartRequest, StockItem } from '@models/stock/records';
import { Card, ListRow, Loaded, SectionTitle, type Load } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useCatalogue } from '@viewmodels/core/useRecords';
import { usePartActions } from '@viewmodels/stock/usePartActions';
import { useStoreHome } from '@viewmodels/stock/useStoreCounters';
import { PartTaskSheet } from './PartTaskSheet';

const CARDS = 3;
const LOW_ROWS = 5;

function Queue({ records, load }: { records: PartRequest[]; load: Load }) {
  const { to } = useNavigate();
  const { on, task } = usePartActions();
  return (
    <>
      <SectionTitle
        title={t('stock.requests.title')}
        action={{
          label: t('common.seeAll'),
          onPress: () => to('PartRequests'),
        }}
      />
      <Loaded load={load}>
        {records.slice(0, CARDS).map(request => (
          <PartRequestCard key={request.id} {...on(request)} />
        ))}
        {records.length === 0 && (
          <Card rows>
            <ListRow
              icon="success"
              tone="green"
              title={t('stock.requests.empty.waiting')}
              detail={t('stock.requests.emptyBody')}
            />
          </Card>
        )}
      </Loaded>
      <PartTaskSheet task={task} />
    </>
  );
}

function LowStock({ total, low }: { total: number; low: StockItem[] }) {
  const { to } = useNavigate();
  const format = useFormat();
  const { load } = useCatalogue('stockItems');
  const calm = total === 0 ? 'empty' : 'noneLow';
  return (
    <>
      <SectionTitle
        title={t('stock.home.low')}
        action={{
          label: t('common.seeAll'),
          onPress: () => to('Stock', { show: 'low' }),
        }}
      />
      <Loaded load={load}>
        <Card rows>
          {low.slice(0, LOW_ROWS).map(item => (
            <ListRow
              key={item.id}
              {...levelLook(item)}
              title={item.name}
              detail={dotted(
                onHandText(item, format),
                t('stock.home.minimum', {
                  quantity: quantityText(item.minLevel, item.unit, format),
                }),
              )}
              onPress={() => to('StockItem', { itemId: item.id })}
            />
          ))}
          {low.length === 0 && (
            <ListRow
              icon="stock"
              title={t(`stock.list.${calm}.title`)}
              detail={t(`stock.list.${calm}.body`)}
              onPress={() => to('Stock', { show: 'all' })}
            />
          )}
        </Card>
      </Loaded>
    </>
  );
}

/** A storekeeper's queue and low stock. Others who may issue parts get one line, and only while some wait. */
export function StoreHome() {
  const { to } = useNavigate();
  const { leads, items, queue } = useStoreHome();
  if (leads) {
    return (
      <>
        {queue && <Queue {...queue} />}
        {items && <LowStock {...items} />}
      </>
    );
  }
  if (!queue?.records.length) return null;
  return (
    <Card rows>
      <ListRow
        icon="issue"
        title={t('stock.home.waiting', { count: queue.records.length })}
        onPress={() => to('PartRequests')}
      />
    </Card>
  );
}
