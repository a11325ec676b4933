import { uniqBy } from 'es-toolkit';
import { t } from '@i18n/translate';
import { labelPapers, usualPaper } from '@models/exchange/labelPapers';
import { orderQueries } from '@models/orders/queries';
import type { ServiceOrder } from '@models/orders/records';
import { answer } from '@models/queries/query';
import { refKey } from '@models/records';
import { fetchPage } from '@services/firebase/listen';
import { tableOf } from '@store/records';
import { selectView } from '@store/view';
import type { Workspace } from '@sync/context';
import { useMember, useWorkspace } from '../core/useWorkspace';
import { saveAs } from './saveAs';

/** The history on the device and, if that has gaps, what the server can add. */
async function eventsOf(
  order: ServiceOrder,
  { store, backend, online }: Workspace,
) {
  const query = orderQueries.events(order.id);
  const { tables } = selectView(store.getState());
  const atHand = answer(query, Object.values(tableOf(tables, 'events')));
  if (atHand.length >= order.eventCount || !online.get()) return atHand;
  const filed = await fetchPage(backend, order.companyId, query);
  return uniqBy(
    [...(filed.ok ? filed.value : []), ...atHand, ...order.stamp],
    event => event.id,
  );
}

/** Gives the function that saves an order as a PDF report. */
export function useOrderReport() {
  const workspace = useWorkspace();
  const member = useMember();

  return async (orderId: string) => {
    const { tables, marks } = selectView(workspace.store.getState());
    const order = tableOf(tables, 'orders')[orderId];
    if (!order) return;
    await saveAs(
      t('exchange.report.file', { number: order.number }),
      'pdf',
      async () => {
        const [events, { orderReport }, { reportPdf }, { printFonts }] =
          await Promise.all([
            eventsOf(order, workspace),
            import('./orderReport'),
            import('@services/exchange/reportPdf'),
            import('@services/exchange/printFonts'),
          ]);
        const report = orderReport(order, events, {
          member,
          now: workspace.now(),
          unsynced: marks.has(refKey({ collection: 'orders', id: orderId })),
        });
        return reportPdf(
          report,
          labelPapers[usualPaper(member.company.currency)].page,
          await printFonts(),
        );
      },
    );
  };
}
