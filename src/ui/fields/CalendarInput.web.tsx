import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { useFormEnter } from '../foot';
import { palette, size, space, typeface } from '../tokens';
import type { CalendarInputProps } from './calendarTypes';
import { controlLook } from './Field';

export function CalendarInput({
  mode,
  label,
  value,
  faulty,
  onChange,
}: CalendarInputProps) {
  // While a year is being typed the value passes through dates that the form will not keep.
  const [typing, setTyping] = useState<string | null>(null);
  const submit = useFormEnter();
  return (
    <View
      style={[
        controlLook.box,
        typing !== null && controlLook.focused,
        faulty && controlLook.faulty,
      ]}
    >
      <input
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '2199-12-31' : undefined}
        value={typing ?? value}
        onFocus={() => setTyping(value)}
        onBlur={() => setTyping(null)}
        onChange={({ target }) => {
          setTyping(target.value);
          onChange(target.value);
        }}
        onKeyDown={event => {
          if (event.key !== 'Enter' || !submit) return;
          event.preventDefault();
          void submit();
        }}
        style={look}
      />
    </View>
  );
}

const look: CSSProperties = {
  flex: 1,
  width: 0,
  height: size.target,
  padding: `0 ${space.md}px 0 0`,
  border: 0,
  outline: 0,
  background: 'none',
  color: palette.text,
  fontFamily: typeface,
  fontSize: 16,
};
