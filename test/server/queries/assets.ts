const filters = [
  { departmentId: 'department' },
  { userId: 'user' },
  { movesOnly: true },
  { start: 1, end: 2 },
].reduce(
  (shapes, filter) => shapes.flatMap(shape => [shape, { ...shape, ...filter }]),
  [{}],
);

/** For each query of this area, the arguments of every shape that it can take. */
export const samples = {
  logOf: [['asset']],
  companyLog: filters.map(shape => [shape]),
  undoingsSince: [[1]],
  downtimesOf: [['asset']],
  downtimesOfOrder: [['order']],
  ordersOf: [['asset']],
};
