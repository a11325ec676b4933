import { newId } from '@services/device/ids';
import { emulatedPlant } from '../kit/emulatedPlant';

let plant;
beforeAll(async () => void (plant = await emulatedPlant()));

const say = (person, text, rest = {}) =>
  person.call('assistant.say', {
    messageId: newId(),
    text,
    fresh: true,
    ...rest,
  });

test('a message sent twice is stored once, with its reply, and creates no request', async () => {
  const messageId = newId();
  const first = await say(plant.requester, 'pump leaking, urgent', {
    messageId,
  });
  const again = await say(plant.requester, 'pump leaking, urgent', {
    messageId,
  });

  expect(first.value).toMatchObject({
    selected: 'P-7',
    reply: { draftRequest: { priority: 'high' } },
  });
  expect(again.value.reply).toMatchObject(first.value.reply);
  const stored = await plant.all('chatMessages');
  expect(stored.map(({ role }) => role)).toEqual(['user', 'agent']);
  expect(await plant.all('requests')).toEqual([]);
});

test('an asset added after the index was built is found at once', async () => {
  expect(await plant.t1.call('assistant.prepare', {})).toMatchObject({
    ok: true,
  });
  const { departmentId, locationId } = plant;
  await plant.admin.does('asset.create', {
    assetId: newId(),
    departmentId,
    locationId,
    tag: 'K-3',
    name: 'Kiln',
  });
  expect((await say(plant.t1, 'the kiln is cracked')).value.selected).toBe(
    'K-3',
  );
});

test('a choice of asset is kept, and only its owner can make it', async () => {
  const { reply } = (await say(plant.t2, 'something is rattling')).value;
  const pick = { messageId: reply.id, assetId: plant.assetId };

  expect(await plant.admin.call('assistant.choose', pick)).toMatchObject({
    refusal: { code: 'common.notFound' },
  });
  await plant.t2.call('assistant.choose', pick);
  expect(
    (await plant.read('chatMessages', reply.id)).draftRequest.assetTag,
  ).toBe('P-7');
  expect(
    (await say(plant.t2, 'It is urgent', { fresh: false })).value.selected,
  ).toBe('P-7');
});

test('another company’s order or asset is not known', async () => {
  const other = await emulatedPlant();
  const orderId = await other.order('inProgress', {
    title: 'Secret recipe vat',
  });
  const about = { orderId, assetId: other.assetId };
  const { reply } = (await say(plant.admin, 'What is the next step?', about))
    .value;
  expect(reply).toMatchObject({
    text: 'Nothing is assigned to you or waiting for you.',
    sources: [],
  });
});

test('a blank or overlong message, or a profile without the assistant, is refused', async () => {
  for (const text of ['  ', 'x'.repeat(1001)])
    expect(await say(plant.t1, text)).toMatchObject({
      refusal: { code: 'common.invalid' },
    });
  await plant.decide(draft =>
    draft.patch('profiles', plant.manager.claims.profileId, {
      permissions: ['kpi.view'],
    }),
  );
  expect(await say(plant.manager, 'hello')).toMatchObject({
    refusal: { code: 'common.notAllowed' },
  });
});
