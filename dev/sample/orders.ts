import { HOUR, MINUTE } from '@models/core/time';
import type { Priority } from '@models/orders/terms';
import type { Person } from '../../test/kit/plant';
import type { Story } from './story';

interface Job {
  /** Names the records: `id('request seal')` and `id('order seal')`. */
  key: string;
  title: string;
  description?: string;
  tag?: string;
  place?: string;
  priority?: Priority;
  by?: Person;
  reported: number;
}

interface Booking {
  to?: Person;
  start?: number;
  deadline?: number;
  hours?: number;
  steps?: string[];
}

/** This week's requests and orders, with one in every state. */
export function addOrders({ at, day, hoursAgo, id, now, people }: Story) {
  const { planner, technician, requester, ana, jon, mei, ines } = people;
  const onTheHour = (hoursAhead: number) =>
    Math.ceil(now / HOUR + hoursAhead) * HOUR;

  function report({
    key,
    tag,
    place,
    by = requester,
    reported,
    priority = 'medium',
    ...words
  }: Job) {
    const requestId = id(`request ${key}`);
    at(reported, () =>
      by.does('request.create', {
        ...words,
        requestId,
        priority,
        source: 'qr',
        assetId: tag && id(tag),
        locationId: place && id(place),
      }),
    );
    return requestId;
  }

  function order(job: Job, { to, start, deadline, hours, steps }: Booking) {
    const orderId = id(`order ${job.key}`);
    const approval = {
      requestId: report(job),
      orderId,
      assigneeId: to?.id,
      scheduledStart: start,
      deadline,
      estimatedHours: hours,
      steps,
    };
    at(job.reported + 12 * MINUTE, () =>
      planner.does('request.approve', approval),
    );
    return { orderId };
  }

  const finished = [
    [
      'valve',
      'Filler valve 6 drips between bottles',
      'FL-01',
      technician,
      -3,
      3,
      'Replaced the valve seat and O-rings. Ran 200 bottles with no drip.',
    ],
    [
      'jam',
      'Labeller jams every few minutes',
      'LB-03',
      ana,
      -3,
      2,
      'Cleaned glue off the peel plate and reset the web tension.',
    ],
    [
      'trap',
      'Steam trap blowing through',
      'B-01',
      technician,
      -1,
      2,
      'Fitted a new float trap and cleaned the strainer.',
    ],
    [
      'scale',
      'Scale drifts by 3 g',
      'SC-05',
      jon,
      -1,
      1,
      'Levelled the bench and recalibrated with the 2 kg weight.',
    ],
    [
      'horn',
      'Forklift horn does not sound',
      'FK-2',
      mei,
      -2,
      1,
      'Corroded earth terminal. Cleaned and sealed.',
    ],
  ] as const;
  for (const [key, title, tag, to, offset, hours, notes] of finished) {
    const start = day(offset, '08:30');
    const job = order(
      { key, title, tag, reported: day(offset - 1, '15:10') },
      { to, start, hours },
    );
    at(start, () => to.does('order.start', job));
    at(start + hours * HOUR - 10 * MINUTE, () =>
      to.does('order.close', { ...job, notes }),
    );
  }

  const gearbox = order(
    {
      key: 'gearbox',
      title: 'Gearbox noisy at full speed',
      description: 'A whine from the head end above 40 cases a minute.',
      tag: 'CV-07',
      priority: 'high',
      by: ines,
      reported: day(-3, '13:20'),
    },
    {
      to: ana,
      start: day(-1, '07:30'),
      deadline: day(-1, '12:00'),
      hours: 5,
      steps: [
        'Lock out the line',
        'Drain and inspect the oil',
        'Replace the input bearing',
        'Refill and run in',
      ],
    },
  );
  at(day(-1, '07:40'), () => ana.does('order.start', gearbox));
  at(day(-1, '07:55'), () =>
    ana.does('order.tick', { ...gearbox, stepId: 'step-1', done: true }),
  );
  at(day(-1, '09:05'), () =>
    ana.does('order.comment', {
      ...gearbox,
      text: 'Bronze flakes in the oil. The input bearing has play.',
    }),
  );
  at(day(-1, '09:15'), () =>
    ana.does('order.pause', { ...gearbox, reason: 'Waiting for parts' }),
  );

  const seal = order(
    {
      key: 'seal',
      title: 'Replace leaking mechanical seal',
      description:
        'Steady drip from the shaft, and a puddle by the base since the night shift.',
      tag: 'P-101',
      priority: 'critical',
      reported: hoursAgo(2.8),
    },
    {
      to: technician,
      start: hoursAgo(2.5),
      deadline: onTheHour(0),
      hours: 4,
      steps: [
        'Lock out and drain',
        'Remove coupling guard',
        'Fit the new seal',
        'Run 10 minutes, check for leaks',
      ],
    },
  );
  at(hoursAgo(2.4), () => technician.does('order.start', seal));
  [2.2, 1.9, 0.2].forEach((hours, index) =>
    at(hoursAgo(hours), () =>
      technician.does('order.tick', {
        ...seal,
        stepId: `step-${index + 1}`,
        done: true,
      }),
    ),
  );
  at(hoursAgo(1.65), () =>
    technician.does('order.pause', { ...seal, reason: 'Waiting for parts' }),
  );
  at(hoursAgo(1.55), () =>
    planner.does('order.deadline', {
      ...seal,
      deadline: onTheHour(4),
      reason: 'Seal kit comes from the north store',
    }),
  );
  at(hoursAgo(0.75), () => technician.does('order.resume', seal));

  const coming = [
    [
      'guard',
      'Mixer guard switch is loose',
      'MX-12',
      'high',
      technician,
      onTheHour(2),
      2,
    ],
    [
      'boiler',
      'Low-water cut-out is slow to trip',
      'B-01',
      'medium',
      technician,
      day(1, '08:00'),
      3,
    ],
    [
      'oil',
      'Compressor carries oil into the line',
      'AC-02',
      'medium',
      jon,
      onTheHour(1),
      3,
    ],
    [
      'belt',
      'Wrapper belt tracks to the left',
      'WR-04',
      'medium',
      jon,
      day(1, '08:00'),
      5,
    ],
    [
      'fan',
      'Air handler fan belt squeals',
      'AHU-3',
      'low',
      jon,
      day(1, '13:30'),
      4,
    ],
    [
      'probe',
      'Holding tube probe reads 2 °C low',
      'PA-10',
      'high',
      mei,
      onTheHour(1),
      2,
    ],
    [
      'door',
      'Dock door sticks halfway',
      'DD-02',
      'medium',
      undefined,
      undefined,
      2,
    ],
    [
      'gasket',
      'Cold room door seal is torn',
      'CR-02',
      'medium',
      undefined,
      undefined,
      2,
    ],
    [
      'brakes',
      'Van pulls left under braking',
      'VAN-4',
      'high',
      undefined,
      undefined,
      3,
    ],
  ] as const;
  coming.forEach(([key, title, tag, priority, to, start, hours], index) => {
    const job = {
      key,
      title,
      tag,
      priority,
      by: index % 3 ? ines : requester,
      reported: hoursAgo(22 - index * 2),
    };
    order(job, {
      to,
      start,
      hours,
      deadline: day(priority === 'high' ? 1 : 2 + (index % 3), '17:00'),
    });
  });

  const lamp = order(
    {
      key: 'lamp',
      title: 'Yard light flickers',
      place: 'Yard',
      priority: 'low',
      reported: day(-4, '18:05'),
    },
    {},
  );
  at(day(-2, '10:00'), () =>
    planner.does('order.cancel', {
      ...lamp,
      reason: 'The landlord is replacing all the yard lights',
    }),
  );

  const repeat = report({
    key: 'whine',
    title: 'Conveyor is whining',
    tag: 'CV-07',
    reported: day(-2, '06:40'),
  });
  at(day(-2, '08:10'), () =>
    planner.does('request.reject', {
      requestId: repeat,
      reason: 'Already reported',
      duplicateOfOrderId: gearbox.orderId,
    }),
  );

  report({
    key: 'chiller',
    title: 'Chiller trips at start',
    description: 'Tripped twice this morning. The panel shows high pressure.',
    tag: 'CH-01',
    priority: 'high',
    reported: hoursAgo(0.4),
  });
  report({
    key: 'drain',
    title: 'Floor drain is backing up',
    place: 'Process hall',
    by: ines,
    reported: hoursAgo(1.2),
  });
  report({
    key: 'rattle',
    title: 'CIP pump rattles on the rinse cycle',
    tag: 'P-204',
    priority: 'low',
    by: mei,
    reported: hoursAgo(5),
  });
}
