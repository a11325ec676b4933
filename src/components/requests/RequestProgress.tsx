import type { ComponentProps } from 'react';
import { capitalised, dotted, type Format } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { OrderProgress } from '@models/orders/records';
import type { ServiceRequest } from '@models/requests/records';
import { Column, offered, Text, TimelineItem, Well, type Offered } from '@ui';
import { statusLooks } from '../orders/badges';
import { requestLooks } from './RequestCard';

type Stage = ComponentProps<typeof TimelineItem> & { remark?: string | null };

function orderStages(progress: OrderProgress, format: Format): Offered<Stage> {
  const {
    status,
    assigneeName: name,
    scheduledStart,
    startedAt,
    endedAt,
  } = progress;
  const when = (at: number) => capitalised(format.dateTime(at));
  const expected = t('requests.progress.expected', {
    when: format.dateTime(progress.deadline),
  });
  return [
    scheduledStart !== null && {
      ...statusLooks.scheduled,
      title: t('orders.events.scheduled', { name }),
      byline: dotted(when(scheduledStart), status === 'scheduled' && expected),
    },
    startedAt !== null && {
      ...statusLooks.inProgress,
      title: t('orders.events.started'),
      byline: dotted(when(startedAt), status === 'inProgress' && expected),
    },
    status === 'pending' && {
      ...statusLooks.pending,
      title: t('requests.progress.unscheduled'),
      byline: expected,
    },
    (status === 'paused' || endedAt !== null) && {
      ...statusLooks[status],
      title: t(`orders.status.${status}`),
      byline: endedAt === null ? expected : when(endedAt),
      remark: progress.reason ?? progress.notes,
    },
  ];
}

function decisionStage(
  { status, progress, decidedAt, decidedByName, reason }: ServiceRequest,
  format: Format,
): Stage {
  if (decidedAt === null)
    return {
      ...requestLooks.open,
      title: t('requests.progress.awaiting'),
      byline: t('requests.progress.awaitingHint'),
    };
  const stage = {
    ...requestLooks[status],
    title: t(`requests.status.${status}`),
    byline: dotted(decidedByName, format.dateTime(decidedAt)),
    remark: reason,
  };
  if (!progress) return stage;
  const { number } = progress;
  return status === 'approved'
    ? { ...stage, title: t('requests.progress.approved', { number }) }
    : {
        ...stage,
        icon: 'duplicate',
        tone: 'blue',
        title: t('requests.progress.duplicate', { number }),
      };
}

/** How far a request has come, from being sent to being fixed. */
export function RequestProgress({ request }: { request: ServiceRequest }) {
  const format = useFormat();
  const stages = offered<Stage>([
    {
      icon: 'send',
      tone: 'blue',
      title: t('requests.progress.sent'),
      byline: dotted(
        t(`requests.source.${request.source}`),
        format.dateTime(request.createdAt),
      ),
    },
    decisionStage(request, format),
    ...(request.progress ? orderStages(request.progress, format) : []),
  ]);
  return (
    <Column gap="none">
      {stages.map(({ remark, ...stage }, index) => (
        <TimelineItem
          key={stage.title}
          {...stage}
          last={index === stages.length - 1}
        >
          {remark ? (
            <Well>
              <Text>{remark}</Text>
            </Well>
          ) : null}
        </TimelineItem>
      ))}
    </Column>
  );
}
