import { mapValues, pickBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { fieldError } from '@i18n/fieldErrors';
import { usualDefaults } from '@i18n/importWords';
import { t } from '@i18n/translate';
import type { ImportKind } from '@models/exchange/calls';
import { importFields, placeNameRule } from '@models/exchange/importFields';
import { namesDownTo, pathText } from '@models/exchange/placeIndex';
import type { Holdings } from '@models/exchange/planImport';
import type { Reading } from '@models/exchange/readRows';
import { tidy } from '@models/exchange/table';
import {
  useDepartmentChoices,
  useLocationChoices,
} from '../core/useSiteChoices';

const DEFAULTED = {
  assets: ['department', 'location'],
  stock: ['unit'],
} as const;

/** What new records get where the file is blank. Someone who cannot add places picks among those that exist. */
export function useImportDefaults(
  kind: ImportKind,
  { mayAddPlaces, locations }: Holdings,
) {
  const initial = {
    ...usualDefaults(),
    ...(!mayAddPlaces && { department: '', location: '' }),
  };
  const [typed, setTyped] = useState(initial);
  const places = {
    department: useDepartmentChoices().map(({ label }) => ({
      label,
      value: label,
    })),
    location: useLocationChoices().map(choice => ({
      ...choice,
      value: pathText(namesDownTo(locations, choice.value)),
    })),
  };

  function fieldFor(field: keyof typeof initial) {
    const choices = mayAddPlaces || field === 'unit' ? null : places[field];
    const rule =
      importFields[kind].find(({ name }) => name === field)?.rule ??
      placeNameRule;
    return {
      label: t(`exchange.import.defaults.labels.${field}`),
      value: typed[field],
      choices,
      error: choices
        ? undefined
        : rule.safeParse(typed[field], { error: fieldError }).error?.issues[0]
            ?.message,
      onChange: (text: string) => setTyped({ ...typed, [field]: text }),
    };
  }

  return {
    defaults: useMemo(() => pickBy(mapValues(typed, tidy), Boolean), [typed]),
    fieldsFor: ({ rows }: Reading) =>
      DEFAULTED[kind]
        .filter(
          field =>
            typed[field] !== initial[field] ||
            rows.some(({ values }) => !values[field]),
        )
        .map(fieldFor),
  };
}
