import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { inView, workOrder, type OrderView } from '@models/orders/listing';
import { priorities } from '@models/orders/terms';
import { requestQueries } from '@models/requests/queries';
import type { ServiceRequest } from '@models/requests/records';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useQuery } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import { useOpenOrders, useViewpoint } from '../orders/useOpenOrders';
import { useUndecidedRequests } from '../requests/useRequestList';
import { useStoreCounters } from '../stock/useStoreCounters';
import type { Counter } from './counter';

const CARDS = 3;

const mostUrgent = (a: ServiceRequest, b: ServiceRequest) =>
  priorities.indexOf(b.priority) - priorities.indexOf(a.priority) ||
  a.createdAt - b.createdAt;

export function useHome() {
  const { user } = useMember();
  const { holds } = useActions();
  const navigate = useNavigate();
  const format = useFormat();
  const viewpoint = useViewpoint();
  const open = useOpenOrders();
  const undecided = useUndecidedRequests();
  const own = useQuery(requestQueries.madeBy(user.id));
  const follows = !holds('request.decide');
  const awaiting = useQuery(
    follows ? requestQueries.awaitedBy(user.id) : null,
  ).records;
  const underway = useQuery(
    follows ? requestQueries.underwayFor(user.id) : null,
  ).records;
  const storeCounters = useStoreCounters();
  const [approving, setApproving] = useState<ServiceRequest | null>(null);

  const orders = useMemo(() => {
    const of = (view: OrderView) =>
      open.records.filter(order => inView[view](order, viewpoint));
    return {
      mine: of('mine').sort(workOrder(viewpoint)),
      today: of('today'),
      overdue: of('overdue'),
    };
  }, [open.records, viewpoint]);

  function counters(): Counter[] {
    const counter = (label: string, items: unknown[], show: string) => ({
      label,
      count: items.length,
      open: () => navigate.to('Orders', { show }),
    });
    if (holds('order.readAll') || holds('order.work')) {
      return [
        holds('order.work')
          ? counter(t('home.counters.mine'), orders.mine, 'mine')
          : counter(t('home.counters.open'), open.records, 'open'),
        holds('order.readAll') || holds('request.decide')
          ? counter(t('home.counters.toApprove'), undecided.records, 'requests')
          : counter(t('home.counters.today'), orders.today, 'today'),
        {
          ...counter(t('home.counters.overdue'), orders.overdue, 'overdue'),
          alarming: true,
        },
      ];
    }
    if (storeCounters.length > 0) return storeCounters;
    return [
      counter(t('home.counters.awaiting'), awaiting, 'myRequests'),
      counter(t('home.counters.underway'), underway, 'myRequests'),
      counter(
        t('home.counters.fixed'),
        own.records.filter(({ progress }) => progress?.status === 'closed'),
        'myRequests',
      ),
    ];
  }

  const feeds = [open.load, undecided.load, own.load];
  const hour = Number(format.pattern(format.now, 'H'));
  const lists = {
    next: orders.mine.slice(0, CARDS),
    toApprove: holds('request.decide')
      ? [...undecided.records].sort(mostUrgent).slice(0, CARDS)
      : [],
    overdue: orders.overdue
      .filter(order => order.assigneeId !== user.id)
      .slice(0, CARDS),
    requests: [...awaiting, ...underway].slice(0, CARDS),
  };
  return {
    ...lists,
    date: format.pattern(format.now, 'dddd D MMMM'),
    greeting: t(
      `home.greeting.${hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening'}`,
      { name: user.name.split(' ')[0] },
    ),
    counters: counters(),
    counting: feeds.some(({ status }) => status === 'loading'),
    idle:
      storeCounters.length === 0 &&
      Object.values(lists).every(list => list.length === 0),
    load: feeds.find(
      ({ status }) => status === 'loading' || status === 'failed',
    ),
    approving:
      undecided.records.find(({ id }) => id === approving?.id) ?? approving,
    setApproving,
  };
}
