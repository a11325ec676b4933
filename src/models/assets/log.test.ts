import fc from 'fast-check';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { withWards } from '../../../test/kit/wards';
import { MINUTE } from '../core/time';
import { staysIn, staysOf } from './stays';

const TAGS = ['P-7', 'P-8'];
const DEPARTMENTS = ['ICU', 'Ward B', 'Ward C'];

const action = fc.record({
  name: fc.constantFrom(
    'asset.transfer',
    'asset.transfer',
    'asset.transfer',
    'asset.move',
    'asset.undoMove',
    'asset.undoMove',
    'asset.retire',
    'asset.reinstate',
    'asset.reinstate',
    'asset.edit',
    'department.rename',
  ),
  tag: fc.constantFrom(...TAGS),
  department: fc.constantFrom(...DEPARTMENTS),
  location: fc.constantFrom('Bay 3', 'Bay 4', 'Room 12'),
  backDatedBy: fc.option(fc.nat(90), { freq: 2 }),
  offlineFor: fc.constantFrom(0, 0, 45),
});

/** The people of one round all look first and then act at once, so they race. */
const round = fc.record({
  minutesLater: fc.nat(120),
  actions: fc.array(action, { minLength: 1, maxLength: 3 }),
});

async function inputFor(
  plant,
  { name, tag, department, location, backDatedBy },
) {
  if (name === 'department.rename')
    return {
      departmentId: plant.id(department),
      name: `${department} ${plant.now()}`,
    };
  return {
    ...(await plant.seen(tag)),
    toDeptId: plant.id(department),
    toLocationId: plant.id(location),
    at: backDatedBy && plant.now() - backDatedBy * MINUTE,
    name: `Pump ${plant.now()}`,
    reason: 'Because',
  };
}

/** What the users were told, kept apart from the log: a stack of places for each asset. */
function follow(trail, name, { toDeptId, toLocationId }) {
  const last = trail.at(-1);
  const next = {
    'asset.transfer': { departmentId: toDeptId, locationId: toLocationId },
    'asset.move': { locationId: toLocationId },
    'asset.retire': { retired: true },
    'asset.reinstate': { retired: false },
  }[name];
  if (next) trail.push({ ...last, ...next });
  if (name === 'asset.undoMove') trail.pop();
}

async function checkAsset(plant, tag, trail) {
  const [asset, log] = [await plant.asset(tag), await plant.logOf(tag)];
  const stays = staysOf([...log].reverse());
  expect(stays).toMatchObject(trail);
  expect(stays[0].start).toBe(june(1, '08:00'));
  expect(stays.at(-1)).toMatchObject({
    end: null,
    departmentId: asset.departmentId,
    locationId: asset.locationId,
    retired: asset.lifecycle === 'retired',
  });
  stays.slice(1).forEach((stay, index) => {
    expect(stay.start).toBe(stays[index].end);
    expect(stay.start).toBeGreaterThanOrEqual(stays[index].start);
  });

  expect(log).toHaveLength(asset.logSeq);
  log.slice(1).forEach((entry, index) => {
    expect(entry).toMatchObject({
      seq: index + 2,
      fromDeptId: log[index].toDeptId,
      fromLocationId: log[index].toLocationId,
    });
    expect(entry.at).toBeLessThanOrEqual(entry.recordedAt);
  });

  // Asked one by one, from their own entries alone, the departments agree with the asset.
  for (const { at } of log) {
    const holders = DEPARTMENTS.map(plant.id).flatMap(id =>
      staysIn(
        id,
        log.filter(entry => entry.deptIds.includes(id)),
        { start: at, end: at + 1 },
      ),
    );
    const then = stays.findLast(stay => stay.start <= at);
    expect(holders).toEqual(then.retired ? [] : [then]);
  }
}

test('after any mix of moves, undos, renames and races, each asset is where its log says, with no gap or overlap', async () => {
  const met = new Set();
  const property = fc.asyncProperty(
    fc.array(round, { minLength: 8, maxLength: 20 }),
    async rounds => {
      const plant = await withWards(await memoryPlant());
      await plant.addPump('P-8');
      const { departmentId, locationId } = plant;
      const people = [plant.planner, plant.planner2, plant.admin];
      const trails = Object.fromEntries(
        TAGS.map(tag => [tag, [{ departmentId, locationId, retired: false }]]),
      );

      for (const { minutesLater, actions } of rounds) {
        plant.setClock(plant.now() + minutesLater * MINUTE);
        const written = plant.all('transfers');
        const inputs = await Promise.all(
          actions.map(one => inputFor(plant, one)),
        );
        for (const [index, { name, tag, offlineFor }] of actions.entries()) {
          const outcome = await people[index].tries(name, inputs[index], {
            at: plant.now() - offlineFor * MINUTE,
          });
          met.add(outcome === 'applied' ? name : outcome);
          if (outcome === 'applied') follow(trails[tag], name, inputs[index]);
        }
        expect(plant.all('transfers').slice(0, written.length)).toEqual(
          written,
        );
      }
      for (const tag of TAGS) await checkAsset(plant, tag, trails[tag]);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 80 });
  expect([...met]).toEqual(
    expect.arrayContaining([
      'asset.undoMove',
      'asset.reinstate',
      'department.rename',
      'assets.movedMeanwhile',
      'assets.beforeLastEntry',
    ]),
  );
});
