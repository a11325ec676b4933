import { difference, uniq } from 'es-toolkit';
import { t } from '@i18n/translate';
import { permissions, type Permission } from '@models/access/permissions';
import { needsOf } from '@models/admin/permissionNeeds';
import type { Profile } from '@models/admin/records';

type Subject = Permission extends `${infer Head}.${string}` ? Head : never;

const areas = {
  request: 'requests',
  order: 'orders',
  plan: 'orders',
  asset: 'assets',
  downtime: 'assets',
  stock: 'stock',
  part: 'stock',
  consumption: 'stock',
  kpi: 'insight',
  assistant: 'insight',
  company: 'admin',
  user: 'admin',
  profile: 'admin',
  place: 'admin',
  label: 'admin',
  support: 'admin',
} as const satisfies Record<Subject, string>;

const areaOf = (permission: Permission) =>
  areas[permission.split('.')[0] as Subject];

export const permissionWords = (...list: Permission[]) =>
  list.map(permission => t(`admin.permissions.${permission}`)).join('; ');

interface Bounds {
  parent: Profile | undefined;
  /** The editor's own profile. */
  rank: Profile;
}

function lockOn(permission: Permission, { parent, rank }: Bounds) {
  if (parent && !parent.permissions.includes(permission))
    return t('admin.profiles.parentLacks', { name: parent.name });
  return rank.permissions.includes(permission)
    ? undefined
    : t('admin.profiles.youLack');
}

/** What else a tap on this permission would change. */
function knockOn(permission: Permission, held: readonly Permission[]) {
  const on = held.includes(permission);
  const others = on
    ? held.filter(other => needsOf(other).includes(permission))
    : difference(uniq(needsOf(permission)), held);
  if (others.length === 0) return undefined;
  return t(on ? 'admin.profiles.neededBy' : 'admin.profiles.alsoOn', {
    names: permissionWords(...others),
    count: others.length,
  });
}

/** Every permission in plain words, by area. */
export const permissionGroups = (held: readonly Permission[], bounds: Bounds) =>
  uniq(Object.values(areas)).map(area => ({
    area,
    rows: permissions
      .filter(permission => areaOf(permission) === area)
      .map(permission => ({
        permission,
        label: permissionWords(permission),
        on: held.includes(permission),
        lock: lockOn(permission, bounds),
        hint: knockOn(permission, held),
      })),
  }));

export type PermissionGroup = ReturnType<typeof permissionGroups>[number];
