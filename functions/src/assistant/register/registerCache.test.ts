import { range } from 'es-toolkit';
import { MINUTE } from '@models/core/time';
import { answer } from '@models/queries/query';
import { smallSite } from '../../../../test/assistant/smallSite';

let site;
beforeEach(async () => void (site = await smallSite()));

const tagFor = async (say, text) =>
  (await say(text, { fresh: true })).draftRequest.assetTag;

test('a new, renamed or retired asset is known at the next message', async () => {
  const say = site.talkAs(site.requester);
  expect(await tagFor(say, 'the churn is stuck')).toBeNull();

  const { departmentId, locationId } = site;
  const churn = {
    assetId: site.id('churn'),
    tag: 'CH-1',
    name: 'Butter churn',
  };
  await site.admin.does('asset.create', { ...churn, departmentId, locationId });
  expect(await tagFor(say, 'the churn is stuck')).toBe('CH-1');

  await site.admin.does('asset.edit', { ...churn, name: 'Cream separator' });
  expect(await tagFor(say, 'the separator is stuck')).toBe('CH-1');

  await site.admin.does('asset.retire', { ...churn, reason: 'Sold' });
  expect(await tagFor(say, 'CH-1 is stuck')).toBeNull();
});

test('an asset that commits minutes after a later-stamped one is not missed for good', async () => {
  const start = site.now();
  const card = await site.read('assetCards', site.assetId);
  const cards = [{ ...card, syncedAt: start * 1000 }];
  site.data.ask = async query =>
    query.collection === 'assetCards' ? answer(query, cards) : [];
  const say = site.talkAs(site.requester);
  site.setClock(start + 4 * MINUTE);
  expect(await tagFor(say, 'the churn is stuck')).toBeNull();

  const syncedAt = start * 1000 - 1;
  cards.push({ ...card, id: 'churn', tag: 'CH-1', name: 'Churn', syncedAt });
  site.setClock(start + 9 * MINUTE);
  expect(await tagFor(say, 'the churn is stuck')).toBe('CH-1');
});

test('it learns the company’s own words from past repairs', async () => {
  const assetId = site.assetTagged('KA-9');
  for (const fault of ['tripped', 'is leaking', 'will not start'])
    await site.order('closed', { assetId, title: `Big Bertha ${fault}` });
  expect(
    await tagFor(site.talkAs(site.requester), 'big bertha is rattling'),
  ).toBe('KA-9');
});

test('once built, a register of 5,000 assets costs a new instance a few reads', async () => {
  const card = await site.read('assetCards', site.assetId);
  await site.decide(draft => {
    for (const number of range(5000))
      draft.save('assetCards', {
        ...card,
        id: `fan-${number}`,
        tag: `F-${number}`,
        name: `Roof fan ${number}`,
      });
  });
  await site.talkAs(site.t1)('hello');

  site.data.reads = 0;
  expect(await tagFor(site.talkAs(site.t1), 'roof fan 4321 is noisy')).toBe(
    'F-4321',
  );
  expect(site.data.reads).toBeLessThan(10);
  expect(site.all('assistantIndex')).toHaveLength(1);
});
