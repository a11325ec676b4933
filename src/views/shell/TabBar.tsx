import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@i18n/translate';
import { Dot, Icon, palette, space, Text, Touch } from '@ui';
import {
  useMenu,
  useNewCount,
  type MenuEntry,
} from '@viewmodels/shell/useMenu';

function NewsDot({ entry }: { entry: MenuEntry }) {
  return useNewCount(entry) > 0 && <Dot />;
}

export function TabBar() {
  const { bottom } = useSafeAreaInsets();
  const menu = useMenu();
  return (
    <View
      role="navigation"
      aria-label={t('common.menu')}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      {menu
        .filter(entry => entry.tab)
        .map(entry => {
          const color = entry.active ? palette.accent : palette.muted;
          const behind = entry.phoneOnly
            ? menu.filter(other => !other.tab)
            : [entry];
          return (
            <Touch
              key={entry.label}
              role="link"
              aria-label={entry.label}
              aria-current={entry.active && 'page'}
              onPress={entry.open}
              style={styles.tab}
            >
              <View>
                <Icon name={entry.icon} size={24} color={color} />
                {behind.map(other => (
                  <NewsDot key={other.label} entry={other} />
                ))}
              </View>
              <Text
                kind="small"
                color={color}
                lines={1}
                maxFontSizeMultiplier={1.1}
                style={entry.active && styles.active}
              >
                {entry.label}
              </Text>
            </Touch>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  tab: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
  },
  active: { fontWeight: '700' },
});
