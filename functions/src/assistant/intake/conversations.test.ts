import { draftTitle } from '@models/assistant/draftTitle';
import { june } from '../../../../test/kit/staffedPlant';
import { smallSite } from '../../../../test/assistant/smallSite';

let site, say;
beforeEach(async () => {
  site = await smallSite();
  say = site.talkAs(site.requester);
});

const draftAfter = async (...texts) => {
  let reply;
  for (const text of texts) reply = await say(text);
  return reply.draftRequest;
};

test('it gathers symptom, asset and urgency over several turns, asking only for what is missing', async () => {
  expect(await say('Report a fault')).toMatchObject({
    text: 'What is wrong, and with which equipment?',
    draftRequest: null,
  });
  const described = await say('the pump is leaking');
  expect(described).toMatchObject({
    text: 'Which pump is it?',
    followUp: 'Is anyone at risk?',
  });
  expect(described.draftRequest.candidates).toHaveLength(3);
  expect(await say('the one in the cheese hall')).toMatchObject({
    followUp: 'Is anyone at risk?',
    draftRequest: { assetTag: 'PU-210' },
  });
  expect(await say('no')).toMatchObject({ followUp: 'How soon is it needed?' });

  const { followUp, draftRequest } = await say('It is urgent');
  expect(followUp).toBeNull();
  expect(draftRequest).toMatchObject({
    requestId: described.draftRequest.requestId,
    priority: 'high',
    description: 'the pump is leaking',
  });
  expect(draftTitle(draftRequest)).toBe('Whey transfer pump is leaking');
  expect(site.all('requests')).toEqual([]);
});

test('a tag alone is asked for its symptom', async () => {
  expect(await say('ka9')).toMatchObject({
    text: 'What is wrong with KA-9 Air compressor?',
    draftRequest: null,
  });
  expect(await draftAfter('the motor keeps tripping')).toMatchObject({
    assetTag: 'KA-9',
    symptom: 'Motor keeps tripping',
  });
});

test.each([
  [['TB-1 conveyor is squealing', 'no, the other conveyor'], 'TB-2'],
  [['conveyor is squealing', 'line 5'], 'TB-2'],
  [['conveyor is squealing', 'the second one'], 'TB-2'],
  [['conveyor is squealing', 'not TB-1'], 'TB-2'],
  [['pump is leaking', 'the boiler one'], 'PU-21'],
  [['pump is leaking', 'whey'], 'PU-210'],
  [['Report a fault', 'the pump', 'it leaks', 'plant room'], 'PU-21'],
  [['PU-21 is leaking', 'ask for me when you arrive'], 'PU-21'],
  [['PU-21 is leaking', 'sorry, I meant pu210'], 'PU-210'],
  [['PU-21 is leaking', 'no, it’s the compressor'], 'KA-9'],
  [['TB-1 squeals', 'no, the other one'], 'TB-2'],
  [['PU-21 is leaking', 'no, the other pump', 'not P-7'], 'PU-210'],
  [['pump is leaking', 'PU-21', 'No, it can wait'], 'PU-21'],
  [['water on the floor', 'the boiler is leaking'], 'SB-4'],
])('%j ends on %s', async (texts, assetTag) => {
  expect(await draftAfter(...texts)).toMatchObject({ assetTag });
  const drafts = site
    .all('chatMessages')
    .flatMap(message => message.draftRequest ?? []);
  expect(new Set(drafts.map(draft => draft.requestId)).size).toBe(1);
});

test.each([
  ['Someone is at risk', 'critical'],
  ['yes', 'critical'],
  ['yes, they are', 'critical'],
  ['I think so', 'critical'],
  ['No, but it is urgent', 'high'],
  ['No, it can wait', 'low'],
  ['actually it is not urgent', 'low'],
])(
  'the answer “%s” makes it %s and changes nothing else',
  async (text, priority) => {
    expect(await draftAfter('KA-9 is leaking oil', text)).toMatchObject({
      priority,
      assetTag: 'KA-9',
      symptom: 'KA-9 is leaking oil',
    });
  },
);

