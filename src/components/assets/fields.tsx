import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import { downtimeKinds, type Downtime } from '@models/assets/records';
import { MINUTE, type Day } from '@models/core/time';
import {
  Button,
  CalendarInput,
  Chips,
  ChipsField,
  Column,
  Field,
  Row,
  space,
  Text,
  TextField,
  type ChoosingProps,
  type TextFieldProps,
} from '@ui';
import { DayField, InstantField } from '../fields';
import { downtimeLooks } from './DowntimeCard';

/** A moment that is now, unless the user says otherwise. */
export function EarlierField({
  invitation,
  ...field
}: ComponentProps<typeof InstantField> & { invitation: string }) {
  const [open, setOpen] = useState(typeof field.value === 'number');
  if (open || field.error) return <InstantField {...field} />;
  return (
    <Button
      kind="plain"
      icon="history"
      label={invitation}
      style={styles.invitation}
      onPress={() => {
        setOpen(true);
        field.onChange(Math.floor(Date.now() / MINUTE) * MINUTE);
      }}
    />
  );
}

/** Free text, with the usual answers one tap away until something else is typed. */
export function SuggestedField({
  usual,
  usualLabel,
  ...field
}: TextFieldProps & { usual: string[]; usualLabel: string }) {
  const { value, onChange } = field;
  return (
    <Column gap="sm">
      <TextField {...field} />
      {usual.length > 0 && (!value || usual.includes(value)) && (
        <Chips
          label={usualLabel}
          choices={usual.map(text => ({ value: text, label: text }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}

export const DowntimeKindField = (
  props: Pick<ChoosingProps<Downtime['kind']>, 'value' | 'onChange'>,
) => (
  <ChipsField
    {...props}
    label={t('assets.downtime.fields.kind')}
    choices={downtimeKinds.map(value => ({
      value,
      label: t(`assets.downtime.kinds.${value}`),
      icon: downtimeLooks[value].icon,
    }))}
  />
);

interface DayAndTimeProps {
  day: Day | null;
  time: string;
  error: string | undefined;
  setDay(day: Day | null): void;
  setTime(time: string): void;
}

/** The day that a look-up asks about, and a time if it matters. */
export function DayAndTime(props: DayAndTimeProps) {
  return (
    <Column gap="xs">
      <Row wrap align="flex-start">
        <Column style={styles.day}>
          <DayField
            label={t('common.date')}
            value={props.day}
            error={props.error}
            onChange={props.setDay}
          />
        </Column>
        <Column style={styles.time}>
          <Field label={t('assets.lookUp.time')}>
            <CalendarInput
              mode="time"
              label={t('assets.lookUp.time')}
              value={props.time}
              onChange={props.setTime}
            />
          </Field>
        </Column>
      </Row>
      <Text kind="caption">{t('assets.lookUp.timeHint')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  invitation: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    marginVertical: -space.sm,
  },
  day: { flexGrow: 3, flexBasis: 165 },
  time: { flexGrow: 1, flexBasis: 140 },
});
