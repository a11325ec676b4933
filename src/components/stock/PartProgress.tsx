import { dotted } from '@i18n/format';
import { outcomeText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { PartRequest } from '@models/stock/records';
import { isWaiting } from '@models/stock/waitingParts';
import { Column, Text, TimelineItem, Well } from '@ui';
import { partLooks } from './PartRequestCard';

const Remark = ({ text }: { text: string }) =>
  text ? (
    <Well>
      <Text kind="note">{text}</Text>
    </Well>
  ) : null;

export function PartProgress({ request }: { request: PartRequest }) {
  const format = useFormat();
  const waiting = isWaiting(request);
  return (
    <Column gap="none">
      <TimelineItem
        icon="send"
        tone="slate"
        title={t('stock.requests.status.requested')}
        byline={dotted(
          request.requestedByName,
          format.dateTime(request.requestedAt),
        )}
      >
        <Remark text={request.note} />
      </TimelineItem>
      {request.decidedAt !== null && (
        <TimelineItem
          {...partLooks[request.status]}
          title={t(`stock.requests.status.${request.status}`)}
          byline={dotted(
            request.decidedByName,
            format.dateTime(request.decidedAt),
          )}
          last={!waiting}
        >
          <Remark text={outcomeText(request, format)} />
        </TimelineItem>
      )}
      {waiting && (
        <TimelineItem
          {...partLooks.requested}
          title={t('stock.requests.waiting')}
          byline={t('stock.requests.waitingHint')}
          last
        />
      )}
    </Column>
  );
}
