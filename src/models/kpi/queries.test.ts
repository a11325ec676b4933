import { pick } from 'es-toolkit';
import { everyCommand } from '../../../test/kit/everyCommand';
import { memoryPlant } from '../../../test/kit/staffedPlant';
import { factOf } from './facts';
import { kpiQueries } from './queries';
import { listingOf } from './register';

test('the fields that are fetched make the same facts as whole records', async () => {
  const plant = await memoryPlant();
  await everyCommand(plant);
  for (const [source, itemOf] of Object.entries({ ...factOf, ...listingOf })) {
    const { fields } = kpiQueries.changes(source);
    const records = plant.all(source);
    expect(records).not.toEqual([]);
    expect(records.map(record => itemOf(pick(record, fields)))).toEqual(
      records.map(itemOf),
    );
  }
});
