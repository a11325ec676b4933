import { loadRegister } from '../../../../test/assistant/loadRegister';
import { chatOf } from '../../../../test/assistant/memoryChat';
import { smallSite } from '../../../../test/assistant/smallSite';
import { choose } from '../choose';

const LEAK = 'PU-21 is leaking';
const RUNG = 'A rung of the ladder is cracked';
const SQUEAL = 'TB-1 conveyor is squealing';
const AT_RISK = 'Is anyone at risk?';

let site, say;
beforeAll(async () => {
  site = await smallSite();
  await loadRegister(site, [
    {
      tag: 'EX-3',
      name: 'Excavator',
      category: 'Earthmover',
      location: 'Quarry',
      department: 'Works',
    },
  ]);
  say = site.talkAs(site.t1);
});

async function after(opening, ...texts) {
  let reply = await say(opening, { fresh: true });
  for (const text of texts) reply = await say(text);
  return reply;
}

describe('“never mind”', () => {
  test.each([
    [
      'Never mind the leak, the motor is on fire',
      'PU-21',
      'Motor is on fire',
      'critical',
    ],
    [
      'never mind the motor is on fire',
      'PU-21',
      'Motor is on fire',
      'critical',
    ],
    [
      'forget that, the printer is jammed',
      'OF-7',
      'Printer is jammed',
      'medium',
    ],
  ])('“%s” replaces the draft', async (text, assetTag, symptom, priority) => {
    const { requestId } = (await after(LEAK)).draftRequest;
    const { warning, draftRequest } = await say(text);
    expect(draftRequest).toMatchObject({
      requestId,
      assetTag,
      symptom,
      priority,
      discarded: false,
    });
    expect(warning !== null).toBe(priority === 'critical');
  });

  test.each([
    'never mind the oil leak',
    'Never mind, it has stopped leaking',
    'forget it, I fixed the leak',
    'no, cancel that',
    'never mind, no problem',
    'never mind, wrong asset',
  ])('“%s” drops it', async text => {
    expect((await after(LEAK, text)).draftRequest.discarded).toBe(true);
  });
});

describe('an answer about risk', () => {
  test.each([
    'Yes, they are, but nobody is hurt yet',
    'yes but nobody is hurt',
  ])('“%s” is a yes', async text => {
    expect((await after(LEAK, text)).draftRequest.priority).toBe('critical');
  });

  test.each([
    'no sparks',
    'nobody is hurt yet',
    'No, but someone could slip',
    'yes, the forklift drives through it',
  ])('“%s” leaves the question open', async text => {
    expect(await after(LEAK, text)).toMatchObject({
      followUp: AT_RISK,
      draftRequest: { symptom: LEAK },
    });
  });

  test.each([
    'nobody is hurt',
    'No, we have closed the area off',
    'No, we moved the forklift away from it',
    'No, we stopped TB-1',
    'No, the forklift has been moved away',
    'No, it is only dripping',
    'No, the forklift is stopped',
  ])('“%s” is a no, and corrects nothing', async text => {
    expect(await after(LEAK, text)).toMatchObject({
      followUp: 'How soon is it needed?',
      draftRequest: { assetTag: 'PU-21', symptom: LEAK },
    });
  });

  test.each([
    ['actually it is rattling', 'PU-21', 'It is rattling'],
    ['actually it began on Monday', 'PU-21', LEAK],
    ['no, the compressor is leaking', 'KA-9', 'Compressor is leaking'],
  ])('“%s” corrects only what it restates', async (text, assetTag, symptom) => {
    const { requestId } = (await after(LEAK)).draftRequest;
    expect((await say(text)).draftRequest).toMatchObject({
      requestId,
      assetTag,
      symptom,
    });
  });
});

