import { useState } from 'react';
import { t } from '@i18n/translate';
import { planLimits } from '@models/planning/commands';
import { Field, PickButton, type Choice } from '@ui';
import { AssetsSheet } from '../assets/AssetsSheet';

interface Props {
  choices: readonly Choice[];
  value: string[] | null | undefined;
  error?: string;
  onChange(assetIds: string[]): void;
}

export function AssetsField(props: Props) {
  const { choices, value, error, onChange } = props;
  const [open, setOpen] = useState(false);
  const label = t('assets.title');
  const count = value?.length ?? 0;
  return (
    <Field
      required
      label={label}
      hint={t('planning.form.assetsHint')}
      error={error && (count === 0 ? t('planning.form.noneChosen') : error)}
    >
      <PickButton
        icon="asset"
        label={label}
        text={
          count > 1
            ? t('assets.count', { count })
            : choices.find(choice => choice.value === value?.[0])?.label
        }
        faulty={Boolean(error)}
        onPress={() => setOpen(true)}
        onClear={() => onChange([])}
      />
      {open && (
        <AssetsSheet
          {...props}
          chosen={value ?? []}
          limit={planLimits.assetsAtOnce}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
