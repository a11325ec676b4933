import { FlashList } from '@shopify/flash-list';
import { useContext, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { t } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import type { Spot } from '@models/planning/dragging';
import {
  Column,
  corner,
  elevation,
  Icon,
  palette,
  size,
  space,
  Tag,
  Text,
  Touch,
} from '@ui';
import { BoardCard } from './BoardCard';
import type { CardSetting } from './boardLook';
import { CarriedId, useZone } from './drag/context';
import { Spotlight } from './drag/Spotlight';

const TRAY: Spot = { kind: 'tray' };
const SHOW_NEW_ORDERS = { disabled: true };
const SHARE_OF_WINDOW = 0.3;
const SHARE_WHEN_EMPTY = 0.08;
const SLIDE = { duration: 200 };

interface Props extends CardSetting {
  orders: readonly ServiceOrder[];
}

function TrayOrders({
  orders,
  columns,
  hint,
  movable,
  markOf,
}: Props & { columns: number; hint: string }) {
  const note = orders.length === 0 ? t('planning.tray.empty') : movable && hint;
  return (
    <FlashList
      data={orders}
      numColumns={columns}
      keyExtractor={order => order.id}
      maintainVisibleContentPosition={SHOW_NEW_ORDERS}
      contentContainerStyle={styles.orders}
      ListFooterComponent={
        note ? (
          <Text kind="small" style={styles.note}>
            {note}
          </Text>
        ) : null
      }
      renderItem={({ item: order }) => (
        <BoardCard
          order={order}
          size="full"
          mark={markOf('orders', order.id)}
          movable={movable}
          style={styles.card}
        />
      )}
    />
  );
}

const TrayTitle = ({ count }: { count: number }) => (
  <>
    <Column grow>
      <Text kind="heading" lines={1}>
        {t('planning.tray.title')}
      </Text>
    </Column>
    <Tag label={String(count)} />
  </>
);

function TrayZone({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <View
      ref={useZone([TRAY])}
      collapsable={false}
      role="group"
      aria-label={t('planning.tray.title')}
      style={[styles.tray, style]}
    >
      <Spotlight spot={TRAY} radius={corner.xl} />
      {children}
    </View>
  );
}

/** The unscheduled orders, beside the board. */
export function SideTray(props: Props) {
  return (
    <TrayZone style={styles.side}>
      <View style={styles.head}>
        <TrayTitle count={props.orders.length} />
      </View>
      <TrayOrders {...props} columns={1} hint={t('planning.tray.hint')} />
    </TrayZone>
  );
}

/** The same orders in a drawer at the foot. It gets out of the way while one is being dragged. */
export function SlidingTray(props: Props) {
  const [open, setOpen] = useState(false);
  const dragging = useContext(CarriedId) !== null;
  const count = props.orders.length;
  const share = count > 0 ? SHARE_OF_WINDOW : SHARE_WHEN_EMPTY;
  const full = Math.round(useWindowDimensions().height * share);
  const height = open && !dragging ? full : 0;
  const sliding = useAnimatedStyle(() => ({
    height: withTiming(height, SLIDE),
  }));

  return (
    <TrayZone>
      <Touch
        aria-label={t('planning.tray.label', { count })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Icon name="inbox" />
        <TrayTitle count={count} />
        <Icon
          name={open ? 'expand' : 'collapse'}
          size={24}
          color={palette.soft}
        />
      </Touch>
      <Animated.View style={[styles.drawer, sliding]}>
        {open && (
          <View style={{ height: full }}>
            <TrayOrders
              {...props}
              columns={2}
              hint={t('planning.tray.hint', { context: 'touch' })}
            />
          </View>
        )}
      </Animated.View>
    </TrayZone>
  );
}

const styles = StyleSheet.create({
  tray: {
    borderRadius: corner.xl,
    backgroundColor: palette.card,
    ...elevation.card,
  },
  side: { width: 204, overflow: 'hidden' },
  head: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: corner.xl,
  },
  drawer: { overflow: 'hidden' },
  orders: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  card: { flexGrow: 1, margin: 4 },
  note: { padding: 4 },
});