test('more detail joins the draft, and another fault starts its own', async () => {
  const leak = await draftAfter('PU-21 is leaking', 'the motor is hot too');
  expect(leak.description).toBe('PU-21 is leaking\nthe motor is hot too');
  const jam = await draftAfter('and the printer is jammed');
  expect(jam).toMatchObject({ assetTag: 'OF-7', symptom: 'Printer is jammed' });
  expect(jam.requestId).not.toBe(leak.requestId);
});

test('a danger told later raises the draft, and “no hurry” does not lower it', async () => {
  await say('KA-9 is noisy, not urgent');
  expect((await say('now there is smoke coming out')).warning).toContain(
    'Sound the alarm',
  );
  expect((await say('there is even more smoke')).warning).toContain(
    'Sound the alarm',
  );
  expect(await say('no hurry though')).toMatchObject({
    text: expect.stringContaining('stays critical'),
    draftRequest: { priority: 'critical', assetTag: 'KA-9' },
  });
});

test('a hint of danger told later raises the draft, and asks', async () => {
  await say('KA-9 is noisy, not urgent');
  expect(await say('it just gave a loud bang')).toMatchObject({
    followUp: 'Is anyone at risk?',
    draftRequest: { priority: 'high' },
  });
});

test('“no hurry” about something that can kill is still asked about risk, once', async () => {
  expect(await say('the boiler sounds different, no hurry')).toMatchObject({
    followUp: 'Is anyone at risk?',
    draftRequest: { priority: 'low' },
  });
  expect(await say('no')).toMatchObject({
    followUp: null,
    draftRequest: { priority: 'low' },
  });
});

test('“no hurry” about an accident in the making stands only once risk is denied', async () => {
  expect(await draftAfter('the handrail is loose, no hurry')).toMatchObject({
    priority: 'high',
  });
  expect(await draftAfter('No, it can wait')).toMatchObject({
    priority: 'low',
  });
});

test('a fault told with a question is answered, and is one tap from a draft', async () => {
  const { intent, replies } = await say('KA-9 is noisy any ideas');
  expect([intent, replies.at(-1)]).toEqual(['question', 'Report it']);
  expect(await draftAfter('Report it')).toMatchObject({
    assetTag: 'KA-9',
    description: 'KA-9 is noisy any ideas',
  });
});

test('words never send a draft, but can drop it', async () => {
  await say('KA-9 is leaking, urgent');
  expect((await say('send it')).text).toBe(
    'Press Confirm on the draft to send it.',
  );
  expect(await draftAfter('never mind')).toMatchObject({ discarded: true });
  expect(site.all('requests')).toEqual([]);
});

test('a draft that was confirmed, even if still on its way, is not added to', async () => {
  const { requestId } = await draftAfter('KA-9 is leaking');
  const next = (await say('it is noisy too', { confirmedId: requestId }))
    .draftRequest;
  expect(next).toMatchObject({
    assetTag: 'KA-9',
    description: 'it is noisy too',
  });

  await site.requester.does('request.create', { ...next, title: next.symptom });
  expect((await draftAfter('it is hot')).requestId).not.toBe(next.requestId);
});

test('an asset picked on the device carries into the next turn', async () => {
  const { id: messageId } = await say('pump is leaking');
  const picked = { messageId, assetId: site.assetTagged('PU-21') };
  expect((await say('It is urgent', { picked })).draftRequest).toMatchObject({
    assetTag: 'PU-21',
    priority: 'high',
  });
});

test('yesterday’s draft is not added to', async () => {
  await say('KA-9 is leaking');
  site.setClock(june(2, '08:00'));
  expect(await draftAfter('something is rattling')).toMatchObject({
    assetId: null,
  });
});

test('“no problem” is not a ventilator failing', async () => {
  const { draftRequest } = await say('RV-2 is squeaking');
  const reply = await say('no problem');
  expect(reply.warning).toBeNull();
  expect((reply.draftRequest ?? draftRequest).priority).toBe('high');
});
