import type { FieldEdit, OrderEvent, Slot } from '@models/orders/events';
import type { OrderSummary } from '@models/orders/records';
import type { LaborEntry, WorkSite } from '@models/orders/terms';
import {
  capitalised,
  dotted,
  durationText,
  roughDuration,
  type Format,
} from './format';
import { t } from './translate';

export const orderNumber = ({ number }: { number: number }) =>
  t('orders.number', { number });

export const assetName = ({ assetTag, assetName: name }: WorkSite) =>
  assetTag && `${assetTag} ${name}`;

export const hoursText = (hours: number) =>
  durationText(hours * 3_600_000, 'hours');

/** What giving this order an assignee and a start is called. */
export const bookingText = ({ startedAt, assigneeId }: OrderSummary) =>
  t(
    `orders.actions.${startedAt ? 'handOver' : assigneeId ? 'reschedule' : 'schedule'}`,
  );

export function dueText(
  {
    status,
    deadline,
    endedAt,
  }: Pick<OrderSummary, 'status' | 'deadline' | 'endedAt'>,
  format: Format,
  late = false,
) {
  if (endedAt !== null)
    return t(
      `orders.due.${status === 'cancelled' ? status : late ? 'late' : 'closed'}`,
      { when: format.date(endedAt) },
    );
  if (deadline < format.now)
    return t('orders.due.overdue', {
      length: roughDuration(format.now - deadline),
    });
  return t('orders.due.at', { when: format.dateTime(deadline) });
}

export function spanText(
  { start, end }: Pick<LaborEntry, 'start' | 'end'>,
  format: Format,
) {
  if (end === null)
    return t('orders.labor.since', { when: format.stamp(start) });
  return `${format.dateTime(start)} – ${format.date(end) === format.date(start) ? format.time(end) : format.dateTime(end)}`;
}

export interface Difference {
  label?: string;
  from?: string | null;
  to?: string | null;
}

function editWords(edit: FieldEdit): Difference[] {
  const label = t(`orders.fields.${edit.field}`);
  switch (edit.field) {
    case 'priority':
      return [
        {
          label,
          from: t(`orders.priority.${edit.from}`),
          to: t(`orders.priority.${edit.to}`),
        },
      ];
    case 'estimatedHours':
      return [{ label, from: hoursText(edit.from), to: hoursText(edit.to) }];
    case 'steps': {
      const removed = edit.from
        .filter(step => !edit.to.includes(step))
        .map(from => ({ label, from }));
      const added = edit.to
        .filter(step => !edit.from.includes(step))
        .map(to => ({ label, to }));
      return removed.length + added.length > 0
        ? [...removed, ...added]
        : [{ to: t('orders.events.reordered') }];
    }
    default:
      return [{ label, from: edit.from, to: edit.to }];
  }
}

/** An event in plain words: what happened, the old and new values, and why. */
export function eventWords(
  event: OrderEvent,
  format: Format,
): { title: string; differences?: Difference[]; remark: string | null } {
  const plain = {
    title: t(`orders.events.${event.kind}`),
    remark: event.reason,
  };
  const when = (at: number | null) =>
    at === null ? null : capitalised(format.dateTime(at));
  const slot = ({ assigneeName, scheduledStart }: Slot) =>
    dotted(assigneeName, when(scheduledStart));
  const hours = (entry: LaborEntry | null) =>
    entry && dotted(entry.userName, spanText(entry, format));

  switch (event.kind) {
    case 'created':
      return {
        ...plain,
        title: t('orders.events.created', { context: event.data.origin }),
      };
    case 'scheduled':
      return {
        title: t('orders.events.scheduled', {
          name: event.data.to.assigneeName,
        }),
        remark: when(event.data.to.scheduledStart),
      };
    case 'moved': {
      const { from, to } = event.data;
      return from.assigneeId === to.assigneeId
        ? {
            ...plain,
            differences: [
              { from: when(from.scheduledStart), to: when(to.scheduledStart) },
            ],
          }
        : {
            ...plain,
            title: t('orders.events.reassigned', { name: to.assigneeName }),
            differences: [{ from: slot(from), to: slot(to) }],
          };
    }
    case 'unscheduled':
      return { ...plain, differences: [{ from: slot(event.data.from) }] };
    case 'deadlineChanged':
      return {
        ...plain,
        differences: [{ from: when(event.data.from), to: when(event.data.to) }],
      };
    case 'edited':
      return { ...plain, differences: event.data.edits.flatMap(editWords) };
    case 'checklist':
      return {
        title: t('orders.events.checklist', {
          context: event.data.done ? 'done' : 'undone',
        }),
        remark: event.data.text,
      };
    case 'labor': {
      const { from, to } = event.data;
      const context = !from ? 'added' : to ? 'corrected' : 'removed';
      return {
        ...plain,
        title: t('orders.events.labor', { context }),
        differences: [{ from: hours(from), to: hours(to) }],
      };
    }
    case 'closed':
      return {
        ...plain,
        title: dotted(
          plain.title,
          t('orders.detail.worked', {
            length: hoursText(event.data.laborHours),
          }),
        ),
      };
    case 'commented':
      return { ...plain, remark: event.data.text };
    case 'attached':
    case 'detached':
      return { ...plain, remark: event.data.name };
    case 'partUsed':
    case 'partReturned': {
      const { qty, unit, itemName: name, cost } = event.data;
      return {
        ...plain,
        remark: dotted(
          t('orders.events.part', {
            quantity: format.number(qty / 1000),
            unit,
            name,
          }),
          format.money(cost),
          event.reason,
        ),
      };
    }
    default:
      return plain;
  }
}
