import { memoize, keyBy } from 'es-toolkit';
import { findingPlace, findingWords, usualDefaults } from '@i18n/importWords';
import { memberOf } from '@models/access/membership';
import { accepted } from '@models/changes/refusal';
import { importBatch } from '@models/exchange/importBatch';
import { planImport } from '@models/exchange/planImport';
import { readRows } from '@models/exchange/readRows';
import { newId } from '@services/device/ids';
import { readSpreadsheet } from '@services/exchange/readSpreadsheet';

const NOTHING = {
  records: [],
  departments: {},
  locations: {},
  mayAddPlaces: true,
};

export function openContent(kind, content, encoding?) {
  const bytes = new Uint8Array(Buffer.from(content));
  return readSpreadsheet(
    kind,
    {
      name: 'file',
      size: bytes.length,
      read: async () => bytes,
    },
    encoding,
  );
}

/** What the review shows for a file, and the batch that it would send. */
export async function reviewOf(
  kind,
  content,
  { holdings = NOTHING, update = false, encoding, ...choices } = {},
) {
  const opened = await openContent(kind, content, encoding);
  if (!opened.ok) throw new Error(opened.refusal.code);
  const sheet = opened.value.likeliest;
  const defaults = usualDefaults();
  const reading = readRows(sheet.rows, {
    ...sheet,
    kind,
    moneyDigits: 2,
    dayOrder: null,
    decimalMark: null,
    ...choices,
  });
  const plan = planImport(reading, { kind, defaults }, holdings);
  const worded = findings =>
    findings
      .map(finding => findingWords(finding, sheet))
      .map(words => `${findingPlace(words)}: ${words.cause}`);
  return {
    ...plan,
    questions: reading.questions,
    values: plan.fresh.map(row => row.values),
    problems: worded(plan.problems),
    remarks: worded(plan.remarks),
    batch: { kind, defaults, update, rows: [...plan.fresh, ...plan.differing] },
  };
}

export const holdingsOf = (plant, kind) => ({
  records: plant.all(kind === 'assets' ? 'assets' : 'stockItems'),
  departments: keyBy(plant.all('departments'), ({ id }) => id),
  locations: keyBy(plant.all('locations'), ({ id }) => id),
  mayAddPlaces: true,
});

export const memberIn = async (plant, person) =>
  memberOf(
    await plant.read('users', person.id),
    await plant.read('profiles', person.claims.profileId),
    await plant.read('companies', plant.companyId),
  );

/** The import call, decided on a plant in memory. */
export const importerFor =
  (plant, person = plant.admin) =>
  async batch =>
    accepted(
      await plant.decide(
        importBatch(batch, {
          ...(await memberIn(plant, person)),
          now: plant.now(),
          idFor: memoize(() => newId()),
          reason: 'Imported from a file',
        }),
      ),
    );
