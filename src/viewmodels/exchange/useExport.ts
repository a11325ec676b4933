import { useState } from 'react';
import { refusalText, t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { endOfDay, startOfDay, type Day } from '@models/core/time';
import type { ImportKind } from '@models/exchange/calls';
import { exchangeQueries } from '@models/exchange/queries';
import { fetchAll } from '@services/exchange/fetchAll';
import { useMember, useWorkspace } from '../core/useWorkspace';
import {
  assetTable,
  orderTable,
  stockTable,
  type OrderLayout,
} from './exportTables';
import { useHoldings } from './useHoldings';
import { useSaveCsv } from './useSaveCsv';

const MOST_ORDERS = 60_000;

export function useOrderExport() {
  const { backend } = useWorkspace();
  const { company } = useMember();
  const format = useFormat();
  const saveCsv = useSaveCsv();
  const [choices, setChoices] = useState({
    from: null as Day | null,
    until: null as Day | null,
    layout: 'orders' as OrderLayout,
  });
  const [news, setNews] = useState<{
    text: string;
    tone: 'blue' | 'red';
  } | null>(null);
  const { from, until, layout } = choices;
  const backwards = Boolean(from && until && until < from);

  async function save() {
    const query = exchangeQueries.ordersCreated(
      from ? startOfDay(from, company.timeZone) : 0,
      until ? endOfDay(until, company.timeZone) : Number.MAX_SAFE_INTEGER,
    );
    const orders = await fetchAll(backend, company.id, query, {
      limit: MOST_ORDERS,
      tooMany: 'exchange.tooManyOrders',
      onProgress: count =>
        setNews({ text: t('exchange.export.read', { count }), tone: 'blue' }),
    });
    if (!orders.ok)
      return setNews({ text: refusalText(orders.refusal), tone: 'red' });
    setNews(null);

    const rows = orderTable(orders.value, layout, format);
    if (rows.length === 1)
      return setNews({ text: t('exchange.export.nothing'), tone: 'blue' });
    await saveCsv(
      `${t(`exchange.export.files.${layout}`)} ${format.today}`,
      rows,
    );
  }

  return {
    ...choices,
    backwards,
    news,
    save,
    choose(some: Partial<typeof choices>) {
      setNews(null);
      setChoices({ ...choices, ...some });
    },
  };
}

export function useCatalogueExport(kind: ImportKind) {
  const { holdings, load } = useHoldings(kind);
  const format = useFormat();
  const saveCsv = useSaveCsv();
  const { records } = holdings;
  return {
    /** Until the device has caught up with the server, a file could lack some. */
    count: load.live ? records.length : null,
    save: () =>
      saveCsv(
        `${t(`exchange.export.${kind}`)} ${format.today}`,
        kind === 'assets'
          ? assetTable(
              records.filter(record => 'tag' in record),
              holdings,
              format,
            )
          : stockTable(
              records.filter(record => 'sku' in record),
              format,
            ),
      ),
  };
}
