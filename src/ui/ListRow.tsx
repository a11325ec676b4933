import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconPlate } from './Badge';
import { Captioned } from './Captioned';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { palette, size, space, type Tone } from './tokens';
import { Touch } from './Touch';

interface Props {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  tone?: Tone;
  /** In place of the icon. */
  lead?: ReactNode;
  /** A badge or figure, inside the tappable area. */
  aside?: ReactNode;
  /** Buttons of its own, outside the tappable area. */
  tools?: ReactNode;
  onPress?: (() => unknown) | false;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  lead,
  aside,
  tools,
  onPress,
}: Props) {
  const content = (
    <>
      {lead ?? (icon && <IconPlate icon={icon} tone={tone} />)}
      <Captioned title={title} detail={detail} />
      {aside}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touch onPress={onPress} style={styles.row}>
          {content}
          {!tools && <Icon name="next" color={palette.muted} />}
        </Touch>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {tools}
    </Row>
  );
}

interface CheckProps {
  label: string;
  hint?: string;
  lines?: number;
  value: boolean | undefined;
  disabled?: boolean;
  onChange(value: boolean): unknown;
}

export function CheckRow({
  label,
  hint,
  lines,
  value = false,
  disabled,
  onChange,
}: CheckProps) {
  return (
    <Touch
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.check}
    >
      <View style={disabled && styles.locked}>
        <Icon
          name={value ? 'ticked' : 'unticked'}
          size={26}
          color={value ? palette.accent : palette.muted}
        />
      </View>
      <Column gap="none" grow>
        <Text lines={lines}>{label}</Text>
        {hint ? (
          <Text kind="caption" lines={lines}>
            {hint}
          </Text>
        ) : null}
      </Column>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 56,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  check: {
    minHeight: size.target,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  locked: { opacity: 0.5 },
});
