export const samples = {
  on: [[{ ownerType: 'order', ownerId: 'order' }]],
  own: [['user', 'attachment']],
};
