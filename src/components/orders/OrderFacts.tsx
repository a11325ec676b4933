import type { ComponentProps } from 'react';
import { capitalised } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { OrderSummary } from '@models/orders/records';
import { isOpen, isOverdue } from '@models/orders/states';
import { Card, Fact, Icon, palette, Row, Spacer, Text } from '@ui';
import { SyncBadge } from '../sync/SyncBadge';
import { PriorityBadge, StatusBadge } from './badges';
import { SiteFacts, type SiteFactsProps } from './site';

type Tap = (() => void) | false;

interface Props extends Partial<ComponentProps<typeof SyncBadge>> {
  order: OrderSummary;
  onAsset: SiteFactsProps['onAsset'];
  onAssignee?: Tap;
  onDeadline?: Tap;
}

/** The summary card at the head of an order. */
export function OrderFacts({
  order,
  mark,
  onAsset,
  onAssignee,
  onDeadline,
}: Props) {
  const format = useFormat();
  const overdue = isOverdue(order, format.now);
  return (
    <Card>
      <Row wrap>
        <Text kind="title" color={palette.accent}>
          {orderNumber(order)}
        </Text>
        {!isOpen(order) && (
          <Icon name="locked" size={18} color={palette.muted} />
        )}
        <SyncBadge mark={mark} />
        <Spacer />
        <PriorityBadge priority={order.priority} />
        <StatusBadge status={order.status} />
      </Row>
      <Text role="heading" aria-level={2} kind="heading">
        {order.title}
      </Text>
      <SiteFacts site={order} onAsset={onAsset}>
        <Fact
          icon="person"
          label={t('orders.fields.assignee')}
          value={order.assigneeName ?? t('orders.unassigned')}
          onPress={onAssignee}
        />
        <Fact
          icon="deadline"
          label={t(
            overdue ? 'orders.list.views.overdue' : 'orders.fields.deadline',
          )}
          value={capitalised(format.dateTime(order.deadline))}
          color={overdue ? palette.danger : undefined}
          onPress={onDeadline}
        />
      </SiteFacts>
    </Card>
  );
}
