import { StyleSheet, View } from 'react-native';
import { longDay, plainDay } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Spot } from '@models/planning/dragging';
import { corner, palette, size, space, Text, Touch } from '@ui';
import { laneLook } from './boardLook';
import { useZone } from './drag/context';
import { Spotlight } from './drag/Spotlight';

export interface DayStripProps {
  days: readonly { day: string; count: number }[];
  /** The one day that the board shows, or null for the whole week. */
  shownDay: string | null;
  onShowDay(day: string): void;
}

const spotOn = (day: string): Spot => ({ kind: 'day', day });

/** The week's dates, which head the columns, open a day and take drops. */
export function DayStrip({
  days,
  shownDay,
  cramped,
  onShowDay,
}: DayStripProps & { cramped: boolean }) {
  const { today } = useFormat();
  const zone = useZone(days.map(({ day }) => spotOn(day)));
  return (
    <View ref={zone} collapsable={false} style={laneLook.cells}>
      {days.map(({ day, count }) => {
        const marked = day === (shownDay ?? today);
        const color = marked
          ? palette.onSolid
          : day === today
            ? palette.accent
            : palette.soft;
        return (
          <Touch
            key={day}
            role={shownDay ? 'radio' : 'button'}
            aria-checked={shownDay ? marked : undefined}
            aria-label={t('planning.board.dayLabel', {
              day: longDay(day),
              count,
            })}
            onPress={() => onShowDay(day)}
            style={[laneLook.cell, styles.day]}
          >
            <Spotlight spot={spotOn(day)} radius={corner.lg} />
            <View
              style={[
                cramped ? styles.tile : styles.pill,
                day === today && styles.today,
                marked && styles.marked,
              ]}
            >
              <Text kind={cramped ? 'small' : 'strong'} lines={1} color={color}>
                {plainDay(day, 'ddd')}
              </Text>
              <Text kind={cramped ? 'heading' : 'strong'} color={color}>
                {plainDay(day, 'D')}
              </Text>
              {shownDay !== null && (cramped || count > 0) && (
                <View
                  style={[styles.dot, count > 0 && { backgroundColor: color }]}
                />
              )}
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: size.target,
    paddingVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: corner.round,
  },
  tile: {
    width: '84%',
    paddingVertical: 4,
    alignItems: 'center',
    borderRadius: corner.md,
  },
  today: { backgroundColor: palette.tint },
  marked: { backgroundColor: palette.solid },
  dot: { width: 4, height: 4, borderRadius: corner.round },
});
