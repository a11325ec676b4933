import { memo, useContext, useRef } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { dotted } from '@i18n/format';
import { dueText, hoursText, orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { corner, palette, Touch } from '@ui';
import { CardFace, type FaceProps } from './CardFace';
import { CarriedId, useDrag } from './drag/context';

const HOLD_MS = 250;
const markWords = { waiting: 'sync.waiting', held: 'sync.notSynced' } as const;

/** An order on the board or in the tray: it can be selected and, if `movable`, picked up. */
export const BoardCard = memo(function BoardCard({
  movable,
  style,
  ...face
}: FaceProps & { movable: boolean; style?: StyleProp<ViewStyle> }) {
  const { order, mark } = face;
  const format = useFormat();
  const { carrier } = useDrag();
  const inTheAir = useContext(CarriedId) === order.id;
  const view = useRef<View>(null);
  const liftable = movable && order.open;

  return (
    <View
      ref={view}
      collapsable={false}
      onPointerDown={
        liftable ? () => carrier.press({ order, view }) : undefined
      }
      style={style}
    >
      <Touch
        aria-label={dotted(
          `${orderNumber(order)} ${order.title}`,
          t(`orders.status.${order.status}`),
          t(`orders.priority.${order.priority}`),
          hoursText(order.estimatedHours),
          dueText(order, format),
          mark && t(markWords[mark]),
        )}
        delayLongPress={HOLD_MS}
        onLongPress={liftable ? () => carrier.hold({ order, view }) : undefined}
        onPress={() => carrier.tap(order)}
        style={styles.touch}
      >
        <CardFace {...face} />
      </Touch>
      {inTheAir && <View style={styles.vacancy} />}
    </View>
  );
});

const styles = StyleSheet.create({
  touch: { flexGrow: 1, borderRadius: corner.sm },
  // Covers the card rather than replacing it, since the finger is still on it.
  vacancy: {
    position: 'absolute',
    inset: 0,
    borderRadius: corner.sm - 2,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.well,
    pointerEvents: 'none',
  },
});
