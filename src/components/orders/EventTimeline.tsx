import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { dotted, durationText } from '@i18n/format';
import { eventWords, type Difference } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { MINUTE } from '@models/core/time';
import type { EventKind, OrderEvent } from '@models/orders/events';
import { Column, palette, Text, TimelineItem, Well } from '@ui';
import { SyncBadge } from '../sync/SyncBadge';
import { statusLooks, type Look } from './badges';

export const eventLooks: Record<EventKind, Look> = {
  created: { icon: 'add', tone: 'slate' },
  approved: { icon: 'confirm', tone: 'green' },
  scheduled: statusLooks.scheduled,
  moved: { icon: 'handOver', tone: 'slate' },
  unscheduled: { icon: 'unschedule', tone: 'amber' },
  started: statusLooks.inProgress,
  paused: statusLooks.paused,
  resumed: statusLooks.inProgress,
  closed: statusLooks.closed,
  cancelled: { icon: 'cancel', tone: 'red' },
  deadlineChanged: { icon: 'editDeadline', tone: 'amber' },
  edited: { icon: 'edit', tone: 'slate' },
  checklist: { icon: 'checklist', tone: 'slate' },
  labor: { icon: 'labor', tone: 'amber' },
  commented: { icon: 'comment', tone: 'blue' },
  attached: { icon: 'attachment', tone: 'slate' },
  detached: { icon: 'remove', tone: 'slate' },
  partUsed: { icon: 'stock', tone: 'slate' },
  partReturned: { icon: 'giveBack', tone: 'slate' },
};

/** A change that took longer than this to arrive shows both its times. */
const NOTABLE_DELAY = 2 * MINUTE;
const ENDS_A_PAUSE: EventKind[] = ['resumed', 'closed', 'cancelled'];

export function EventDetails({
  differences = [],
  remark,
}: {
  differences?: Difference[];
  remark: string | null;
}) {
  return (
    <>
      {differences.map(({ label, from, to }, index) => (
        <Text key={index} kind="note" color={palette.text}>
          {label && `${label}: `}
          <Text kind="note" style={styles.old}>
            {from}
          </Text>
          {from && to ? ' → ' : ''}
          <Text kind="strong">{to}</Text>
        </Text>
      ))}
      {remark ? (
        <Text kind="note" color={palette.text} selectable>
          {remark}
        </Text>
      ) : null}
    </>
  );
}

interface Props {
  /** The latest first. */
  events: OrderEvent[];
  markOf(event: OrderEvent): ComponentProps<typeof SyncBadge>['mark'];
}

export function EventTimeline({ events, markOf }: Props) {
  const format = useFormat();

  function pauseTitle(pause: OrderEvent) {
    const end = events
      .filter(({ kind, seq }) => seq > pause.seq && ENDS_A_PAUSE.includes(kind))
      .at(-1);
    const length = (end?.at ?? format.now) - pause.at;
    if (!end && length < MINUTE) return t('orders.events.paused');
    return t(end ? 'orders.events.pausedFor' : 'orders.events.pausedSoFar', {
      length: durationText(length),
    });
  }

  return (
    <Column gap="none">
      {events.map((event, index) => {
        const words = eventWords(event, format);
        const late =
          event.kind !== 'created' &&
          event.recordedAt - event.at > NOTABLE_DELAY;
        return (
          <TimelineItem
            key={event.id}
            {...eventLooks[event.kind]}
            title={event.kind === 'paused' ? pauseTitle(event) : words.title}
            byline={dotted(
              event.userName,
              format.stamp(event.at),
              late &&
                t('orders.history.sent', {
                  when: format.stamp(event.recordedAt),
                }),
            )}
            badge={<SyncBadge mark={markOf(event)} />}
            last={index === events.length - 1}
          >
            {words.differences || words.remark ? (
              <Well>
                <EventDetails {...words} />
              </Well>
            ) : null}
          </TimelineItem>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  old: { textDecorationLine: 'line-through' },
});
