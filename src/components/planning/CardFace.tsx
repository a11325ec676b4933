import { StyleSheet, View } from 'react-native';
import { dotted } from '@i18n/format';
import { dueText, orderNumber } from '@i18n/orderWords';
import { decimalHours } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { ServiceOrder } from '@models/orders/records';
import { isOverdue } from '@models/orders/states';
import { corner, Icon, palette, Spacer, space, Text, tones } from '@ui';
import { statusLooks } from '../orders/badges';

/** 'tiny' fits a week across a phone, 'brief' a week at a desk, and 'full' a day or the tray. */
export type CardSize = 'tiny' | 'brief' | 'full';

export interface FaceProps {
  order: ServiceOrder;
  size: CardSize;
  mark?: 'waiting' | 'held';
}

const markIcons = { waiting: 'waiting', held: 'notSynced' } as const;
const urgentTones = {
  critical: tones.red,
  high: tones.orange,
  medium: null,
  low: null,
};

/** An order as the board draws it. */
export function CardFace({ order, size, mark }: FaceProps) {
  const format = useFormat();
  const look = statusLooks[order.status];
  const { text, fill, stripe } = tones[look.tone];
  const overdue = isOverdue(order, format.now);
  const edge = overdue ? tones.red.stripe : stripe;
  const urgent = order.open && urgentTones[order.priority];
  const icon = (
    <Icon
      name={mark ? markIcons[mark] : look.icon}
      size={14}
      color={mark === 'held' ? palette.danger : text}
    />
  );
  const number = (
    <Text kind="small" lines={1} color={text} style={cardLook.bold}>
      {size === 'tiny' ? order.number : orderNumber(order)}
    </Text>
  );

  if (size === 'tiny') {
    return (
      <View
        style={[
          cardLook.tiny,
          styles.topEdge,
          { backgroundColor: fill, borderColor: edge },
        ]}
      >
        {icon}
        {number}
      </View>
    );
  }
  return (
    <View
      style={[
        cardLook.card,
        styles.leftEdge,
        { backgroundColor: fill, borderColor: edge },
      ]}
    >
      <View style={cardLook.head}>
        {icon}
        {number}
        {urgent && <Icon name={order.priority} size={14} color={urgent.text} />}
        <Spacer />
        <Text kind="small" color={palette.text}>
          {decimalHours(order.estimatedHours, format)}
        </Text>
      </View>
      <Text
        kind={size === 'full' ? 'caption' : 'small'}
        lines={2}
        color={palette.text}
      >
        {order.title}
      </Text>
      {size === 'full' && (
        <Text kind="small" lines={1}>
          {dotted(
            order.scheduledStart !== null && format.time(order.scheduledStart),
            order.assetTag ?? order.locationName,
            order.startedAt !== null && t(`orders.status.${order.status}`),
            order.status === 'pending' &&
              !overdue &&
              t('orders.due.at', { when: format.date(order.deadline) }),
          )}
        </Text>
      )}
      {overdue && (
        <Text
          kind="small"
          lines={1}
          color={palette.danger}
          style={cardLook.bold}
        >
          {size === 'full'
            ? dueText(order, format)
            : t('orders.list.views.overdue')}
        </Text>
      )}
    </View>
  );
}

export const cardLook = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 44,
    paddingHorizontal: space.xs,
    paddingVertical: 5,
    borderRadius: corner.sm - 2,
  },
  tiny: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.sm - 2,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.hair,
  },
  bold: { fontWeight: '700' },
});

const styles = StyleSheet.create({
  leftEdge: { borderLeftWidth: 4 },
  topEdge: { borderTopWidth: 3 },
});
