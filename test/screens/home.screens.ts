import { shots } from './shots';

shots([
  ...['planner', 'technician', 'requester', 'storekeeper', 'manager'].map(
    as => ({ name: `home-${as}`, as, path: '/' }),
  ),
  { name: 'home-empty', as: 'technician', path: '/', empty: true },
  { name: 'more', as: 'admin', path: '/more' },
  { name: 'notifications', as: 'technician', path: '/notifications' },
  {
    name: 'notifications-empty',
    as: 'technician',
    path: '/notifications',
    empty: true,
  },
  { name: 'sync-empty', as: 'technician', path: '/sync' },
  { name: 'not-allowed', as: 'requester', path: '/orders/new' },
]);
