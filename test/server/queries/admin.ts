export const samples = {
  profilesHolding: [['request.decide']],
  activeOnProfile: [['profile']],
  profiles: [[]],
};
