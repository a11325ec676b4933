import { dotted } from '@i18n/format';
import { eventWords, hoursText, orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { readsAll } from '@models/access/reads';
import type { OrderEvent } from '@models/orders/events';
import { laborTotals } from '@models/orders/labor';
import { orderQueries } from '@models/orders/queries';
import type { ServiceOrder } from '@models/orders/records';
import type { Step } from '@models/orders/terms';
import { useActions } from '../core/useActions';
import { useQuery, useRecord, useSyncMarks } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';

/** An order or, for someone who may not read it whole, its summary. */
export function useOrder(orderId: string) {
  const { actor } = useMember();
  const { record: order, load } = useRecord('orders', orderId);
  const summarised =
    !order && load.status !== 'loading' && readsAll(actor, 'orderSummaries');
  const summary = useRecord('orderSummaries', summarised ? orderId : null);
  return {
    order,
    load,
    summary: summarised ? summary : null,
    mark: useSyncMarks()('orders', orderId),
    context:
      order && dotted(orderNumber(order), order.assetTag ?? order.locationName),
    mayReadRequest:
      readsAll(actor, 'requests') || order?.requesterId === actor.id,
  };
}

export function useOrderHistory(order: ServiceOrder | undefined) {
  const format = useFormat();
  const marks = useSyncMarks();
  const { records: events, load } = useQuery(
    order ? orderQueries.events(order.id) : null,
  );
  const [latest] = events;
  return {
    events,
    load,
    /** Earlier events have not reached the device yet. */
    partial: events.length < (order?.eventCount ?? 0),
    markOf: (event: OrderEvent) => marks('events', event.id),
    latest:
      latest &&
      dotted(eventWords(latest, format).title, format.stamp(latest.at)),
  };
}

/** Hours and cost so far, with a running clock counted up to now. */
export function useLaborSoFar(labor: ServiceOrder['labor']) {
  const format = useFormat();
  const { laborHours, laborCost } = laborTotals(labor, format.now);
  const [hours, cost] = [hoursText(laborHours), format.money(laborCost)];
  const running = labor.find(entry => entry.end === null);
  return {
    hours,
    cost,
    running,
    line: dotted(t('orders.detail.worked', { length: hours }), cost),
  };
}

export function useChecklist(order: ServiceOrder) {
  const { may, run } = useActions();
  return {
    tickable: may('order.tick', order),
    tick: ({ id: stepId, text: seenText }: Step, done: boolean) =>
      run('order.tick', { orderId: order.id, stepId, done, seenText }),
  };
}
