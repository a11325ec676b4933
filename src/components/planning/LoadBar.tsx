import { StyleSheet, View } from 'react-native';
import { decimalHours } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { isOverloaded, WORKDAY_HOURS } from '@models/planning/board';
import { corner, palette, space, Text, tones } from '@ui';

/** How full one person's day is. `stacked` puts the figure under the bar, for a narrow cell. */
export function LoadBar({
  hours,
  stacked,
}: {
  hours: number;
  stacked?: boolean;
}) {
  const format = useFormat();
  const over = isOverloaded(hours);
  const figures = { hours: format.number(hours), limit: WORKDAY_HOURS };
  return (
    <View
      role="img"
      aria-label={t('planning.board.loadLabel', figures)}
      style={stacked ? styles.stacked : styles.inline}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            {
              width: `${Math.min(1, hours / WORKDAY_HOURS) * 100}%`,
              backgroundColor: tones[over ? 'red' : 'blue'].stripe,
            },
          ]}
        />
      </View>
      <Text
        kind="small"
        centred
        lines={1}
        color={over ? palette.danger : undefined}
      >
        {stacked
          ? decimalHours(hours, format)
          : t('planning.board.load', figures)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stacked: { padding: space.hair, gap: space.hair },
  track: {
    flexGrow: 1,
    borderRadius: corner.round,
    backgroundColor: palette.border,
  },
  fill: { height: 4, borderRadius: corner.round },
});
