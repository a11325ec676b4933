import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScroll } from '../FormScroll';
import { useDesk } from '../layout';
import { corner, elevation, palette, space } from '../tokens';
import { Scrim } from './Scrim';
import type { SheetFrameProps } from './types';

export const SheetHost = ({ children }: { children: ReactNode }) => children;

// A browser's modal brings a focus trap and Escape, which a gesture-driven sheet lacks.
export function SheetFrame({
  label,
  top,
  bottom,
  onRequestClose,
  children,
}: SheetFrameProps) {
  const desk = useDesk();
  return (
    <Scrim
      label={label}
      anchor={desk ? 'centre' : 'foot'}
      onRequestClose={onRequestClose}
    >
      <View style={[styles.sheet, !desk && styles.docked]}>
        <View style={styles.inset}>{top}</View>
        <FormScroll contentContainerStyle={[styles.inset, styles.content]}>
          {children}
        </FormScroll>
        {bottom ? <View style={styles.inset}>{bottom}</View> : null}
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '100%',
    paddingTop: space.md,
    paddingBottom: space.xl,
    gap: space.sm,
    borderRadius: corner.header,
    backgroundColor: palette.card,
    ...elevation.raised,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  inset: { paddingHorizontal: space.xl },
  content: { gap: space.lg, paddingTop: 4, paddingBottom: space.sm },
});
