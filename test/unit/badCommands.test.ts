import { flattenObject, uniqBy } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { commands } from '@models/changes/catalogue';
import { subjectOf, versionOf } from '@models/changes/decide';
import { refuse } from '@models/changes/refusal';
import { refKey } from '@models/records';
import { applyChange } from '@server/changes/applyChange';
import { awkward, fieldsOf, unacceptable, withValue } from '../kit/badInput';
import { everyCommand } from '../kit/everyCommand';
import { memoryDatabase } from '../kit/memoryDatabase';
import { memoryPlant } from '../kit/staffedPlant';

let ours, theirs, examples, stored;
beforeAll(async () => {
  const database = memoryDatabase();
  [ours, theirs] = [await memoryPlant(database), await memoryPlant(database)];
  examples = {
    ours: await everyCommand(ours),
    theirs: await everyCommand(theirs),
  };
  stored = new Map(
    database
      .everything()
      .map(({ collection, record }) => [
        refKey({ collection, id: record.id }),
        record,
      ]),
  );
});

/** What the server would answer and write, with the records left as they are. */
async function tried(name, input) {
  const written = [];
  const transact = work =>
    work({
      read: async refs => refs.map(ref => stored.get(refKey(ref)) ?? null),
      write(_companyId, writes) {
        if (
          writes.some(one => one.kind === 'create' && stored.has(refKey(one)))
        )
          refuse('common.idTaken');
        written.push(...writes);
      },
    });
  const subject = subjectOf({ name, input });
  const version = versionOf(subject && stored.get(refKey(subject)));
  const outcome = await applyChange(
    { transact, claims: ours.admin.claims, now: ours.now() },
    { id: 'change', name, input, at: ours.now(), version, after: null },
  );
  return { ...outcome, written };
}

const storable = ({ id, record, fields }) =>
  /^(?!__.*__$|\.\.?$)[^/]+$/.test(id) &&
  Buffer.byteLength(id) <= 1500 &&
  Object.values(flattenObject({ ...record, ...fields })).every(
    value =>
      value !== undefined &&
      typeof value !== 'function' &&
      (typeof value !== 'number' || Number.isFinite(value)),
  );

describe.each(Object.entries(commands))('%s', (name, { input: schema }) => {
  const fields = fieldsOf(schema);
  const trying = (path, value) =>
    tried(name, withValue(examples.ours[name], path, value));

  test('applies its example from test/kit/everyCommand.ts', async () => {
    const { status, refusal } = await tried(name, examples.ours[name] ?? {});
    expect(refusal ?? status).toBe('applied');
  });

  test('refuses a malformed or oversized value in any field', async () => {
    const taken = [];
    for (const { path, ...field } of fields) {
      const values = unacceptable(field, get(examples.ours[name], path));
      for (const [fault, value] of Object.entries(values)) {
        const { refusal } = await trying(path, value);
        if (!['common.invalid', 'common.tooLarge'].includes(refusal?.code))
          taken.push(`${path}: ${fault}`);
      }
    }
    expect(taken).toEqual([]);
  });

  test('writes only what Firestore can store, whatever a field holds', async () => {
    for (const { path, ...field } of fields) {
      for (const value of awkward(field)) {
        const { written } = await trying(path, value);
        expect([path, written.filter(one => !storable(one))]).toEqual([
          path,
          [],
        ]);
      }
    }
  });

  test("neither shows, changes nor links to another company's record", async () => {
    const isTheirs = record => record?.companyId === theirs.companyId;
    const filed = theirs.everything().filter(({ record }) => isTheirs(record));
    const idOf = ({ record }) => record.id;
    const recordIds = new Set(filed.map(idOf));
    const oneOfEach = uniqBy(filed, ({ collection }) => collection).map(idOf);

    const breaches = [];
    for (const { path } of fields.filter(field => field.isId)) {
      const counterpart = get(examples.theirs[name], path);
      const namesRecord = !counterpart || recordIds.has(counterpart);
      for (const id of [counterpart ?? [], oneOfEach].flat()) {
        const { records, written } = await trying(path, id);
        if (
          records.some(({ record }) => isTheirs(record)) ||
          written.some(one => isTheirs(stored.get(refKey(one)))) ||
          (namesRecord && JSON.stringify(written).includes(id))
        )
          breaches.push(`${path}: ${id}`);
      }
    }
    expect(breaches).toEqual([]);
  });
});
