import { capitalised } from '@i18n/format';
import { loadChange } from '@i18n/planningWords';
import { refusalText, t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { versionOf } from '@models/changes/decide';
import type { ServiceOrder } from '@models/orders/records';
import {
  isOverloaded,
  loadOf,
  shiftOf,
  WORKDAY_HOURS,
  type Shift,
} from '@models/planning/board';
import type { Grip } from '@models/planning/dragging';
import { recordAt } from '@store/records';
import { confirm } from '@ui/overlays/confirm';
import { toast } from '@ui/overlays/toast';
import { useTable } from '../core/useRecords';
import { useWorkspace } from '../core/useWorkspace';
import { askAboutConflict } from '../sync/conflicts';

export interface Booking {
  assigneeId: string;
  scheduledStart: number;
  reason?: string;
}

/** A move to finish in the sheet, with whatever of its target is known. */
export interface MoveTask extends Partial<Booking> {
  order: ServiceOrder;
}

/** What every move shares, whether it is dragged or chosen in the sheet. `review` opens the sheet. */
export function useMoves(
  orders: readonly ServiceOrder[],
  review: (task: MoveTask) => void,
) {
  const { store, outbox } = useWorkspace();
  const format = useFormat();
  const colleagues = useTable('colleagues');
  const nameOf = (id: string) => colleagues[id]?.name ?? '';
  const subjectOf = ({ id }: ServiceOrder) =>
    ({ collection: 'orders', id }) as const;
  const loadBefore = (order: ServiceOrder, shift: Shift) =>
    loadOf(orders, shift, order, format.timeZone);

  /** Sends a move, or with no booking a return to the tray. 'review' means that it needs the sheet. */
  async function send({ order, version }: Grip, booking: Booking | null) {
    const name = booking ? 'order.schedule' : 'order.unschedule';
    const input = { ...booking, orderId: order.id };
    const result = await outbox.submit(name, input, version);
    if (result.ok) return 'moved';
    if (result.refusal.code === 'orders.handOverReason') return 'review';
    if (result.refusal.code === 'common.conflict') {
      const answer = await askAboutConflict({
        subject: subjectOf(order),
        name,
        input,
        version,
      });
      return answer === 'mine' ? 'review' : 'refused';
    }
    toast(refusalText(result.refusal), { tone: 'red' });
    return 'refused';
  }

  /** The outbox counts this device's own move as seen, so only someone else's change conflicts. */
  async function undo(grip: Grip) {
    const { assigneeId, scheduledStart, number, status } = grip.order;
    const reason = t('planning.move.undoReason');
    const booking =
      assigneeId && scheduledStart
        ? { assigneeId, scheduledStart, reason }
        : null;
    const outcome = await send(grip, booking);
    if (outcome === 'moved')
      toast(t('planning.move.undone', { number, context: status }));
    if (outcome === 'review') review({ order: grip.order, ...booking });
  }

  return {
    nameOf,
    loadBefore,
    send,

    grip: (order: ServiceOrder): Grip => ({
      order,
      version: versionOf(recordAt(store.getState().records, subjectOf(order))),
    }),

    async acceptsLoad(order: ServiceOrder, shift: Shift) {
      const hours = loadBefore(order, shift);
      return (
        !isOverloaded(hours) ||
        confirm({
          icon: 'labor',
          title: t('planning.move.overload.title', {
            name: nameOf(shift.assigneeId),
            limit: WORKDAY_HOURS,
          }),
          body: t('planning.move.overload.body', {
            ...loadChange(hours, order.estimatedHours, format),
            day: capitalised(format.day(shift.day)),
            number: order.number,
          }),
          yes: t('planning.move.overload.yes'),
        })
      );
    },

    /** Confirms a move, with Undo unless that would put the order back on a past day. */
    announce(grip: Grip, booking: Booking | null) {
      const { number, deadline } = grip.order;
      const former = shiftOf(grip.order, format.timeZone);
      const undoable = !former || former.day >= format.today;
      const late = booking !== null && booking.scheduledStart > deadline;
      toast(
        booking
          ? t('planning.move.done', {
              number,
              name: nameOf(booking.assigneeId),
              when: format.dateTime(booking.scheduledStart),
              context: late ? 'late' : undefined,
            })
          : t('orders.done.unscheduled', { number }),
        {
          tone: late ? 'amber' : 'green',
          action: undoable
            ? { label: t('planning.move.undo'), onPress: () => undo(grip) }
            : undefined,
        },
      );
    },
  };
}
