import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@i18n/translate';
import { IconPlate } from './Badge';
import { Button, offered, type Action, type Offered } from './Button';
import { Card } from './Card';
import type { Glyph } from './glyphs';
import { Column } from './layout';
import { Text } from './Text';
import { corner, palette, space, type Tone } from './tokens';

export interface EmptyProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  body: string;
  actions?: Offered<Action>;
}

export function Empty({ icon, tone, title, body, actions }: EmptyProps) {
  return (
    <Column align="center" justify="center" style={styles.empty}>
      <IconPlate icon={icon} tone={tone} size={96} round />
      <Text kind="title" centred>
        {title}
      </Text>
      <Text color={palette.soft} centred style={styles.body}>
        {body}
      </Text>
      {offered(actions).map((action, index) => (
        <Button
          key={action.label}
          kind={index === 0 ? 'main' : 'soft'}
          {...action}
          style={styles.action}
        />
      ))}
    </Column>
  );
}

const stateIcons = {
  noMatch: 'search',
  failed: 'warning',
  offline: 'offline',
  missing: 'help',
  denied: 'locked',
  crashed: 'warning',
} as const;

/** The dead ends that read the same on every screen. */
export function DeadEnd({
  kind,
  action,
}: {
  kind: keyof typeof stateIcons;
  action?: Action | false;
}) {
  return (
    <Empty
      icon={stateIcons[kind]}
      title={t(`common.states.${kind}.title`)}
      body={t(`common.states.${kind}.body`)}
      actions={[action]}
    />
  );
}

export function Skeleton({ cards = 3 }: { cards?: number }) {
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bone, styles.short]} />
          <View style={[styles.bone, styles.long]} />
          <View style={[styles.bone, styles.block]} />
        </Card>
      ))}
    </Column>
  );
}

export interface Load {
  status: 'ready' | 'loading' | 'offline' | 'failed' | 'missing';
  retry(): unknown;
}

/** Shows its children once there is something to show, and until then says why not. */
export function Loaded({
  load,
  children,
}: {
  load: Load;
  children?: ReactNode;
}) {
  if (load.status === 'ready') return children;
  if (load.status === 'loading') return <Skeleton />;
  return (
    <DeadEnd
      kind={load.status}
      action={
        load.status === 'failed' && {
          label: t('common.retry'),
          icon: 'retry',
          onPress: load.retry,
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, padding: space.xxl },
  body: { maxWidth: 340 },
  action: { minWidth: 240, maxWidth: '100%' },
  bone: { height: 16, borderRadius: corner.sm, backgroundColor: palette.tag },
  short: { width: '30%' },
  long: { width: '75%' },
  block: { height: 48 },
});
