import { limits } from '@models/core/fields';
import { withinBounds } from './bounds';

const nested = levels => (levels === 0 ? 'x' : { in: nested(levels - 1) });
const list = (length, item = 0) => Array(length).fill(item);

test.each([
  ['nesting', nested(limits.nesting), nested(limits.nesting + 1)],
  ['a list', list(limits.listLength), list(limits.listLength + 1)],
  [
    'fields',
    { ...list(limits.listLength) },
    { ...list(limits.listLength + 1) },
  ],
  ['values in all', list(99, list(999)), list(100, list(999))],
])('%s may reach the limit and not pass it', (_, most, tooMuch) => {
  expect([withinBounds(most), withinBounds(tooMuch)]).toEqual([true, false]);
});

test('the largest batch that a device can queue fits', () => {
  const labor = list(limits.laborEntries, { userId: 'u', start: 1, end: 2 });
  const input = { labor, tickedStepIds: list(limits.steps, 's') };
  const changes = list(limits.changesPerCall, { input });
  expect(withinBounds({ input: { changes } })).toBe(true);
});
