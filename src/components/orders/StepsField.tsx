import { useState } from 'react';
import { t } from '@i18n/translate';
import { TextField } from '@ui';

interface Props {
  value: readonly string[] | null | undefined;
  error?: string;
  onChange(steps: string[]): void;
}

/** Pasted lists bring their bullets and numbers with them. */
const stepsIn = (text: string) =>
  text
    .split('\n')
    .map(line => line.replace(/^\s*(?:[-*•]|\d+[.)])\s+/, '').trim())
    .filter(Boolean);

/** A checklist, typed or pasted one step to a line. */
export function StepsField({ value, error, onChange }: Props) {
  const [typed, setTyped] = useState('');
  const written = value?.join('\n') ?? '';
  return (
    <TextField
      multiline
      icon="checklist"
      label={t('orders.fields.steps')}
      placeholder={t('orders.stepsPlaceholder')}
      error={error}
      value={stepsIn(typed).join('\n') === written ? typed : written}
      onChange={text => {
        setTyped(text);
        onChange(stepsIn(text));
      }}
    />
  );
}
