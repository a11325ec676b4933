import { union, without } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import { searchableText, searchFor } from '@models/core/words';
import {
  CheckRow,
  Column,
  Sheet,
  Text,
  TextField,
  useDesk,
  type Choice,
} from '@ui';

const MOST_SHOWN = 50;

interface Props {
  choices: readonly Choice[];
  chosen: string[];
  limit: number;
  onChange(assetIds: string[]): void;
  onClose(): void;
}

/** Assets ticked one by one, or as everything that a search finds. */
export function AssetsSheet({
  choices,
  chosen,
  limit,
  onChange,
  onClose,
}: Props) {
  const desk = useDesk();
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

  return (
    <Sheet
      title={t('assets.title')}
      subtitle={t('assets.choosing.chosen', { count: chosen.length, limit })}
      onClose={onClose}
      controls={
        <TextField
          unlabelled
          icon="search"
          label={t('common.search')}
          placeholder={t('assets.choosing.search')}
          autoFocus={desk}
          autoCorrect={false}
          value={typed}
          onChange={setTyped}
        />
      }
      actions={[
        withFound.length > chosen.length + 1 &&
          withFound.length <= limit && {
            label: t('assets.choosing.all', { count: found.length }),
            onPress: () => onChange(withFound),
          },
        { label: t('common.done'), onPress: onClose },
      ]}
    >
      <Column gap="none">
        {found.slice(0, MOST_SHOWN).map(({ value: id, label, hint }) => (
          <CheckRow
            lines={2}
            key={id}
            label={label}
            hint={hint}
            value={chosen.includes(id)}
            disabled={chosen.length >= limit && !chosen.includes(id)}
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
                  : 'assets.choosing.none',
              )}
        </Text>
      )}
    </Sheet>
  );
}
