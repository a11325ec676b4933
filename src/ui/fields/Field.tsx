import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Reveal } from '../FormScroll';
import { Text } from '../Text';
import { corner, palette, size, space, tones, typeface } from '../tokens';

export interface FieldProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
  /** The label is read out but not shown. */
  unlabelled?: boolean;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  required,
  hint,
  error,
  unlabelled,
  children,
}: FieldProps & { children: ReactNode }) {
  const frame = useRef<View>(null);
  const reveal = useContext(Reveal);
  const faulty = Boolean(error);
  useEffect(() => {
    if (faulty && frame.current) reveal(frame.current);
  }, [faulty, reveal]);

  return (
    <View ref={frame} style={controlLook.field}>
      {!unlabelled && (
        <Text kind="strong">
          {label}
          {required && (
            <Text aria-hidden kind="strong" color={palette.danger}>
              {' *'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          kind="caption"
          color={error ? palette.danger : undefined}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

export const controlLook = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: corner.lg,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.well,
  },
  focused: { borderColor: tones.blue.stripe, backgroundColor: palette.card },
  faulty: { borderColor: tones.red.stripe },
  // The box shows the focus, so the input needs no ring of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingRight: space.md,
    paddingLeft: 0,
    fontSize: 16,
    fontFamily: typeface,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
