import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalised } from '@i18n/format';
import { longDay } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { hoursOf } from '@models/planning/board';
import type { Spot } from '@models/planning/dragging';
import type { PersonLane } from '@models/planning/lanes';
import { Avatar, Column, Text } from '@ui';
import { BoardCard } from './BoardCard';
import { cardPlacing, laneLook, type LaneSetting } from './boardLook';
import { Cell } from './Cell';
import { useZone } from './drag/context';
import { Spotlight } from './drag/Spotlight';
import { LoadBar } from './LoadBar';

const MOST_IN_A_WEEK_CELL = 6;

/** One person's orders on each day shown. */
export const PersonRow = memo(function PersonRow({
  lane: { person, cells, titledBy },
  setting,
  minHeight,
}: {
  lane: PersonLane;
  setting: LaneSetting;
  minHeight: number;
}) {
  const format = useFormat();
  const { wide, cardSize, movable, markOf } = setting;
  const spotOn = (day: string): Spot => ({
    kind: 'shift',
    assigneeId: person.id,
    day,
  });
  const zone = useZone(cells.map(({ day }) => spotOn(day)));
  const loadInHead = !wide && cardSize === 'full';
  const hours = hoursOf(cells.flatMap(cell => cell.orders));
  const title = titledBy ? capitalised(format.day(titledBy)) : person.name;

  return (
    <View
      ref={wide ? null : zone}
      collapsable={false}
      style={[laneLook.lane, wide && laneLook.sideBySide, { minHeight }]}
    >
      {loadInHead &&
        cells.map(({ day }) => <Spotlight key={day} spot={spotOn(day)} />)}
      <View style={wide ? laneLook.sideHead : laneLook.topHead}>
        {!titledBy && <Avatar name={person.name} size={wide ? 32 : 28} />}
        <Column grow={!wide} style={styles.name}>
          <Text kind="strong" centred={wide} lines={wide ? 2 : 1}>
            {title}
          </Text>
        </Column>
        {loadInHead && hours > 0 && (
          <View style={styles.load}>
            <LoadBar hours={hours} />
          </View>
        )}
      </View>
      <View ref={wide ? zone : null} collapsable={false} style={laneLook.cells}>
        {cells.map(({ day, orders }) => (
          <Cell
            key={day}
            day={day}
            label={t('planning.board.shift', {
              name: person.name,
              day: longDay(day),
            })}
            setting={setting}
            items={orders}
            most={cardSize === 'full' ? Infinity : MOST_IN_A_WEEK_CELL}
            onMore={() => setting.onShowDay(day)}
            behind={!loadInHead && <Spotlight spot={spotOn(day)} />}
            renderItem={order => (
              <BoardCard
                key={order.id}
                order={order}
                size={cardSize}
                mark={markOf('orders', order.id)}
                movable={movable}
                style={cardPlacing(setting)}
              />
            )}
            foot={
              orders.length === 0
                ? cardSize === 'full' && (
                    <Text kind="caption">{t('planning.board.free')}</Text>
                  )
                : !loadInHead &&
                  day >= format.today && (
                    <LoadBar
                      hours={hoursOf(orders)}
                      stacked={cardSize === 'tiny'}
                    />
                  )
            }
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
  load: { width: '36%', maxWidth: 200 },
});
