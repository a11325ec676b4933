import moment from 'moment';
import { useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { CalendarInputProps } from './calendarTypes';
import { PickButton } from './PickButton';

const patterns = {
  date: { stored: 'YYYY-MM-DD', shown: 'D MMM YYYY', icon: 'scheduled' },
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: undefined },
} as const;

export function CalendarInput({
  mode,
  label,
  value,
  faulty,
  onChange,
}: CalendarInputProps) {
  const [open, setOpen] = useState(false);
  const { stored, shown, icon } = patterns[mode];
  const chosen = value ? moment(value, stored) : undefined;
  return (
    <>
      <PickButton
        label={label}
        icon={icon}
        text={chosen?.format(shown)}
        faulty={faulty}
        onPress={() => setOpen(true)}
        onClear={() => onChange('')}
      />
      <DateTimePickerModal
        isVisible={open}
        mode={mode}
        date={chosen?.toDate()}
        onCancel={() => setOpen(false)}
        onConfirm={picked => {
          setOpen(false);
          onChange(moment(picked).format(stored));
        }}
      />
    </>
  );
}
