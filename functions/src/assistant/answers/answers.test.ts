import { range } from 'es-toolkit';
import { textsUnder } from '@i18n/translate';
import { smallSite } from '../../../../test/assistant/smallSite';
import { kinds } from '../equipment/kinds';
import { guides } from '../guides/library';

let site, repairId, itemId, assetId;

beforeEach(async () => {
  site = await smallSite();
  assetId = site.assetTagged('PU-21');
  itemId = site.id('seal');
  await site.storekeeper.does('stock.create', {
    itemId,
    sku: 'SK-28',
    name: 'Seal kit 28 mm',
    unit: 'pcs',
    onHand: 4000,
    unitCost: 7777,
  });
  repairId = await site.order('inProgress', { assetId });
  const part = {
    partRequestId: site.id('part'),
    orderId: repairId,
    itemId,
    qty: 1000,
  };
  await site.t1.does('part.request', part);
  await site.storekeeper.does('part.issue', part);
  await site.t1.does('order.close', {
    orderId: repairId,
    notes: 'New seal and sleeve',
  });
});

const ask = (person, text, about = {}) =>
  site.talkAs(site[person], about)(text);
const cited = reply => reply.sources.map(({ id }) => id);

test('a technician learns what fixed it before, with the parts and their stock but no cost', async () => {
  const say = site.talkAs(site.t2);
  await say('pu21 is dripping');
  const reply = await say('what fixed it last time?');
  expect(reply.text).toContain('New seal and sleeve');
  expect(reply.text).toContain('Seal kit 28 mm: 3 pcs in stock');
  expect(cited(reply)).toEqual([repairId, itemId]);
  expect(JSON.stringify(reply)).not.toMatch(/7777|77\.77/);
});

test('a repair on a like asset is found by its words', async () => {
  const reply = await ask('t2', 'has PU-210 had a leaking seal before?');
  expect(reply.text).toContain('on PU-21:');
  expect(cited(reply)).toContain(repairId);
});

test.each([
  ['what fixed a leaking seal before?', 0],
  ['has PU-210 had a leaking seal before?', 1],
])('“%s” takes %i queries of the orders', async (text, count) => {
  const say = site.talkAs(site.t2, { fresh: true });
  await say('hello');
  const asked = jest.spyOn(site.data, 'ask');
  expect(cited(await say(text))).toContain(repairId);
  expect(
    asked.mock.calls.filter(
      ([{ collection }]) => collection === 'orderSummaries',
    ),
  ).toHaveLength(count);
});

test('the closest of many repairs is found within the budget of reads', async () => {
  const closest = await site.order('closed', { title: 'Noisy hot bearing' });
  const summary = await site.read('orderSummaries', closest);
  await site.decide(draft => {
    for (const number of range(300))
      draft.save('orderSummaries', {
        ...summary,
        id: `later-${number}`,
        title: ['Noisy fan', 'Hot casing', 'Dry bearing'][number % 3],
        endedAt: summary.endedAt + 1 + number,
      });
  });
  const say = site.talkAs(site.t2);
  await say('hello');
  site.data.reads = 0;
  const reply = await say('has KA-9 had a noisy hot bearing before?');
  expect(cited(reply)).toEqual([closest]);
  expect(site.data.reads).toBeLessThan(100);
});

test('a repair that is not in the index is still found', async () => {
  const say = site.talkAs(site.t2);
  await say('hello');
  const orderId = await site.order('closed', { title: 'Keypad sticks' });
  expect(cited(await say('what fixed a sticking keypad before?'))).toEqual([
    orderId,
  ]);
});

test.each([
  'what fixed a leaking seal before?',
  'what fixed PU-21 last time?',
  'how many seal kits do we have?',
  'when was PU-21 last serviced?',
  'when is PU-21 due for a service?',
])('a requester is not told “%s”', async text => {
  expect(await ask('requester', text)).toMatchObject({
    text: expect.stringContaining('Your profile does not include'),
    sources: [],
  });
});

test('an order is told only to those who may read or follow it', async () => {
  expect(cited(await ask('t2', 'what happened with order 1?'))).toEqual([
    repairId,
  ]);
  expect((await ask('requester', 'status of #1?')).sources).toMatchObject([
    { kind: 'request' },
  ]);
  expect((await ask('storekeeper', 'status of #1?')).text).toContain(
    'cannot find',
  );
  const opened = await ask('storekeeper', 'What is the next step?', {
    orderId: repairId,
  });
  expect(JSON.stringify(opened)).not.toContain('Seal');
});

test('someone who may not look up assets is offered none', async () => {
  await site.decide(draft =>
    draft.patch('profiles', site.requester.claims.profileId, {
      permissions: ['assistant.use', 'request.create'],
    }),
  );
  const reply = await ask('requester', 'PU-21 is leaking', { assetId });
  expect(reply.draftRequest).toMatchObject({ assetId: null, candidates: [] });
});

