export const notificationText = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  unread: 'New',
  channel: 'Work updates',
  empty: {
    title: 'No notifications yet',
    body: 'You will hear here when a request or an order of yours changes.',
  },
  ask: {
    title: 'Get alerts while you work',
    body: 'See updates even when Wrenchwell is not in front.',
    action: 'Turn on',
  },
  denied:
    'Alerts are turned off for Wrenchwell in this device’s settings. This list still works.',
};
