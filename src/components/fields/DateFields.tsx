import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import {
  dayOf,
  endOfDay,
  instantAt,
  startOfDay,
  timeOfDay,
  type Day,
} from '@models/core/time';
import { CalendarInput, Column, Field, Row, type FieldProps } from '@ui';

interface DayProps extends FieldProps {
  value: Day | null | undefined;
  onChange(value: Day | null): void;
}

/** A plain date. */
export function DayField({ value, onChange, ...field }: DayProps) {
  return (
    <Field {...field}>
      <CalendarInput
        mode="date"
        label={field.label}
        value={value ?? ''}
        faulty={Boolean(field.error)}
        onChange={day => onChange(day || null)}
      />
    </Field>
  );
}

interface InstantProps extends FieldProps {
  value: number | null | undefined;
  /** What a date with no time means. */
  bareDate?: 'start' | 'end';
  onChange(value: number | null): void;
}

/** A date and time in the company's zone, wherever the device is. */
export function InstantField({
  value = null,
  bareDate = 'start',
  onChange,
  ...field
}: InstantProps) {
  const { timeZone } = useFormat();
  const [typed, setTyped] = useState({
    day: '',
    time: '',
    value: null as number | null,
  });
  const shown = typed.value === value ? typed : written();

  function written() {
    if (value === null) return { day: '', time: '' };
    const day = dayOf(value, timeZone);
    const bare = bareDate === 'end' && value === endOfDay(day, timeZone);
    return { day, time: bare ? '' : timeOfDay(value, timeZone) };
  }

  function change(day: string, time: string) {
    const bare = bareDate === 'end' ? endOfDay : startOfDay;
    const instant = day
      ? time
        ? instantAt(day, time, timeZone)
        : bare(day, timeZone)
      : null;
    setTyped({ day, time, value: instant });
    onChange(instant);
  }

  const faulty = Boolean(field.error);
  return (
    <Field {...field}>
      <Row wrap>
        <Column style={styles.day}>
          <CalendarInput
            mode="date"
            label={field.label}
            value={shown.day}
            faulty={faulty}
            onChange={day => change(day, shown.time)}
          />
        </Column>
        <Column style={styles.time}>
          <CalendarInput
            mode="time"
            label={t('common.timeOf', { label: field.label })}
            value={shown.time}
            faulty={faulty}
            onChange={time => change(shown.day, time)}
          />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 3, flexBasis: 165 },
  time: { flexGrow: 1, flexBasis: 140 },
});
