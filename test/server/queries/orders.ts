import { narrowingFor } from '@models/orders/listing';

const filters = [
  {},
  { status: 'cancelled' },
  { priority: 'high' },
  { type: 'preventive' },
];

/** For each query of this area, the arguments of every shape that it can take. */
export const samples = {
  open: [[]],
  openFor: [['user']],
  ended: [null, 'user'].flatMap(assigneeId =>
    ['', 'pump'].flatMap(typed =>
      filters.map(filter => [
        assigneeId,
        narrowingFor(typed, { ...filter, assigneeId }),
      ]),
    ),
  ),
  numbered: [
    [null, 1],
    ['user', 1],
  ],
  events: [['order']],
};
