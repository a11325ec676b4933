import { capitalised, dotted } from '@i18n/format';
import { loadChange } from '@i18n/planningWords';
import { refusalText, t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { ServiceOrder } from '@models/orders/records';
import { isOverloaded } from '@models/planning/board';
import {
  meaningOf,
  type DragRules,
  type Grip,
} from '@models/planning/dragging';
import { toast } from '@ui/overlays/toast';
import { useMoves, type Booking, type MoveTask } from './useMoves';

/** What the board says of a dragged order's target, and what it does when the order is let go. */
export function useDrops(
  orders: readonly ServiceOrder[],
  review: (task: MoveTask) => void,
): Pick<DragRules, 'grip' | 'prospect' | 'drop'> {
  const format = useFormat();
  const moves = useMoves(orders, review);

  async function move(grip: Grip, booking: Booking | null) {
    const outcome = await moves.send(grip, booking);
    if (outcome === 'moved') moves.announce(grip, booking);
    if (outcome === 'review') review({ order: grip.order, ...booking });
    return outcome === 'moved';
  }

  return {
    grip: moves.grip,

    prospect(order, spot) {
      const meaning = meaningOf(order, spot, format);
      switch (meaning.kind) {
        case 'stay':
          return spot.kind === 'turn'
            ? {
                outlook: 'fine',
                text: t(
                  `planning.board.${spot.weeks > 0 ? 'next' : 'previous'}`,
                ),
              }
            : null;
        case 'pastDay':
          return { outlook: 'refused', text: t('planning.board.passed') };
        case 'started':
          return { outlook: 'refused', text: t('planning.tray.started') };
        case 'unschedule':
          return { outlook: 'fine', text: t('planning.tray.drop') };
        case 'askWho':
          return {
            outlook: 'fine',
            text: capitalised(format.date(meaning.scheduledStart)),
          };
        case 'book': {
          const hours = moves.loadBefore(order, meaning.shift);
          const late = meaning.scheduledStart > order.deadline;
          return {
            outlook:
              late || isOverloaded(hours + order.estimatedHours)
                ? 'doubtful'
                : 'fine',
            text: dotted(
              t(
                'planning.board.loadChange',
                loadChange(hours, order.estimatedHours, format),
              ),
              late && t('planning.board.late'),
            ),
          };
        }
      }
    },

    async drop(grip, spot) {
      const { order } = grip;
      const meaning = meaningOf(order, spot, format);
      if (meaning.kind === 'unschedule') return move(grip, null);
      if (meaning.kind === 'book') {
        const { shift, scheduledStart } = meaning;
        const agreed = await moves.acceptsLoad(order, shift);
        return (
          agreed && move(grip, { assigneeId: shift.assigneeId, scheduledStart })
        );
      }
      if (meaning.kind === 'askWho')
        review({ order, scheduledStart: meaning.scheduledStart });
      if (meaning.kind === 'pastDay')
        toast(refusalText({ code: 'orders.pastDay' }), { tone: 'red' });
      if (meaning.kind === 'started')
        toast(t('planning.move.started'), { tone: 'red' });
      return false;
    },
  };
}
