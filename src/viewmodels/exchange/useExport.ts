import { useState } from 'react';
import { refusalText, t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { endOfDay, startOfDay, type Day } from '@models/core/time';
import type { ImportKind } from '@models/exchange/calls';
import { exchangeQueries } from '@models/exchange/queries';
import type { ServiceOrder } from '@models/orders/records';
import { fetchPage } from '@services/firebase/listen';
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
    const fail = (text: string) => setNews({ text, tone: 'red' });
    const query = exchangeQueries.ordersCreated(
      from ? startOfDay(from, company.timeZone) : 0,
      until ? endOfDay(until, company.timeZone) : Number.MAX_SAFE_INTEGER,
    );
    const orders: ServiceOrder[] = [];
    for (let more = true; more;) {
      const page = await fetchPage(backend, company.id, query, orders.at(-1));
      if (!page.ok) return fail(refusalText(page.refusal));
      const count = orders.push(...page.value);
      if (count > MOST_ORDERS)
        return fail(t('exchange.export.tooMany', { limit: MOST_ORDERS }));
      more = page.value.length === query.limit;
      setNews(
        more
          ? { text: t('exchange.export.read', { count }), tone: 'blue' }
          : null,
      );
    }

    const rows = orderTable(orders, layout, format);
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
