import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import { corner, Icon, palette, Row, size, space, Text, Touch } from '@ui';

/** The filters in force, each of which a tap takes off. */
export function ActiveFilters({
  filters,
}: {
  filters: { label: string; clear(): void }[];
}) {
  if (filters.length === 0) return null;
  return (
    <Row wrap>
      {filters.map(({ label, clear }, index) => (
        <Touch
          key={index}
          aria-label={t('assets.list.removeFilter', { name: label })}
          hitSlop={2}
          onPress={clear}
          style={styles.filter}
        >
          <Text
            kind="strong"
            color={palette.accent}
            lines={1}
            style={styles.word}
          >
            {label}
          </Text>
          <Icon name="dismiss" size={18} />
        </Touch>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  filter: {
    minHeight: size.target - 4,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.tintBorder,
    backgroundColor: palette.tint,
  },
  word: { flexShrink: 1 },
});
