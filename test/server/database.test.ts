import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { commit } from '@server/data/commit';
import { newId } from '@services/device/ids';

const someOf = (keys, value) =>
  fc.dictionary(fc.constantFrom(...keys), value, { noNullPrototype: true });
const plain = fc.constantFrom(null, false, 0, 1.5, '', 'text');
const nested = someOf(['id', 'pump.1', 'bay 2'], plain);
const fields = someOf(
  ['title', 'reason', 'labor', 'progress'],
  fc.oneof(plain, nested, fc.array(nested, { maxLength: 2 })),
);

test('a saved record reads back as it was saved, whatever it held before', async () => {
  const own = { id: newId(), companyId: newId() };
  const property = fc.asyncProperty(fields, async saved => {
    const rev = await commit(own.companyId, draft => {
      const before = draft.find('plans', own.id);
      draft.save('plans', { ...own, ...saved });
      return before?.rev ?? 0;
    });
    const stored = await commit(own.companyId, draft =>
      draft.get('plans', own.id),
    );
    expect(omit(stored, ['syncedAt'])).toEqual({
      ...own,
      ...saved,
      rev: rev + 1,
    });
  });
  await fc.assert(property, { seed: 9, numRuns: 60 });
});
