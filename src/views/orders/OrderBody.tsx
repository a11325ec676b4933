import { statusLooks } from '@components/orders/badges';
import { DescriptionCard } from '@components/orders/DescriptionCard';
import { EventTimeline } from '@components/orders/EventTimeline';
import { dotted } from '@i18n/format';
import { hoursText } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { OrderSummary, ServiceOrder } from '@models/orders/records';
import {
  Card,
  Column,
  ListRow,
  Note,
  Text,
  Tile,
  TileGrid,
  useDesk,
} from '@ui';
import { Halves } from '@ui/Halves';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useLaborSoFar, useOrderHistory } from '@viewmodels/orders/useOrder';
import { DowntimeTile } from '../assets/DowntimeTile';
import { AttachmentsTile } from '../media/AttachmentsTile';
import { PartsTile } from '../stock/PartsTile';
import { stepCounts, WholeChecklist } from './Checklist';

const EVENTS_AT_DESK = 8;

/** Why the order is in its state, and what was reported. */
function Story({
  order: { status, reason, notes, description },
}: {
  order: OrderSummary;
}) {
  return (
    <>
      {(status === 'paused' ||
        status === 'closed' ||
        status === 'cancelled') && (
        <Note
          {...statusLooks[status]}
          title={t(`orders.detail.${status}`)}
          text={reason ?? notes}
        />
      )}
      <DescriptionCard text={description} />
    </>
  );
}

export function SummaryBody({ order }: { order: OrderSummary }) {
  const format = useFormat();
  return (
    <>
      <Story order={order} />
      {order.parts.length > 0 && (
        <Card>
          <Text kind="heading">{t('orders.detail.parts')}</Text>
          {order.parts.map(({ itemName: name, qty, unit }, index) => (
            <Text key={index}>
              {t('orders.events.part', {
                quantity: format.number(qty / 1000),
                unit,
                name,
              })}
            </Text>
          ))}
        </Card>
      )}
      <Note tone="slate" text={t('orders.detail.summaryOnly')} />
    </>
  );
}

export function OrderBody({
  order,
  mayReadRequest,
  onChecklist,
}: {
  order: ServiceOrder;
  mayReadRequest: boolean;
  onChecklist(): void;
}) {
  const { id: orderId, requestId, planId, followUpOf, scheduledStart } = order;
  const desk = useDesk();
  const format = useFormat();
  const { to, mayOpen } = useNavigate();
  const history = useOrderHistory(order);
  const steps = stepCounts(order);
  const labor = useLaborSoFar(order.labor);

  return (
    <Halves>
      <Column>
        <Story order={order} />
        <TileGrid>
          <Tile
            icon="checklist"
            label={t('orders.fields.steps')}
            count={steps.total && `${steps.done}/${steps.total}`}
            onPress={onChecklist}
          />
          <AttachmentsTile order={order} />
          <PartsTile order={order} />
          <DowntimeTile order={order} />
        </TileGrid>
        {desk && steps.total > 0 && (
          <Card>
            <Text kind="heading">{t('orders.fields.steps')}</Text>
            <WholeChecklist order={order} />
          </Card>
        )}
        <Card rows>
          <ListRow
            icon="history"
            title={t('orders.history.short')}
            detail={history.latest}
            onPress={() => to('OrderHistory', { orderId })}
          />
          <ListRow
            icon="labor"
            title={t('orders.labor.title')}
            detail={dotted(
              labor.line,
              labor.running && t('orders.detail.running'),
            )}
            onPress={() => to('OrderLabor', { orderId })}
          />
          <ListRow
            icon="scheduled"
            title={
              scheduledStart === null
                ? t('orders.detail.unplanned')
                : t('orders.detail.planned', {
                    when: format.dateTime(scheduledStart),
                  })
            }
            detail={dotted(
              t(`orders.type.${order.type}`),
              t('orders.detail.estimate', {
                length: hoursText(order.estimatedHours),
              }),
            )}
          />
          {requestId && (
            <ListRow
              icon="request"
              title={t('orders.detail.request', { name: order.requesterName })}
              onPress={mayReadRequest && (() => to('Request', { requestId }))}
            />
          )}
          {planId && (
            <ListRow
              icon="plan"
              title={t('orders.detail.plan')}
              onPress={mayOpen('Plan') && (() => to('Plan', { planId }))}
            />
          )}
          {followUpOf && (
            <ListRow
              icon="followUp"
              title={t('orders.detail.followUpOf', followUpOf)}
              onPress={() => to('Order', { orderId: followUpOf.orderId })}
            />
          )}
        </Card>
      </Column>
      {desk && (
        <Card>
          <Text kind="heading">{t('orders.history.short')}</Text>
          <EventTimeline
            events={history.events.slice(0, EVENTS_AT_DESK)}
            markOf={history.markOf}
          />
        </Card>
      )}
    </Halves>
  );
}
