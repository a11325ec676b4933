import { permissions, type Permission } from './permissions';

const requester: Permission[] = [
  'request.create',
  'asset.lookup',
  'assistant.use',
];
const technician: Permission[] = [
  ...requester,
  'order.work',
  'asset.read',
  'downtime.log',
  'stock.read',
  'part.request',
];
const planner: Permission[] = [
  ...technician,
  'request.decide',
  'order.readAll',
  'order.schedule',
  'order.edit',
  'order.deadline',
  'order.cancel',
  'order.workAny',
  'plan.manage',
  'asset.edit',
  'asset.transfer',
  'asset.retire',
  'downtime.correct',
  'consumption.read',
  'kpi.view',
];
const storekeeper: Permission[] = [
  ...requester,
  'stock.read',
  'stock.manage',
  'part.issue',
  'consumption.read',
];
const manager: Permission[] = [
  ...requester,
  'order.readAll',
  'asset.read',
  'stock.read',
  'consumption.read',
  'kpi.view',
];

/** The profiles that a new company starts with. Admin is the root. */
export const defaultProfiles = [
  { key: 'admin', parent: null, permissions },
  { key: 'planner', parent: 'admin', permissions: planner },
  { key: 'technician', parent: 'planner', permissions: technician },
  { key: 'requester', parent: 'technician', permissions: requester },
  { key: 'storekeeper', parent: 'admin', permissions: storekeeper },
  { key: 'manager', parent: 'admin', permissions: manager },
] as const;

export type DefaultProfileKey = (typeof defaultProfiles)[number]['key'];

export const defaultProfileId = (companyId: string, key: DefaultProfileKey) =>
  `${companyId}-${key}`;
