export interface CalendarInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, in no time zone; empty for none. */
  value: string;
  faulty?: boolean;
  onChange(value: string): void;
}
