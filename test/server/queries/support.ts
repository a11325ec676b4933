export const samples = {
  threadOf: [['user']],
  inbox: [[]],
  messages: [['user']],
};
