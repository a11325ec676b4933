export const permissions = [
  'request.create',
  'request.decide',
  'order.work',
  'order.workAny',
  'order.readAll',
  'order.schedule',
  'order.edit',
  'order.deadline',
  'order.cancel',
  'plan.manage',
  'asset.lookup',
  'asset.read',
  'asset.edit',
  'asset.transfer',
  'asset.retire',
  'downtime.log',
  'downtime.correct',
  'stock.read',
  'stock.manage',
  'part.request',
  'part.issue',
  'consumption.read',
  'kpi.view',
  'assistant.use',
  'company.manage',
  'user.manage',
  'profile.manage',
  'place.manage',
  'label.export',
  'support.reply',
] as const;

export type Permission = (typeof permissions)[number];

/** Any one of the listed permissions is enough; 'member' admits every active user. */
export type Requirement = readonly Permission[] | 'member';

export interface Actor {
  id: string;
  companyId: string;
  name: string;
  permissions: readonly Permission[];
}

type Holder = Pick<Actor, 'permissions'>;

export const holds = (actor: Holder, permission: Permission) =>
  actor.permissions.includes(permission);

export const meets = (actor: Holder, requirement: Requirement) =>
  requirement === 'member' ||
  requirement.some(permission => holds(actor, permission));

/** Whether one holds any permission that the other lacks. */
export const holdsBeyond = (one: Holder, other: Holder) =>
  one.permissions.some(permission => !holds(other, permission));
