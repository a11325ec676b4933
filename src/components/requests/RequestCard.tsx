import { capitalised, dotted } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { RequestStatus, ServiceRequest } from '@models/requests/records';
import { Badge, Card, Row, Spacer, Tag, Text } from '@ui';
import { PriorityBadge, statusLooks, type Look } from '../orders/badges';
import { CardFoot, type ListCardProps } from '../orders/OrderCard';
import { SiteBoxes } from '../orders/site';
import { SyncBadge } from '../sync/SyncBadge';

export const requestLooks: Record<RequestStatus, Look> = {
  open: statusLooks.pending,
  approved: { icon: 'confirm', tone: 'green' },
  rejected: { icon: 'cancel', tone: 'red' },
  withdrawn: { icon: 'undo', tone: 'slate' },
};

/** Once a request has an order, it shows that order's state. */
const requestState = ({ status, progress }: ServiceRequest) =>
  progress
    ? {
        ...statusLooks[progress.status],
        label: t(`orders.status.${progress.status}`),
      }
    : { ...requestLooks[status], label: t(`requests.status.${status}`) };

export function RequestBadges({
  request,
  mark,
  urgentOnly,
}: Pick<ListCardProps, 'mark'> & {
  request: ServiceRequest;
  urgentOnly?: boolean;
}) {
  return (
    <Row wrap>
      {request.progress ? (
        <Tag label={orderNumber(request.progress)} />
      ) : (
        !mark && <Tag label={t('requests.one')} />
      )}
      <SyncBadge mark={mark} />
      <Spacer />
      <PriorityBadge priority={request.priority} urgentOnly={urgentOnly} />
      <Badge {...requestState(request)} />
    </Row>
  );
}

export function RequestCard({
  request,
  mark,
  selected,
  onPress,
}: ListCardProps & { request: ServiceRequest }) {
  const format = useFormat();
  return (
    <Card
      stripe={requestState(request).tone}
      selected={selected}
      onPress={onPress}
    >
      <RequestBadges request={request} mark={mark} urgentOnly />
      <Text kind="heading" lines={2}>
        {request.title}
      </Text>
      <SiteBoxes site={request} />
      <CardFoot
        icon="send"
        text={dotted(
          capitalised(format.ago(request.createdAt)),
          request.createdByName,
        )}
        person={request.progress?.assigneeName}
      />
    </Card>
  );
}
