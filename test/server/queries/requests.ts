export const samples = {
  undecided: [[]],
  longestWaiting: [['critical']],
  latest: [[]],
  awaitedBy: [['user']],
  underwayFor: [['user']],
  madeBy: [['user']],
};
