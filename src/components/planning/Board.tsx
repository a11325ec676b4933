import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { longDay } from '@i18n/planningWords';
import type { Lane } from '@models/planning/lanes';
import { corner, elevation, palette, space, Text } from '@ui';
import {
  laneLook,
  useArrangement,
  type CardSetting,
  type LaneSetting,
} from './boardLook';
import { ComingRow, type ComingSetting } from './ComingRow';
import { DayStrip, type DayStripProps } from './DayStrip';
import { useDrag } from './drag/context';
import { PersonRow } from './PersonRow';

const SHORTEST_WIDE_ROW = 96;
const STAY_PUT = { disabled: true };

interface Props extends CardSetting, ComingSetting, DayStripProps {
  lanes: readonly Lane[];
  /** Each row is one day, rather than a week. */
  rowPerDay: boolean;
  own: boolean;
  empty: ReactElement;
}

/** The dates, which stay put, over the rows, of which only the visible ones are drawn. */
export function Board({
  lanes,
  rowPerDay,
  own,
  empty,
  days,
  shownDay,
  movable,
  markOf,
  onShowDay,
  ...coming
}: Props) {
  const { wide, cramped } = useArrangement();
  const { stage } = useDrag();
  const list = useRef<FlashListRef<Lane>>(null);
  const [height, setHeight] = useState(0);
  const [comingHeight, setComingHeight] = useState(0);
  // A browser's scroll bar narrows the rows, and the dates must line up with them.
  const [rowWidth, setRowWidth] = useState<number>();

  useImperativeHandle(stage.scroller, () => ({
    scrollBy: distance =>
      list.current?.scrollToOffset({
        offset: Math.max(
          0,
          list.current.getAbsoluteLastScrollOffset() + distance,
        ),
        animated: false,
      }),
  }));

  const cardSize = rowPerDay ? 'full' : cramped ? 'tiny' : 'brief';
  const setting = useMemo(
    (): LaneSetting => ({ wide, cardSize, own, movable, markOf, onShowDay }),
    [wide, cardSize, own, movable, markOf, onShowDay],
  );
  const share =
    lanes[0]?.kind === 'coming'
      ? (height - comingHeight) / (lanes.length - 1)
      : height / lanes.length;
  const minHeight = wide ? Math.max(SHORTEST_WIDE_ROW, Math.floor(share)) : 0;

  return (
    <View style={styles.board}>
      <View style={[laneLook.sideBySide, { maxWidth: rowWidth }]}>
        {wide &&
          (shownDay ? (
            <Text
              role="heading"
              aria-level={2}
              kind="heading"
              style={styles.dayTitle}
            >
              {longDay(shownDay)}
            </Text>
          ) : (
            <View style={laneLook.sideHead} />
          ))}
        <DayStrip
          days={days}
          shownDay={shownDay}
          cramped={cramped}
          onShowDay={onShowDay}
        />
      </View>
      <View
        ref={stage.rowsWindow}
        testID="rows"
        collapsable={false}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={styles.rows}
      >
        <FlashList
          ref={list}
          data={lanes}
          keyExtractor={lane => lane.id}
          getItemType={lane => lane.kind}
          maintainVisibleContentPosition={STAY_PUT}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={empty}
          ListHeaderComponent={
            <View
              onLayout={event =>
                setRowWidth(event.nativeEvent.layout.width || undefined)
              }
            />
          }
          renderItem={({ item: lane }) =>
            lane.kind === 'person' ? (
              <PersonRow lane={lane} setting={setting} minHeight={minHeight} />
            ) : (
              <View
                onLayout={event =>
                  setComingHeight(event.nativeEvent.layout.height)
                }
              >
                <ComingRow lane={lane} setting={setting} {...coming} />
              </View>
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: corner.xl,
    backgroundColor: palette.card,
    ...elevation.card,
  },
  rows: { flex: 1 },
  // Pushes the dates aside, so that they do not read as the heads of columns.
  dayTitle: { width: '30%', alignSelf: 'center', paddingLeft: space.lg },
});
