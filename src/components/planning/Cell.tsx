import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { palette, space, Text, Touch } from '@ui';
import { cellLooks, laneLook, stackLooks, type LaneSetting } from './boardLook';

interface Props<Item> {
  label: string;
  day: string;
  setting: LaneSetting;
  items: readonly Item[];
  /** How many are drawn before a button stands for the rest. */
  most: number;
  renderItem(item: Item): ReactNode;
  onMore(): void;
  behind?: ReactNode;
  foot?: ReactNode;
}

/** One day of a row. */
export function Cell<Item>({
  label,
  day,
  setting,
  items,
  most,
  renderItem,
  onMore,
  behind,
  foot,
}: Props<Item>) {
  const { today } = useFormat();
  const { cardSize, wide } = setting;
  const inWeek = cardSize !== 'full';
  const shown = items.length > most ? items.slice(0, most - 1) : items;
  const count = items.length - shown.length;
  return (
    <View
      role="group"
      aria-label={label}
      style={[
        laneLook.cell,
        cellLooks[cardSize],
        (wide || inWeek) && laneLook.ruled,
        wide && !inWeek && styles.clearOfTop,
        inWeek && day < today && laneLook.past,
      ]}
    >
      {behind}
      {items.length > 0 && (
        <View style={stackLooks[cardSize]}>
          {shown.map(renderItem)}
          {count > 0 && (
            <Touch
              aria-label={t('planning.board.moreLabel', { count })}
              onPress={onMore}
              style={styles.more}
            >
              <Text kind="strong" color={palette.accent}>
                {t('planning.board.more', { count })}
              </Text>
            </Touch>
          )}
        </View>
      )}
      {foot}
    </View>
  );
}

const styles = StyleSheet.create({
  clearOfTop: { paddingTop: space.md },
  more: {
    minHeight: 44,
    minWidth: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
