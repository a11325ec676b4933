import { useState } from 'react';
import { t } from '@i18n/translate';
import { Chip, Field, Row, type ChoosingProps, type FieldProps } from '@ui';
import { ChoiceSheet } from '../fields';

const MOST_CHIPS = 6;

/** The first few choices as chips, and the rest a search away. */
export function LikelyChips<Value extends string>(
  props: FieldProps & ChoosingProps<Value>,
) {
  const { label, choices, value, onChange } = props;
  const [browsing, setBrowsing] = useState(false);
  return (
    <Field {...props}>
      <Row wrap role="radiogroup" aria-label={label}>
        {choices
          .filter((one, index) => index < MOST_CHIPS || one.value === value)
          .map(choice => (
            <Chip
              key={choice.value}
              label={choice.label}
              selected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          ))}
        {choices.length > MOST_CHIPS && (
          <Chip
            icon="search"
            label={t('assets.another')}
            onPress={() => setBrowsing(true)}
          />
        )}
      </Row>
      {browsing && (
        <ChoiceSheet {...props} onClose={() => setBrowsing(false)} />
      )}
    </Field>
  );
}
