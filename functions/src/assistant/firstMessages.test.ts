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
  ['the breaker keeps popping', 'medium'],
  ['boiler keeps locking out', 'medium'],
  ['oil pressure dropped on the compressor', 'medium'],
  ['smoke alarm beeping for a new battery', 'medium'],
  ['ice melting in the fridge', 'high'],
  ['a shackle snapped, nobody was hurt', 'high'],
  ['a pump is running too fast', 'medium'],
  ['bench in the smoking area is split', 'medium'],
  ['the hum from the printer gives me a headache', 'medium'],
  ['visitors say the lift is slow between floors', 'medium'],
  ['boom lamp fell off, the driver has it', 'medium'],
  ['pump didnt alarm when the sump filled', 'medium'],
  ['stairs need a coat of paint, no rush', 'low'],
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
  ['everyone has a splitting head since the boiler came on', 'fresh air'],
  ['oxygen outlet in bay 2 is whistling', 'fresh air'],
  ['the case of the charger is warping', 'Sound the alarm'],
  ['I can see orange flickering behind the dryer', 'Sound the alarm'],
  ['Dave got thrown back when he plugged the grinder in', 'Do not touch it'],
  ['rain is coming through above the main switch', 'Do not touch it'],
  [
    'Priya went into the cold store and the handle has come off',
    'Do not force doors',
  ],
  ['the lift is between 2 and 3 and I can hear knocking', 'Do not force doors'],
  ['her scarf got wound round the roller', 'Do not force doors'],
  ['conveyor carried on when Jo hit the mushroom', 'lock it out'],
  ['saw keeps spinning after you let go of the trigger', 'lock it out'],
  ['you can see the chain where the side panel used to be', 'lock it out'],
  ['drove the forklift into pallets to get it to halt', 'Do not drive it'],
  ['the relief valve has been wired shut', 'Move everyone away'],
  ['Tom is lying on the floor and not answering', 'Keep people away'],
  ['the mezzanine handrail came away in my hand', 'Keep people away'],
  ['sling on the crane is half cut through', 'Keep people away'],
  ['manhole cover in the yard is gone', 'Keep people away'],
  ['the canopy is sagging over the entrance', 'Keep people away'],
  ['ladder started to sway while Kim was on it', 'Keep people away'],
  ['the lid sliced my thumb', 'Keep people away'],
  ['rags are piled against the heater', 'Sound the alarm'],
  ['the motor is smokign', 'Sound the alarm'],
  ['the auger restarted though it was isolated', 'lock it out'],
  ['tailgate flew open on the motorway', 'Do not drive it'],
  ['suction has failed in ICU', 'backup equipment'],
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
  ['compressor keeps tripping what should I check', 'question'],
  ['likely cause of a pump losing prime', 'question'],
  ['where the hose joins the pump it is leaking', 'report'],
  ['what a racket the compressor is making', 'report'],
  ['printer shows an error status', 'report'],
  ['low air pressure for the packing line', 'report'],
  ['the update on the printer failed', 'report'],
  ['my desk drawer wont budge', 'report'],
  ['whats the latest on the election', 'other'],
  ['what is the tallest mountain', 'other'],
  ['cheers, that was quick', 'other'],
  ['has forklift been fixed', 'question'],
  ['need to know how to test a relay', 'question'],
  ['quickest way to free a seized valve', 'question'],
  ['the crane is due its inspection', 'report'],
  ['stool tips forward when I sit on it', 'report'],
  ['i need to rent a car in Leeds', 'other'],
  ['put milk on my shopping list', 'other'],
])('“%s” is read as %s', async (text, intent) => {
  expect(await first(text)).toMatchObject({ intent });
});

test.each([
  ['whereabouts is the whey pump', 'is in Cheese hall'],
  ['cant find the forklift', 'is in Goods yard'],
  ['PU-21 status', 'is in service'],
  ['KA-9 is it running', 'is in service'],
  ['wher is the van', 'is in Goods yard'],
  ['which job comes first', 'Nothing is assigned'],
  ['forklift back in service yet', 'is in service'],
  ['nothing back on my ticket yet', 'not sent any requests'],
  ['update on order 12 please', 'order #12'],
  ['my jobs for today', 'Nothing is assigned'],
  ['past faults on KA-9', 'no past repair'],
  ['lift service dates', 'no preventive service'],
  ['next pm on the boiler', 'no open service'],
  ['do u know if we have fuses', 'no such item'],
  ['tyre pressure for the van', 'never guess'],
  ['what is the correct pressure in the boiler', 'never guess'],
])('“%s” is looked up, with no question mark', async (text, answer) => {
  expect(await first(text)).toMatchObject({
    text: expect.stringContaining(answer),
    draftRequest: null,
  });
});

test.each([
  'KA-9 gave a loud bang',
  'fire exit is chained shut',
  'the baler cycled while Ken was in the chamber',
  'stairs to the roof are rusted through',
  'compressed air hose is thrashing about',
  'no hurry, but a rung of the ladder is cracked',
  'the cutting disc has a piece missing',
  'substation gate is unlocked',
  'socket is cracked and chipped, no sparks',
  'a shackle is bent, what should I do',
])('“%s” only hints at danger, so it is high, and asks', async text => {
  expect(await first(text)).toMatchObject({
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
