import { useState } from 'react';
import { t } from '@i18n/translate';
import { ChipsField, Column, TextField } from '@ui';

interface Props {
  /** The usual reasons. None is preselected. */
  reasons: string[];
  placeholder?: string;
  error?: string;
  onChange(reason: string): void;
}

/** A reason: one tap for a usual one, with or without details. */
export function ReasonField({ reasons, placeholder, error, onChange }: Props) {
  const [given, setGiven] = useState<{ usual: string | null; details: string }>(
    { usual: null, details: '' },
  );

  function change(next: typeof given) {
    setGiven(next);
    onChange([next.usual, next.details.trim()].filter(Boolean).join(': '));
  }

  return (
    <Column>
      <ChipsField
        required
        label={t('orders.fields.reason')}
        choices={[
          ...reasons.map(reason => ({ value: reason, label: reason })),
          { value: '', label: t('orders.reasons.other') },
        ]}
        value={given.usual}
        onChange={usual => change({ ...given, usual })}
      />
      <TextField
        label={t('orders.reasons.details')}
        icon="note"
        required={given.usual === ''}
        placeholder={placeholder}
        value={given.details}
        error={
          error &&
          (given.usual || given.details.trim()
            ? error
            : t('common.field.reason'))
        }
        onChange={details => change({ ...given, details })}
      />
    </Column>
  );
}
