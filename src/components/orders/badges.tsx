import { t } from '@i18n/translate';
import type { OrderStatus, Priority } from '@models/orders/terms';
import { Badge, type Glyph, type Tone } from '@ui';

export interface Look {
  icon: Glyph;
  tone: Tone;
}

export const statusLooks: Record<OrderStatus, Look> = {
  pending: { icon: 'pending', tone: 'amber' },
  scheduled: { icon: 'scheduled', tone: 'slate' },
  inProgress: { icon: 'start', tone: 'blue' },
  paused: { icon: 'pause', tone: 'violet' },
  closed: { icon: 'confirm', tone: 'green' },
  cancelled: { icon: 'cancel', tone: 'slate' },
};

const priorityTones: Record<Priority, Tone> = {
  critical: 'red',
  high: 'orange',
  medium: 'slate',
  low: 'slate',
};

export const StatusBadge = ({ status }: { status: OrderStatus }) => (
  <Badge {...statusLooks[status]} label={t(`orders.status.${status}`)} />
);

/** With `urgentOnly`, lists stay quiet about the priorities that need no attention. */
export function PriorityBadge({
  priority,
  urgentOnly,
}: {
  priority: Priority;
  urgentOnly?: boolean;
}) {
  if (urgentOnly && priorityTones[priority] === 'slate') return null;
  return (
    <Badge
      icon={priority}
      tone={priorityTones[priority]}
      label={t(`orders.priority.${priority}`)}
    />
  );
}
