export const samples = {
  profilesHolding: [['request.decide']],
  activeOnProfile: [['profile']],
  profiles: [[]],
  users: [[]],
  invitations: [[]],
  usersAt: [['name@example.com']],
  oneOnProfile: [
    ['users', 'profile'],
    ['invitations', 'profile'],
  ],
  oneWithOwnRate: [['users'], ['invitations']],
  oneOf: [['assets'], ['stockItems'], ['orders']],
};
