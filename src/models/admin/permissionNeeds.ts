import { permissions, type Permission } from '../access/permissions';

/** What a permission cannot be used without, because its screens read those records. */
const needs: Partial<Record<Permission, Permission[]>> = {
  'request.decide': ['order.readAll', 'asset.lookup'],
  'order.workAny': ['order.readAll'],
  'order.schedule': ['order.readAll'],
  'order.edit': ['order.readAll'],
  'order.deadline': ['order.readAll'],
  'order.cancel': ['order.readAll'],
  'plan.manage': ['order.readAll', 'asset.read'],
  'asset.read': ['asset.lookup'],
  'asset.edit': ['asset.read'],
  'asset.transfer': ['asset.read'],
  'asset.retire': ['asset.read'],
  'downtime.log': ['asset.read'],
  'downtime.correct': ['asset.read'],
  'stock.manage': ['stock.read'],
  'part.request': ['stock.read', 'order.work'],
  'part.issue': ['stock.read'],
  'consumption.read': ['stock.read'],
  'assistant.use': ['asset.lookup'],
  'label.export': ['asset.read'],
};

export const needsOf = (permission: Permission): Permission[] =>
  (needs[permission] ?? []).flatMap(need => [need, ...needsOf(need)]);

export const isComplete = (held: readonly Permission[]) =>
  held.flatMap(needsOf).every(need => held.includes(need));

/** Turns a permission on with all that it needs, or off with all that needs it. */
export const toggled = (
  held: readonly Permission[],
  permission: Permission,
  on: boolean,
) =>
  permissions.filter(other => {
    if (other === permission) return on;
    return on
      ? held.includes(other) || needsOf(permission).includes(other)
      : held.includes(other) && !needsOf(other).includes(permission);
  });
