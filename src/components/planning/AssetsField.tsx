import { union, without } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import { searchableText, searchFor } from '@models/core/words';
import { planLimits } from '@models/planning/commands';
import {
  CheckRow,
  Column,
  Field,
  PickButton,
  Sheet,
  Text,
  TextField,
  useDesk,
  type Choice,
} from '@ui';

const MOST_SHOWN = 50;

interface Props {
  choices: readonly Choice[];
  value: string[] | null | undefined;
  error?: string;
  onChange(assetIds: string[]): void;
}

function AssetsSheet({
  choices,
  value,
  onChange,
  onClose,
}: Props & { onClose(): void }) {
  const desk = useDesk();
  const chosen = value ?? [];
  const [typed, setTyped] = useState('');
  const texts = useMemo(
    () => choices.map(({ label, hint }) => searchableText(label, hint ?? '')),
    [choices],
  );
  const wanted = searchFor(typed);
  const found = choices.filter((_, index) => wanted(texts[index] ?? ''));
  const withFound = union(
    chosen,
    found.map(choice => choice.value),
  );
  const limit = planLimits.assetsAtOnce;

  return (
    <Sheet
      title={t('planning.fields.assets')}
      subtitle={t('planning.form.chosenOf', { count: chosen.length, limit })}
      onClose={onClose}
      controls={
        <TextField
          unlabelled
          icon="search"
          label={t('common.search')}
          placeholder={t('planning.form.searchAssets')}
          autoFocus={desk}
          autoCorrect={false}
          value={typed}
          onChange={setTyped}
        />
      }
      actions={[
        withFound.length > chosen.length + 1 &&
          withFound.length <= limit && {
            label: t('planning.form.chooseAll', { count: found.length }),
            onPress: () => onChange(withFound),
          },
        { label: t('common.done'), onPress: onClose },
      ]}
    >
      <Column gap="none">
        {found.slice(0, MOST_SHOWN).map(({ value: id, label, hint }) => (
          <CheckRow
            key={id}
            label={label}
            hint={hint}
            value={chosen.includes(id)}
            onChange={on =>
              onChange(on ? [...chosen, id] : without(chosen, id))
            }
          />
        ))}
      </Column>
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text kind="note">
          {found.length > 0
            ? t('common.moreChoices', { count: found.length - MOST_SHOWN })
            : t(
                choices.length > 0
                  ? 'common.states.noMatch.title'
                  : 'planning.form.noAssets',
              )}
        </Text>
      )}
    </Sheet>
  );
}

/** One asset or many, picked one by one or as everything that a search finds. */
export function AssetsField(props: Props) {
  const { choices, value, error, onChange } = props;
  const [open, setOpen] = useState(false);
  const label = t('planning.fields.assets');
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
            ? t('planning.form.chosen', { count })
            : choices.find(choice => choice.value === value?.[0])?.label
        }
        faulty={Boolean(error)}
        onPress={() => setOpen(true)}
        onClear={() => onChange([])}
      />
      {open && <AssetsSheet {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}
