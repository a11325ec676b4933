import { mapValues } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { findingWords } from '@i18n/importWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { naturalKey, sortedBy } from '@models/assets/listing';
import type { ImportKind } from '@models/exchange/calls';
import type { Columns } from '@models/exchange/columns';
import {
  importFields,
  keyFields,
  type FieldName,
} from '@models/exchange/importFields';
import { planImport } from '@models/exchange/planImport';
import type { Conventions } from '@models/exchange/readCell';
import { readRows } from '@models/exchange/readRows';
import { useOnline } from '../core/useWorkspace';
import {
  columnChoices,
  dayOrderChoices,
  decimalMarkChoices,
  LONGEST_SAMPLE,
  rowWords,
  updateHint,
} from './reviewWords';
import { useHoldings } from './useHoldings';
import type { ImportJob, PickedSpreadsheet } from './useImport';
import { useImportDefaults } from './useImportDefaults';

const ROWS_SHOWN = 4;
const NOT_IN_FILE = -1;
const UNANSWERED: Conventions & { columns: Columns } = {
  dayOrder: null,
  decimalMark: null,
  columns: {},
};

/** What a file would do, worked out again at every change of the user's choices. */
export function useImportReview(kind: ImportKind, file: PickedSpreadsheet) {
  const format = useFormat();
  const online = useOnline();
  const { holdings, load } = useHoldings(kind);
  const [answers, setAnswers] = useState({
    ...UNANSWERED,
    name: file.likeliest.name,
  });
  const { defaults, fieldsFor } = useImportDefaults(kind, holdings);
  const [update, setUpdate] = useState(false);

  const { moneyDigits } = format;
  const sheet = useMemo(() => {
    const read =
      file.sheets.find(({ name }) => name === answers.name) ?? file.likeliest;
    return {
      ...read,
      ...answers,
      columns: { ...read.columns, ...answers.columns },
      onlyForNew: read.onlyForNew.filter(field => !(field in answers.columns)),
    };
  }, [answers, file]);
  const reading = useMemo(
    () => readRows(sheet.rows, { ...sheet, kind, moneyDigits }),
    [kind, moneyDigits, sheet],
  );
  const plan = useMemo(
    () => planImport(reading, { kind, defaults }, holdings),
    [defaults, holdings, kind, reading],
  );
  const keyed = sheet.columns[keyFields[kind]] !== undefined;
  const findings = useMemo(
    () => ({
      problems: keyed ? plan.problems.map(one => findingWords(one, sheet)) : [],
      remarks: plan.remarks.map(one => findingWords(one, sheet)),
    }),
    [keyed, plan, sheet],
  );

  const rows = update ? [...plan.fresh, ...plan.differing] : plan.fresh;
  const job: ImportJob = {
    batch: { kind, rows, defaults, update },
    problems: findings.problems,
  };
  const inFile = columnChoices(sheet);
  const { dayOrder, decimalMark } = reading.questions;
  const unanswered = Boolean(
    (file.spellings.length > 0 && !file.encoding) ||
    (dayOrder && !sheet.dayOrder) ||
    (decimalMark && !sheet.decimalMark),
  );
  const blanks = fieldsFor(reading);
  const match = (field: FieldName, column: number) =>
    setAnswers({
      ...answers,
      columns: {
        ...answers.columns,
        [field]: column === NOT_IN_FILE ? undefined : column,
      },
    });

  return {
    ...findings,
    load,
    job,
    online,
    unanswered,
    blanks,
    ready:
      online &&
      !unanswered &&
      rows.length > 0 &&
      !blanks.some(({ error }) => error),
    missingKey: keyed ? null : keyFields[kind],
    fresh: plan.fresh.length,
    known: plan.differing.length + plan.same,
    differing: plan.differing.length,
    update: {
      hint: updateHint(kind, plan.changing),
      value: update,
      onChange: setUpdate,
    },
    recounts: update && 'onHand' in plan.changing,
    newPlaces: mapValues(plan.newPlaces, names =>
      sortedBy([...names.values()], naturalKey),
    ),
    firstRows: plan.fresh
      .slice(0, ROWS_SHOWN)
      .map(row => rowWords(row, defaults, format)),
    sheets: {
      choices: file.sheets.map(({ name }) => ({ value: name, label: name })),
      value: sheet.name,
      onChange: (name: string) => setAnswers({ ...UNANSWERED, name }),
    },
    spelling: file.spellings.length > 0 && {
      label: t('exchange.import.questions.spelling'),
      choices: file.spellings.map(({ encoding, sample }) => ({
        value: encoding,
        label: sample.slice(0, LONGEST_SAMPLE),
        hint: t(`exchange.import.encodings.${encoding}`),
      })),
      value: file.encoding,
      onChange: file.readAs,
    },
    dayOrder: dayOrder !== undefined && {
      label: t('exchange.import.questions.dayOrder', { text: dayOrder }),
      choices: dayOrderChoices(dayOrder),
      value: sheet.dayOrder,
      onChange: (order: Conventions['dayOrder']) =>
        setAnswers({ ...answers, dayOrder: order }),
    },
    decimalMark: decimalMark !== undefined && {
      label: t('exchange.import.questions.decimalMark', { text: decimalMark }),
      choices: decimalMarkChoices(decimalMark),
      value: sheet.decimalMark,
      onChange: (mark: Conventions['decimalMark']) =>
        setAnswers({ ...answers, decimalMark: mark }),
    },
    fields: importFields[kind].map(({ name }) => ({
      label: t(`exchange.fields.${name}`),
      hint: sheet.onlyForNew.includes(name)
        ? t('exchange.import.columns.onlyForNew')
        : undefined,
      required: name === keyFields[kind] || name === 'name',
      choices: [
        { value: NOT_IN_FILE, label: t('exchange.import.columns.none') },
        ...inFile,
      ],
      value: sheet.columns[name],
      onChange: (column: number) => match(name, column),
    })),
    unused: inFile
      .filter(({ value }) => !Object.values(sheet.columns).includes(value))
      .map(({ label }) => label),
  };
}

export type ImportReview = ReturnType<typeof useImportReview>;