test.each([
  [[RUNG, 'no hurry'], 'high'],
  [[RUNG, 'it is urgent', 'no hurry'], 'high'],
  [[RUNG, 'no', 'It can wait'], 'low'],
  [[`emergency, ${LEAK}`, 'there is a minor drip too'], 'critical'],
  [[`${LEAK}, urgent`, 'it has dripped for a few days'], 'high'],
  [[`${LEAK}, urgent`, 'it can wait until Monday'], 'low'],
  [[`emergency, ${LEAK}`, 'it is minor'], 'low'],
  [['it won’t stop', 'the forklift'], 'critical'],
  [[`emergency, ${LEAK}`, 'a minor drip when you start it'], 'critical'],
  [['DV-8 has black smoke'], 'medium'],
  [['it won’t stop', 'RT-6'], 'critical'],
])('%j ends %s', async (texts, priority) => {
  expect((await after(...texts)).draftRequest).toMatchObject({ priority });
});

test.each([
  [[LEAK, 'I used the printer and it jammed'], 'OF-7'],
  [['pump is leaking', 'no, the whey pump by the door'], 'PU-210'],
  [['pump is leaking', 'No, we moved the forklift away from it'], null],
])('%j ends on %s', async (texts, assetTag) => {
  expect((await after(...texts)).draftRequest).toMatchObject({ assetTag });
});

describe('a danger that depends on the kind of asset', () => {
  const warned = {
    warning: expect.stringContaining('Do not drive it'),
    followUp: null,
    draftRequest: { assetTag: 'RT-6', priority: 'critical' },
  };
  const pickForklift = async () => ({
    messageId: (await after('it won’t stop')).id,
    assetId: site.assetTagged('RT-6'),
    locationId: null,
  });

  test('is seen beside a question', async () => {
    expect(await after('RT-6 won’t stop, any ideas')).toMatchObject(warned);
    expect(
      await after('where is RT-6', 'it won’t stop, any ideas'),
    ).toMatchObject(warned);
  });

  test('is not seen in a look-up', async () => {
    expect(await after('past faults on RV-2')).toMatchObject({
      warning: null,
      draftRequest: null,
    });
  });

  test('is seen when the asset is picked on the card', async () => {
    const picked = await pickForklift();
    await choose(picked, await chatOf(site, site.t1, site.data).visit());
    expect(await site.read('chatMessages', picked.messageId)).toMatchObject(
      warned,
    );
  });

  test('is seen when the pick comes with the next message', async () => {
    const picked = await pickForklift();
    expect(await say('No, it can wait', { picked })).toMatchObject(warned);
  });
});

describe('“Report it”', () => {
  test('drafts the fault of a guide from the list, on no asset that it does not suit', async () => {
    const confirmedId = (await after(LEAK)).draftRequest.requestId;
    const { replies } = await say('Show the guides', { confirmedId });
    const { sources } = await say(
      replies.find(reply => /conveyor/i.test(reply)),
    );
    expect((await say('Report it')).draftRequest).toMatchObject({
      description: sources[0].label,
      assetTag: null,
    });
  });

  test('does not bring back what was sent', async () => {
    const confirmedId = (await after(LEAK)).draftRequest.requestId;
    const { sources } = await say('how do I fix it?', { confirmedId });
    expect((await say('Report it')).draftRequest).toMatchObject({
      description: sources[0].label,
      assetTag: 'PU-21',
    });
  });
});

describe('equipment that can be a part', () => {
  test('is another asset if the one in view has no such part', async () => {
    expect(await after(SQUEAL, 'the pump is leaking')).toMatchObject({
      text: 'Which pump is it?',
      draftRequest: { description: 'the pump is leaking' },
    });
    expect((await after(SQUEAL, 'When was the pump last serviced?')).text).toBe(
      'Which asset do you mean?',
    );
  });

  test.each([
    [SQUEAL, 'the motor is hot too'],
    [SQUEAL, 'it is dripping on the pump'],
    [SQUEAL, 'oil is pooling near the pump'],
    ['EX-3 is slow', 'hydraulic pump is leaking'],
    ['RT-6 is slow', 'the pump is leaking'],
  ])('after “%s”, “%s” is a detail', async (...texts) => {
    expect((await after(...texts)).draftRequest.description).toBe(
      texts.join('\n'),
    );
  });
});
