import { orderBy } from 'es-toolkit';
import { useState } from 'react';
import { t } from '@i18n/translate';
import { readsAll } from '@models/access/reads';
import { keptQty } from '@models/stock/issuing';
import { stockQueries } from '@models/stock/queries';
import type { StockItem, StockMove } from '@models/stock/records';
import { isWaiting } from '@models/stock/waitingParts';
import type { Action } from '@ui/Button';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { usePagedQuery } from '../core/usePagedQuery';
import { useQuery, useSyncMarks } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import { useOpenOrders } from '../orders/useOpenOrders';

export function useItem({
  id: itemId,
  archived,
  moveSeq,
  everIssued,
}: StockItem) {
  const { actor } = useMember();
  const { holds, may, run } = useActions();
  const navigate = useNavigate();
  const [task, setTask] = useState<'receive' | 'count' | 'menu' | null>(null);
  const readsLedger = readsAll(actor, 'stockMoves');
  const readsRequests = readsAll(actor, 'partRequests');
  const ledger = usePagedQuery(
    readsLedger && moveSeq > 0 ? stockQueries.ledger(itemId) : null,
  );
  const requests = useQuery(
    readsRequests
      ? stockQueries.openRequestsFor(itemId)
      : stockQueries.requestedBy(actor.id),
  );
  const orders = useOpenOrders().records;
  const shelving = archived ? 'restore' : 'archive';
  const forKeeper = (actions: Action[]) =>
    holds('stock.manage') ? actions : [];

  return {
    task,
    setTask,
    mark: useSyncMarks()('stockItems', itemId),
    showsUsage: everIssued && readsAll(actor, 'consumptions'),
    ledger: readsLedger && {
      ...ledger,
      opener: ({ partRequestId }: StockMove) =>
        readsRequests &&
        partRequestId !== null &&
        (() => navigate.to('PartRequest', { partRequestId })),
    },
    requests: orderBy(
      requests.records.filter(
        request =>
          request.itemId === itemId &&
          (isWaiting(request) || keptQty(request) > 0),
      ),
      [isWaiting, 'requestedAt'],
      ['desc', 'desc'],
    ),
    /** The user's own orders, which the item can be requested for. */
    ownOrders:
      may('part.request') &&
      !archived &&
      orders.filter(
        order => order.assigneeId === actor.id && may('part.request', order),
      ),
    actions: forKeeper([
      {
        label: t('stock.actions.count'),
        icon: 'count',
        onPress: () => setTask('count'),
      },
      {
        label: t('stock.actions.receive'),
        icon: 'receipt',
        onPress: () => setTask('receive'),
      },
    ]),
    others: forKeeper([
      {
        label: t('stock.actions.edit'),
        icon: 'edit',
        onPress: () => navigate.to('EditStockItem', { itemId }),
      },
      {
        label: t(`stock.actions.${shelving}`),
        icon: shelving,
        onPress: () =>
          run(
            'stock.archive',
            { itemId, archived: !archived },
            t(`stock.done.${shelving}`),
          ),
      },
    ]),
  };
}

export type ItemLedger = Exclude<ReturnType<typeof useItem>['ledger'], false>;
