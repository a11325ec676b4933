import { june, memoryPlant } from '../../../test/kit/staffedPlant';

const states = [
  'pending',
  'scheduled',
  'inProgress',
  'paused',
  'closed',
  'cancelled',
];

// Per state: the state that follows, "=" for the same, or "-" for refused. "V" raises the version.
// prettier-ignore
const table = [
  ['order.schedule',   'V', 'scheduled =          paused    =          - -'],
  ['order.unschedule', 'V', '-         pending    -         -          - -'],
  ['order.start',      'V', '-         inProgress -         -          - -'],
  ['order.pause',      'V', '-         -          paused    -          - -'],
  ['order.resume',     'V', '-         -          -         inProgress - -'],
  ['order.tick',       'V', '-         -          =         =          - -'],
  ['order.labor',      'V', '-         -          =         =          - -'],
  ['order.close',      'V', '-         -          closed    closed     - -'],
  ['order.cancel',     'V', 'cancelled cancelled  cancelled cancelled  - -'],
  ['order.edit',       'V', '=         =          =         =          - -'],
  ['order.deadline',   'V', '=         =          =         =          = -'],
  ['order.comment',    ' ', '=         =          =         =          - -'],
];

const workers = [
  'order.start',
  'order.pause',
  'order.resume',
  'order.tick',
  'order.labor',
  'order.close',
  'order.comment',
];

async function given(state, command) {
  const plant = await memoryPlant();
  const orderId = await plant.order(state, {
    steps: command === 'order.tick' && state !== 'closed' ? ['Drain'] : [],
  });
  const input = {
    orderId,
    assigneeId: plant.t2.id,
    scheduledStart: june(2),
    deadline: june(9),
    reason: 'Why',
    notes: 'Done',
    text: 'Hello',
    title: 'New title',
    stepId: 'step-1',
    done: true,
    labor: [
      {
        id: 'extra',
        userId: plant.t2.id,
        start: june(1, '06:00'),
        end: june(1, '07:00'),
      },
    ],
  };
  return { plant, input, order: () => plant.read('orders', orderId) };
}

describe.each(table)('%s', (command, versioned, cells) => {
  const results = cells.split(/ +/);
  const allowedIn = states[results.findIndex(result => result !== '-')];

  test.each(states.map((state, index) => [state, results[index]]))(
    'on a %s order gives %s',
    async (state, result) => {
      const { plant, input, order } = await given(state, command);
      const before = await order();
      const outcome = await plant.planner.tries(command, input);

      expect(outcome).toBe(result === '-' ? `orders.${state}` : 'applied');
      expect(await order()).toMatchObject(
        result === '-'
          ? before
          : {
              status: result === '=' ? state : result,
              version: before.version + Number(versioned === 'V'),
            },
      );
      expect(plant.eventsOf(input.orderId).length > before.eventCount).toBe(
        result !== '-',
      );
    },
  );

  test(
    versioned === 'V'
      ? 'conflicts with a newer version'
      : 'ignores the version',
    async () => {
      const { plant, input } = await given(allowedIn, command);
      expect(await plant.planner.tries(command, input, { version: 0 })).toBe(
        versioned === 'V' ? 'common.conflict' : 'applied',
      );
    },
  );

  test('is refused to those who may not do it', async () => {
    const { plant, input } = await given(allowedIn, command);
    expect(await plant.t2.tries(command, input)).toBe(
      workers.includes(command) ? 'orders.notAssignee' : 'common.notAllowed',
    );
    for (const person of [plant.requester, plant.storekeeper, plant.manager]) {
      expect(await person.tries(command, input)).toBe('common.notAllowed');
    }
  });
});

test('checks run in order: permission, version, assignee, state, input', async () => {
  const plant = await memoryPlant();
  const blank = { orderId: await plant.order('scheduled'), reason: ' ' };
  expect(await plant.manager.tries('order.pause', blank, { version: 0 })).toBe(
    'common.notAllowed',
  );
  expect(await plant.t2.tries('order.pause', blank, { version: 0 })).toBe(
    'common.conflict',
  );
  expect(await plant.t2.tries('order.pause', blank)).toBe('orders.notAssignee');
  expect(await plant.t1.tries('order.pause', blank)).toBe('orders.scheduled');
  await plant.t1.does('order.start', blank);
  expect(await plant.t1.tries('order.pause', blank)).toBe('common.invalid');
});
