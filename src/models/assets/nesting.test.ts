import { memoryPlant } from '../../../test/kit/staffedPlant';

let plant;
beforeEach(async () => void (plant = await memoryPlant()));

const put = (command, name, parent) =>
  plant.admin.tries(`location.${command}`, {
    locationId: plant.id(name),
    name,
    parentId: parent ? plant.id(parent) : null,
  });

/** A1 holds A2, which holds A3, and so on. */
async function chain(letter, levels) {
  for (let level = 1; level <= levels; level++)
    expect(
      await put('create', letter + level, level > 1 && letter + (level - 1)),
    ).toBe('applied');
}

test('a thirteenth level is refused', async () => {
  await chain('A', 12);
  expect(await put('create', 'A13', 'A12')).toBe('assets.tooDeep');
});

test('a move counts the levels that it carries along', async () => {
  await chain('A', 10);
  await chain('B', 3);
  expect(await put('edit', 'B1', 'A10')).toBe('assets.tooDeep');
  expect(await put('edit', 'B1', 'A9')).toBe('applied');

  await chain('C', 1);
  expect(await put('edit', 'A1', 'C1')).toBe('assets.tooDeep');
});

test('levels that have been moved out count no longer, and those that stay still do', async () => {
  await chain('A', 10);
  await chain('B', 3);
  await put('create', 'Cupboard', 'B2');

  await put('edit', 'B3', 'B1');
  expect(await put('edit', 'B1', 'A10')).toBe('assets.tooDeep');
  await put('edit', 'Cupboard', null);
  expect(await put('edit', 'B1', 'A10')).toBe('applied');
});
