import { useState } from 'react';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { readTypedNumber } from '@models/core/numbers';
import { TextField, type TextFieldProps } from '@ui';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** How many decimals may be typed. */
  decimals?: number;
  /** The value is a whole count of the smallest unit, such as cents or thousandths. */
  scaled?: boolean;
  /** Gives null when blank and NaN when unreadable, which a schema then refuses. */
  onChange(value: number | null): void;
}

/** Cents are written in full. So is a fourth decimal, since "1.125" alone could mean thousands. */
function plainly(value: number, decimals: number) {
  const given = String(value).split('.')[1]?.length ?? 0;
  if (given === 3) return value.toFixed(4);
  return given > 0 && decimals === 2 ? value.toFixed(2) : String(value);
}

/** A number as people type it, with a comma or a point. */
export function NumberField({
  value = null,
  decimals = 0,
  scaled,
  error,
  onChange,
  ...field
}: Props) {
  const scale = 10 ** decimals;
  const [typed, setTyped] = useState<{
    text: string;
    value: number | null;
  } | null>(null);
  const written =
    value === null || Number.isNaN(value)
      ? ''
      : plainly(scaled ? value / scale : value, decimals);
  const text = typed && Object.is(typed.value, value) ? typed.text : written;
  const reading = readTypedNumber(text, decimals);
  const cause =
    Number.isNaN(value) && 'problem' in reading
      ? t(`common.field.${reading.problem}`, { text, count: decimals })
      : undefined;

  function change(next: string) {
    const read = readTypedNumber(next, decimals);
    const number = 'value' in read ? read.value / (scaled ? 1 : scale) : NaN;
    const result = next.trim() === '' ? null : number;
    setTyped({ text: next, value: result });
    onChange(result);
  }

  return (
    <TextField
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      {...field}
      value={text}
      error={error && (cause ?? error)}
      onChange={change}
    />
  );
}

/** An amount in the company's currency, as minor units. */
export function MoneyField(props: Omit<Props, 'decimals' | 'scaled'>) {
  const { currency, moneyDigits } = useFormat();
  return (
    <NumberField
      icon="money"
      unit={currency}
      decimals={moneyDigits}
      scaled
      {...props}
    />
  );
}
