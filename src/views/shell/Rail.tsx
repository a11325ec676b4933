import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@i18n/translate';
import {
  Avatar,
  Badge,
  Blend,
  BrandMark,
  Column,
  corner,
  Icon,
  palette,
  Row,
  size,
  space,
  Text,
  Touch,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useMember } from '@viewmodels/core/useWorkspace';
import {
  useMenu,
  useNewCount,
  type MenuEntry,
} from '@viewmodels/shell/useMenu';

/** More entries than this close ranks, so that an admin's menu fits a laptop. */
const ROOMY = 12;

function RailLink({ entry, tight }: { entry: MenuEntry; tight: boolean }) {
  const { label, active } = entry;
  const count = useNewCount(entry);
  const color = active ? palette.onSolid : palette.onNavy;
  return (
    <Touch
      role="link"
      aria-label={count > 0 ? t('common.newCount', { label, count }) : label}
      aria-current={active && 'page'}
      onPress={entry.open}
      style={[styles.link, tight && styles.tight, active && styles.active]}
    >
      <Icon name={entry.icon} size={22} color={color} />
      <Text color={color} lines={1} style={styles.label}>
        {label}
      </Text>
      {count > 0 && <Badge tone="blue" label={String(count)} />}
    </Touch>
  );
}

export function Rail() {
  const { user, profile } = useMember();
  const navigate = useNavigate();
  const { top, bottom } = useSafeAreaInsets();
  const entries = useMenu().filter(entry => !entry.phoneOnly);
  return (
    <Blend
      name="navy"
      role="navigation"
      aria-label={t('common.menu')}
      style={[
        styles.rail,
        { paddingTop: top + space.xxl, paddingBottom: bottom + space.lg },
      ]}
    >
      <Row gap="md" style={styles.brand}>
        <BrandMark size={40} />
        <Text kind="title" color={palette.onSolid} style={styles.name}>
          {t('common.appName')}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {entries.map(entry => (
          <RailLink
            key={entry.label}
            entry={entry}
            tight={entries.length > ROOMY}
          />
        ))}
      </ScrollView>
      <Touch
        role="link"
        aria-label={t('home.account')}
        onPress={() => navigate.to('Account')}
        style={[styles.link, styles.brand]}
      >
        <Avatar name={user.name} />
        <Column gap="none" grow>
          <Text kind="strong" color={palette.onSolid} lines={1}>
            {user.name}
          </Text>
          <Text kind="small" color={palette.onNavy} lines={1}>
            {profile.name}
          </Text>
        </Column>
      </Touch>
    </Blend>
  );
}

const styles = StyleSheet.create({
  rail: { width: size.rail, gap: space.lg },
  brand: { paddingHorizontal: space.xl },
  name: { fontSize: 20, fontWeight: '800' },
  links: { paddingHorizontal: space.md, paddingVertical: space.hair },
  link: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: corner.md,
  },
  tight: { minHeight: 44 },
  active: { backgroundColor: palette.solid },
  label: { flex: 1, fontWeight: '500' },
});
