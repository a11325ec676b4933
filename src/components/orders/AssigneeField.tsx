import { useState } from 'react';
import { t } from '@i18n/translate';
import { Chip, Field, Row, type Choice, type FieldProps } from '@ui';
import { ChoiceSheet } from '../fields';

const CHIPS = 4;

interface Props extends Omit<FieldProps, 'label'> {
  /** The likeliest first. */
  choices: Choice[];
  value: string | null | undefined;
  onChange(assigneeId: string | null): void;
}

export function AssigneeField({ choices, value, onChange, ...field }: Props) {
  const [browsing, setBrowsing] = useState(false);
  const label = t('orders.fields.assignee');
  return (
    <Field label={label} {...field}>
      <Row wrap>
        {choices
          .filter((choice, index) => index < CHIPS || choice.value === value)
          .map(choice => {
            const selected = choice.value === value;
            return (
              <Chip
                key={choice.value}
                label={choice.label}
                selected={selected}
                onPress={() =>
                  onChange(selected && !field.required ? null : choice.value)
                }
              />
            );
          })}
        {choices.length > CHIPS && (
          <Chip
            icon="search"
            label={t('orders.schedule.someoneElse')}
            onPress={() => setBrowsing(true)}
          />
        )}
      </Row>
      {browsing && (
        <ChoiceSheet
          label={label}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Field>
  );
}
