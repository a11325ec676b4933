import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@i18n/translate';
import {
  Avatar,
  Badge,
  Blend,
  BrandMark,
  Column,
  corner,
  Dot,
  Icon,
  palette,
  Row,
  size,
  SkipLink,
  space,
  Text,
  Touch,
  useRailWidth,
  useWide,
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
  const wide = useWide();
  const count = useNewCount(entry);
  const color = active ? palette.onSolid : palette.onNavy;
  return (
    <Touch
      role="link"
      aria-label={count > 0 ? t('common.newCount', { label, count }) : label}
      aria-current={active && 'page'}
      onPress={entry.open}
      style={[
        wide ? styles.link : styles.slimLink,
        tight && styles.tight,
        active && styles.active,
      ]}
    >
      <View>
        <Icon name={entry.icon} size={22} color={color} />
        {!wide && count > 0 && <Dot />}
      </View>
      {wide ? (
        <Text color={color} lines={1} style={styles.label}>
          {label}
        </Text>
      ) : (
        <Text kind="small" color={color} centred maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      )}
      {wide && count > 0 && <Badge tone="blue" label={String(count)} />}
    </Touch>
  );
}

/** The menu at a desk. On a tablet it is slim, with each name under its icon. */
export function Rail() {
  const { user, profile } = useMember();
  const navigate = useNavigate();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const entries = useMenu().filter(entry => !entry.phoneOnly);
  const end = wide ? styles.end : styles.slimEnd;

  const scroller = useRef<ScrollView>(null);
  const farDown = entries.findIndex(entry => entry.active) >= ROOMY;
  useEffect(() => {
    if (farDown) scroller.current?.scrollToEnd();
  }, [farDown]);
  return (
    <Blend
      name="navy"
      role="navigation"
      aria-label={t('common.menu')}
      style={{ width: useRailWidth(), paddingBottom: bottom }}
    >
      <SkipLink />
      <Row gap="md" style={end}>
        <BrandMark size={40} />
        {wide && (
          <Text kind="title" color={palette.onSolid} style={styles.name}>
            {t('common.appName')}
          </Text>
        )}
      </Row>
      <ScrollView
        ref={scroller}
        contentContainerStyle={wide ? styles.links : styles.slimLinks}
      >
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
        style={[styles.link, end]}
      >
        <Avatar name={user.name} />
        {wide && (
          <Column gap="none" grow>
            <Text kind="strong" color={palette.onSolid} lines={1}>
              {user.name}
            </Text>
            <Text kind="small" color={palette.onNavy} lines={1}>
              {profile.name}
            </Text>
          </Column>
        )}
      </Touch>
    </Blend>
  );
}

const styles = StyleSheet.create({
  end: {
    minHeight: size.target,
    marginTop: space.lg,
    marginBottom: space.sm,
    marginHorizontal: space.md,
    paddingHorizontal: space.sm,
  },
  slimEnd: {
    minHeight: size.target,
    margin: space.xs,
    justifyContent: 'center',
  },
  name: { fontSize: 20, fontWeight: '800' },
  links: { paddingHorizontal: space.md, paddingVertical: 4 },
  slimLinks: { flexGrow: 1, padding: 4 },
  link: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: corner.md,
  },
  slimLink: {
    flexGrow: 1,
    minHeight: size.target,
    maxHeight: 68,
    paddingVertical: space.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
  },
  tight: { minHeight: 44 },
  active: { backgroundColor: palette.solid },
  label: { flex: 1, fontWeight: '500' },
});
