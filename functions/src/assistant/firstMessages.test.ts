import fc from 'fast-check';
import { draftTitle } from '@models/assistant/draftTitle';
import { reportFields } from '@models/requests/reporting';
import { smallSite } from '../../../test/assistant/smallSite';

let first;
beforeAll(async () => {
  const site = await smallSite();
  first = site.talkAs(site.t1, { fresh: true });
});

test.each([
  ['pu21 is rattling', 'PU-21'],
  ['PU 0210 rattles', 'PU-210'],
  ['pu.210’s coupling is worn', 'PU-210'],
  ['the compresor cuts out', 'KA-9'],
  ['fridge not cold', 'RF-5'],
  ['the lift judders', 'EL-1'],
  ['forklift hyd hose u/s', 'RT-6'],
  ['conveyor on line five is slipping', 'TB-2'],
  ['light in the fridge has blown', 'RF-5'],
  ['toner all over the pages', 'OF-7'],
  ['not TB-1, TB-2 has the split belt', 'TB-2'],
  ['TB-2 is fine, TB-1 squeaks', 'TB-1'],
])('“%s” is about %s', async (text, assetTag) => {
  expect((await first(text)).draftRequest).toMatchObject({ assetTag });
});

test.each([
  'a pump is rattling',
  'crate conveyor stops and starts',
  'PU-211 is rattling',
  'whey pump PU-201 is rattling',
  'microwave turntable is stuck',
  'it has gone dead',
])('“%s” preselects nothing', async text => {
  expect((await first(text)).draftRequest).toMatchObject({ assetId: null });
});

test('a place with no asset becomes the draft’s location', async () => {
  expect(
    (await first('ceiling tile cracked in the sick bay')).draftRequest,
  ).toMatchObject({
    assetId: null,
    locationName: 'Sick bay',
  });
});

test.each([
  ['KA-9 is rattling', 'medium'],
  ['KA-9 is rattling, not urgent', 'low'],
  ['KA-9 is rattling and it really can’t wait', 'high'],
  ['KA-9 tripped and the line is down', 'high'],
  ['KA-9 rattles. It is not an emergency', 'medium'],
  ['emergency: KA-9 has seized', 'critical'],
  ['fire extinguisher bracket is loose', 'medium'],
  ['DB-3 hinge is stiff, no smoke or sparks, no rush', 'low'],
  ['van brake light has blown', 'medium'],
  ['elevator fan rattles, nobody is trapped', 'medium'],
])('“%s” is %s', async (text, priority) => {
  expect(await first(text)).toMatchObject({
    warning: null,
    draftRequest: { priority },
  });
});

test.each([
  ['odd stink by the boiler and we all feel woozy', 'fresh air'],
  ['the socket behind the printer has turned brown', 'Sound the alarm'],
  ['my arm prickles when I lean on the fridge', 'Do not touch it'],
  ['the lift has stalled with a courier inside', 'Do not force doors'],
  ['TB-1 carries on running with the hatch lifted', 'lock it out'],
  ['the van needs half the yard to pull up', 'Do not drive it'],
  ['ventilator reboots every few minutes', 'backup equipment'],
  ['acid is squirting from a joint on PU-210', 'Move everyone away'],
  ['the mast crashed down next to a visitor', 'Keep people away'],
])('“%s” is a danger, whatever is said of hurry', async (text, advice) => {
  expect(await first(`${text}, no hurry`)).toMatchObject({
    warning: expect.stringContaining(advice),
    followUp: null,
    draftRequest: { priority: 'critical' },
  });
});

test.each([
  ['when is the van due for a service', 'question'],
  ['I’d like to know how to bleed a pump', 'question'],
  ['could you send someone to look at the printer?', 'report'],
  ['ka9 last service', 'question'],
  ['No heat. Element?', 'report'],
  ['what is the tallest mountain', 'other'],
  ['cheers, that was quick', 'other'],
])('“%s” is read as %s', async (text, intent) => {
  expect(await first(text)).toMatchObject({ intent });
});

test('a report that only hints at danger is high, and asks', async () => {
  expect(await first('KA-9 gave a loud bang')).toMatchObject({
    warning: null,
    followUp: 'Is anyone at risk?',
    draftRequest: { priority: 'high' },
  });
});

test('any text gets a reply, and any draft is a valid request', () =>
  fc.assert(
    fc.asyncProperty(
      fc
        .array(
          fc.oneof(
            fc.string({ unit: 'grapheme', maxLength: 12 }),
            fc.constantFrom(
              'pump',
              'urgent',
              '{{x}}',
              '$t(a)',
              'constructor',
              '__proto__',
              '#9',
              '?',
              'PU-21',
            ),
          ),
          { minLength: 1, maxLength: 12 },
        )
        .map(words => words.join(' '))
        .filter(text => text.trim() !== ''),
      async text => {
        const { text: reply, draftRequest: draft } = await first(text);
        expect(reply).not.toBe('');
        if (draft) reportFields.parse({ ...draft, title: draftTitle(draft) });
      },
    ),
    { seed: 7, numRuns: 150 },
  ));
