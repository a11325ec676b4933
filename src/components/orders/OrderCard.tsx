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
  type Glyph,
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

/** A card's last line: when, and who has the work. */
export function CardFoot({
  icon,
  text,
  color = palette.soft,
  person,
}: {
  icon: Glyph;
  text: string;
  color?: string;
  person: string | null | undefined;
}) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Column grow>
        <Text kind="caption" color={color} lines={1}>
          {text}
        </Text>
      </Column>
      {person ? <Avatar name={person} size={30} /> : null}
    </Row>
  );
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
      <CardFoot
        icon={order.type === 'preventive' ? 'plan' : 'clock'}
        text={dueText(order, format, 'closedAt' in order && closedLate(order))}
        color={isOverdue(order, format.now) ? palette.danger : undefined}
        person={order.assigneeName}
      />
    </Card>
  );
}
