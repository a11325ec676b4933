import { partition } from 'es-toolkit';
import { stockQueries } from '@models/stock/queries';
import { costOf } from '@models/stock/usage';
import { isWaiting } from '@models/stock/waitingParts';
import { useActions } from '../core/useActions';
import { useQuery } from '../core/useRecords';
import { useOrder } from '../orders/useOrder';

/** An order with its part requests, latest first. */
export function useOrderParts(orderId: string) {
  const { order, load, context, mark } = useOrder(orderId);
  const { may } = useActions();
  const asked = useQuery(
    order?.partRequestIds.length ? stockQueries.requestsOn(orderId) : null,
  );
  const [waiting, answered] = partition(
    [...asked.records].sort((a, b) => b.requestedAt - a.requestedAt),
    isWaiting,
  );
  return {
    order,
    load,
    context,
    mark,
    waiting,
    answered,
    cost: costOf(order?.parts ?? []),
    mayRequest: order !== undefined && may('part.request', order),
    requestsLoad: asked.load,
  };
}
