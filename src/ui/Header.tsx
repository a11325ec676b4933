import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { t } from '@i18n/translate';
import { Blend } from './Blend';
import { Button, IconButton, type Action } from './Button';
import { useFrame, useTopClearance } from './frame';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Column, Row, useDesk, useWide } from './layout';
import { Text } from './Text';
import { corner, palette, size, space } from './tokens';
import { Touch } from './Touch';

export type Tool = Action & { icon: Glyph; marked?: boolean };

interface Props {
  title: string;
  /** In place of the title. */
  heading?: ReactNode;
  tools: Tool[];
  column: ViewStyle;
  children?: ReactNode;
}

/** At a desk, a screen from the main menu has a plain header; all others are on a gradient. */
export function usePlainHeader() {
  const { topLevel } = useFrame();
  return useDesk() && topLevel;
}

export const useHeaderBlend = () =>
  useFrame().place === 'tab' ? 'navy' : 'blue';

export function Header({ title, heading, tools, column, children }: Props) {
  const { place, back } = useFrame();
  const plain = usePlainHeader();
  const wide = useWide();
  const blend = useHeaderBlend();
  const clearance = useTopClearance();
  const large = plain || place === 'tab';
  const words = (
    <Column grow>
      {heading ?? (
        <Text
          role="heading"
          kind={large ? 'display' : 'title'}
          color={plain ? palette.text : palette.onSolid}
          centred={!large}
          lines={2}
        >
          {title}
        </Text>
      )}
    </Column>
  );

  if (plain) {
    return (
      <Column style={[column, { paddingTop: clearance + space.xxl }]}>
        <Row style={styles.plainRow}>
          {words}
          {tools.map((tool, index) => {
            const last = index === tools.length - 1;
            const kind = tool.kind ?? (last ? 'main' : 'soft');
            const spelt = place === 'pane' ? wide && last : wide || last;
            return spelt ? (
              <Button key={tool.label} {...tool} kind={kind} />
            ) : (
              <IconButton
                key={tool.label}
                look={kind === 'main' ? 'solid' : 'card'}
                {...tool}
              />
            );
          })}
        </Row>
        {children}
      </Column>
    );
  }

  const titled = place !== 'beside' || !children;
  return (
    <Blend name={blend} style={[styles.band, { paddingTop: clearance }]}>
      <Column
        style={[column, { paddingVertical: titled ? space.lg : space.xxl }]}
      >
        {titled && (
          <Row style={styles.row}>
            {place !== 'tab' &&
              (back ? (
                <IconButton
                  look="glass"
                  icon="back"
                  label={t('common.back')}
                  onPress={back}
                />
              ) : (
                <View style={styles.slot} />
              ))}
            {words}
            {tools.map(tool => (
              <IconButton key={tool.label} look="glass" {...tool} />
            ))}
            {place !== 'tab' && tools.length === 0 && (
              <View style={styles.slot} />
            )}
          </Row>
        )}
        {children}
      </Column>
    </Blend>
  );
}

/** Says in the header what a screen is about. With `onPress` it opens a choice. */
export function ContextChip({
  icon,
  label,
  onPress,
}: {
  icon?: Glyph;
  label: string;
  onPress?(): unknown;
}) {
  const plain = usePlainHeader();
  const color = plain ? palette.text : palette.onSolid;
  const look = [styles.context, plain && styles.plainContext];
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text kind="strong" color={color} lines={1} style={styles.shrinks}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touch onPress={onPress} hitSlop={2} style={[look, styles.choosing]}>
      {content}
      <Icon name="expand" size={18} color={color} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  band: {
    borderBottomLeftRadius: corner.header,
    borderBottomRightRadius: corner.header,
  },
  row: { minHeight: size.target },
  plainRow: { minHeight: size.field },
  slot: { width: size.target },
  context: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: corner.sm,
    backgroundColor: palette.shade,
  },
  plainContext: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  choosing: { minHeight: size.target - 4 },
  shrinks: { flexShrink: 1 },
});
