import { useCallback, useMemo, useState } from 'react';
import { useFormat } from '@i18n/useFormat';
import { addDays, dayOf, startOfDay, type Day } from '@models/core/time';
import {
  mondayOf,
  shiftOf,
  startOn,
  startsLeftBefore,
  trayOf,
  WEEK_DAYS,
} from '@models/planning/board';
import type { DragRules } from '@models/planning/dragging';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useSyncMarks } from '../core/useRecords';
import { useAssetCards } from '../core/useSiteChoices';
import { useDrops } from './useDrops';
import { useLanes } from './useLanes';
import type { MoveTask } from './useMoves';
import { useWeekOrders } from './useWeekOrders';

export const spans = ['week', 'day'] as const;
const SEARCH_FROM = 9;

/** `cramped` says that a week's columns are too narrow for titles, so the board opens on a day. */
export function useSchedule(cramped: boolean) {
  const { today, timeZone } = useFormat();
  const navigate = useNavigate();
  const { may } = useActions();
  const [span, setSpan] = useState<(typeof spans)[number]>(
    cramped ? 'day' : 'week',
  );
  // Until a day is picked, a board left open overnight moves on with the date.
  const [picked, setPicked] = useState<Day | null>(null);
  const [typed, setTyped] = useState('');
  const [task, setTask] = useState<MoveTask | null>(null);

  const day = picked ?? today;
  const shownDay = span === 'day' ? day : null;
  const { monday, orders, load } = useWeekOrders(day);
  const { seesAll, headcount, ...rows } = useLanes(orders, {
    monday,
    shownDay,
    typed,
    cramped,
  });
  const movable = seesAll && may('order.schedule');
  const tray = useMemo(() => trayOf(orders), [orders]);
  const left = useMemo(
    () =>
      monday === mondayOf(today)
        ? startsLeftBefore(orders, startOfDay(monday, timeZone))
        : [],
    [monday, orders, timeZone, today],
  );

  const turn = (weeks: number) => setPicked(addDays(day, weeks * WEEK_DAYS));
  const onShowDay = useCallback((chosen: Day) => {
    setPicked(chosen);
    setSpan('day');
  }, []);
  const rules: DragRules = {
    ...useDrops(orders, setTask),
    linger(spot) {
      if (spot.kind === 'turn') turn(spot.weeks);
      if (spot.kind === 'day') setPicked(spot.day);
    },
    select(order) {
      if (!movable || !order.open)
        return navigate.to('Order', { orderId: order.id });
      const likely = shiftOf(order, timeZone)?.day ?? day;
      setTask({
        order,
        scheduledStart: startOn(
          order,
          likely < today ? today : likely,
          timeZone,
        ),
      });
    },
  };

  return {
    load,
    rules,
    span,
    setSpan,
    board: {
      ...rows,
      own: !seesAll,
      shownDay,
      onShowDay,
      assets: useAssetCards(),
    },
    cards: { movable, markOf: useSyncMarks() },
    pager: { monday, onTurn: turn, onToday: () => setPicked(null) },
    search: (headcount >= SEARCH_FROM || typed !== '') && {
      value: typed,
      onChange: setTyped,
    },
    tray: seesAll && tray,
    hasOrders: orders.length > 0,
    /** Open work planned for an earlier week, which this one would hide. */
    earlier: left.length > 0 && {
      count: left.length,
      show: () => setPicked(dayOf(Math.max(...left), timeZone)),
    },
    task: task && {
      ...task,
      order: orders.find(({ id }) => id === task.order.id) ?? task.order,
      onReview: setTask,
      onClose: () => setTask(null),
    },
  };
}
