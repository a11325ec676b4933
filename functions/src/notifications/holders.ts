import type { Permission } from '@models/access/permissions';
import { adminQueries } from '@models/admin/queries';
import { routeByDepartment } from '@models/notifications/audience';
import { ask } from '../data/database';

/** The active users with a permission who should hear of something in this department. */
export async function holdersOf(
  companyId: string,
  permission: Permission,
  departmentId: string | null,
) {
  const profiles = await ask(
    companyId,
    adminQueries.profilesHolding(permission),
  );
  const people = await Promise.all(
    profiles.map(({ id }) => ask(companyId, adminQueries.activeOnProfile(id))),
  );
  return routeByDepartment(people.flat(), departmentId).map(({ id }) => id);
}
