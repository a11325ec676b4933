import type { ComponentProps } from 'react';
import { dueText, orderNumber } from '@i18n/orderWords';
import { useFormat } from '@i18n/useFormat';
import type { OrderSummary, ServiceOrder } from '@models/orders/records';
import { closedLate, isOverdue } from '@models/orders/states';
import {
  Avatar,
  Card,
  Column,
  Icon,
  palette,
  Row,
  Spacer,
  Tag,
  Text,
} from '@ui';
import { SyncBadge } from '../sync/SyncBadge';
import { PriorityBadge, StatusBadge, statusLooks } from './badges';
import { SiteBoxes } from './site';

export interface ListCardProps extends Partial<
  ComponentProps<typeof SyncBadge>
> {
  selected?: boolean;
  onPress(): void;
}

/** `sited={false}` leaves out the asset and place, for a list that is already about one asset. */
export function OrderCard({
  order,
  mark,
  selected,
  sited = true,
  onPress,
}: ListCardProps & { order: OrderSummary | ServiceOrder; sited?: boolean }) {
  const format = useFormat();
  const color = isOverdue(order, format.now) ? palette.danger : palette.soft;
  return (
    <Card
      stripe={statusLooks[order.status].tone}
      selected={selected}
      onPress={onPress}
    >
      <Row wrap>
        <Tag label={orderNumber(order)} />
        <SyncBadge mark={mark} />
        <Spacer />
        <PriorityBadge priority={order.priority} urgentOnly />
        <StatusBadge status={order.status} />
      </Row>
      <Text kind="heading" lines={2}>
        {order.title}
      </Text>
      {sited && <SiteBoxes site={order} />}
      <Row gap="xs">
        <Icon
          name={order.type === 'preventive' ? 'plan' : 'clock'}
          size={16}
          color={color}
        />
        <Column grow>
          <Text kind="caption" color={color}>
            {dueText(order, format, 'closedAt' in order && closedLate(order))}
          </Text>
        </Column>
        {order.assigneeName && <Avatar name={order.assigneeName} size={30} />}
      </Row>
    </Card>
  );
}
