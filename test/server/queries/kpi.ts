export const samples = {
  changes: [
    ['assets'],
    ['transfers'],
    ['downtimes'],
    ['orders'],
    ['requests'],
    ['consumptions'],
  ],
};
