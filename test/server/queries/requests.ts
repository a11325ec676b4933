export const samples = {
  undecided: [[]],
  longestWaiting: [['critical']],
  latest: [[]],
  madeBy: [['user']],
};