test('it gives the status of my own requests and nobody else’s', async () => {
  await site.request({ title: 'Keypad sticks' });
  expect(
    (await ask('requester', 'any news on my request about the infusion pump?'))
      .text,
  ).toBe('“Keypad sticks” is waiting for approval.');
  expect((await ask('t2', 'Status of my requests')).text).toContain(
    'not sent any',
  );
});

test('it asks which asset a question means, then answers it', async () => {
  const say = site.talkAs(site.requester);
  const { replies } = await say('where is the conveyor?');
  expect(replies).toEqual(['TB-1 Crate conveyor', 'TB-2 Crate conveyor']);
  expect((await say(replies[1])).text).toBe(
    'TB-2 Crate conveyor is in Line 5. Department: Site.',
  );
  expect((await say('is it running?')).text).toContain(
    'TB-2 Crate conveyor is in service',
  );
});

test('it gives the last and next service with their dates in full', async () => {
  const planId = site.id('plan');
  await site.planner.does('plan.create', {
    planId,
    assetIds: [assetId],
    title: 'Grease bearings',
    intervalDays: 30,
    nextDue: '2027-06-02',
    priority: 'medium',
    estimatedHours: 1,
    checklist: [],
  });
  const say = site.talkAs(site.planner);
  expect((await say('when was the feed pump last serviced?')).text).toContain(
    'no preventive service on record. Its last repair was on 1 Jun 2027',
  );
  const next = await say('and when is the next service?');
  expect(next.text).toContain('Grease bearings is next due on 2 Jun 2027');
  expect(cited(next)).toContain(planId);
});

test.each(['do we have any seal kits?', 'is sk28 in stock?'])(
  '“%s” gives what is on hand',
  async text => {
    expect((await ask('t1', text)).text).toBe(
      'Seal kit 28 mm: 3 pcs in stock.',
    );
  },
);

test.each([
  'what torque for the PU-21 casing bolts?',
  'what dose should the infusion pump give?',
  'what pressure should the boiler run at?',
  'which oil goes in the compressor?',
])('it gives no figure for “%s”', async text => {
  const reply = await ask('t1', text);
  expect(reply.text).toContain('I never guess');
  expect(reply.text).not.toMatch(/\d/);
});

test('it says when it does not know', async () => {
  expect((await ask('t1', 'who made the printer?')).text).toContain(
    'I do not know',
  );
});

test('it knows my next order, its next step, and what to bring', async () => {
  await site.order('scheduled', { title: 'Replace castor' });
  const orderId = await site.order('inProgress', {
    assetId,
    steps: ['Isolate', 'Fit the seal'],
  });
  await site.t1.does('order.tick', { orderId, stepId: 'step-1', done: true });

  expect(cited(await ask('t1', 'what should I do next?'))[0]).toBe(orderId);
  const say = site.talkAs(site.t1, { orderId, fresh: true });
  expect((await say('What is the next step?')).text).toContain(
    'Step 2 of 2 is next: Fit the seal',
  );
  expect(cited(await say('What fixed this before?'))).toContain(repairId);
  expect((await say('What should I bring?')).text).toContain(
    'Seal kit 28 mm (1 pcs)',
  );
});

test('the next decision is the oldest of the most urgent, however many are newer', async () => {
  const oldest = await site.request({ priority: 'critical' });
  const request = await site.read('requests', oldest);
  await site.decide(draft => {
    for (const number of range(200))
      draft.save('requests', {
        ...request,
        id: `later-${number}`,
        priority: number % 2 ? 'high' : 'critical',
        createdAt: request.createdAt + 1 + number,
      });
  });
  const say = site.talkAs(site.planner);
  await say('hello');
  site.data.reads = 0;
  expect(cited(await say('What should I do next?'))).toEqual([oldest]);
  expect(site.data.reads).toBeLessThan(20);
});

test('a guide is walked step by step, and can end in a draft', async () => {
  const say = site.talkAs(site.t1);
  expect(await say('why is PU-210 cavitating?')).toMatchObject({
    intent: 'question',
    text: expect.stringContaining('Step 1 of 5'),
    sources: [{ kind: 'guide', id: 'pump-flow' }],
  });
  expect((await say('Next step')).text).toContain('Step 2 of 5');
  expect((await say('still the same')).text).toContain('Step 3 of 5');
  expect((await say('back')).text).toContain('Step 2 of 5');
  expect((await say('Report it')).draftRequest).toMatchObject({
    assetTag: 'PU-210',
  });
});

test('every guide that is listed opens, and suits known equipment', async () => {
  const say = site.talkAs(site.t1);
  const { replies } = await say('Show the guides');
  const opened = [];
  for (const reply of replies) opened.push(...cited(await say(reply)));
  expect(opened).toEqual(guides.map(({ id }) => id));
  expect(kinds.map(({ id }) => id)).toEqual(
    expect.arrayContaining(guides.flatMap(guide => guide.kinds)),
  );
});

test('every suggested opening is understood', async () => {
  for (const starter of textsUnder('assistant.starters')) {
    const reply = await ask('t1', starter, { assetId, fresh: true });
    expect([starter, reply.intent]).not.toContain('other');
    expect(reply.text).not.toContain('I do not know');
  }
});
