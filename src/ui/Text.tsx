import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { palette, typeface } from './tokens';

interface Props extends TextProps {
  kind?: keyof typeof kinds;
  color?: string;
  centred?: boolean;
  lines?: number;
}

export function Text({
  kind = 'body',
  color,
  centred,
  lines,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={1.8}
      style={[
        styles.text,
        kinds[kind],
        color !== undefined && { color },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const kinds = StyleSheet.create({
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  display: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  note: { fontSize: 14, lineHeight: 20, color: palette.soft },
  caption: { fontSize: 13, lineHeight: 18, color: palette.soft },
  small: { fontSize: 12, lineHeight: 16, color: palette.soft },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    textTransform: 'uppercase',
    color: palette.muted,
  },
});

const styles = StyleSheet.create({
  // The limit breaks a word that is longer than its line.
  text: { maxWidth: '100%', color: palette.text, fontFamily: typeface },
  centred: { textAlign: 'center' },
});
