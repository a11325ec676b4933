export const samples = {
  closedBetween: [
    [null, 0, 1],
    ['user', 0, 1],
  ],
  ordersOfPlan: [['plan']],
  companies: [[]],
  duePlans: [['2027-06-01']],
};

export const acrossCompanies = ['companies'];
