import { assetRegister } from '../kit/assetRegister';
import { emulatedPlant } from '../kit/emulatedPlant';
import { reviewOf } from '../kit/importing';

test('the same rows sent from two devices at once are added once', async () => {
  const plant = await emulatedPlant();
  const { batch } = await reviewOf('assets', assetRegister(6));
  const answers = await Promise.all(
    [1, 2].map(() => plant.admin.call('exchange.import', batch)),
  );

  expect(answers.map(({ value }) => value.created).sort()).toEqual([0, 6]);
  const assets = await plant.all('assets');
  expect(assets).toHaveLength(7);
  expect(new Set(assets.map(({ qrCode }) => qrCode.slice(0, 8))).size).toBe(7);
  expect(await plant.all('transfers')).toHaveLength(7);
  expect(await plant.all('departments')).toHaveLength(6);
});

test('the server refuses an import that the profile does not allow, or that is too large for one call', async () => {
  const plant = await emulatedPlant();
  const { batch } = await reviewOf('assets', assetRegister(201));
  const one = { ...batch, rows: batch.rows.slice(0, 1) };
  const refusalOf = async (person, input) =>
    (await person.call('exchange.import', input)).refusal?.code;

  expect(await refusalOf(plant.t1, one)).toBe('common.notAllowed');
  expect(await refusalOf(plant.storekeeper, one)).toBe('common.notAllowed');
  expect(await refusalOf(plant.admin, batch)).toBe('common.invalid');
  expect(await plant.all('assets')).toHaveLength(1);
});
