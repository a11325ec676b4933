export const syncText = {
  title: 'Sync',
  waiting: 'Waiting',
  notSynced: 'Not synced',
  review: 'Review',
  change: 'Change',
  banner: {
    noConnection: 'Offline',
    offline_zero: 'Offline · your work is kept on this device',
    offline_one: 'Offline · 1 change will be sent later',
    offline: 'Offline · {{count}} changes will be sent later',
    held_one: '1 change is not synced · Review',
    held: '{{count}} changes are not synced · Review',
  },
};
