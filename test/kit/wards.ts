import { asSeen } from '@models/assets/moving';

/** Gives a staffed plant more places to move P-7 to, and short ways of moving it. */
export async function withWards(plant) {
  const { admin, id } = plant;
  await Promise.all([
    ...['Ward B', 'Ward C'].map(name =>
      admin.does('department.create', { departmentId: id(name), name }),
    ),
    ...['Bay 4', 'Room 12'].map(name =>
      admin.does('location.create', { locationId: id(name), name }),
    ),
  ]);
  const asset = (tag = 'P-7') => plant.read('assets', id(tag));
  const seen = async tag => asSeen(await asset(tag));
  return {
    ...plant,
    asset,
    seen,
    addPump: tag =>
      admin.does('asset.create', {
        assetId: id(tag),
        tag,
        name: 'Infusion pump',
        departmentId: plant.departmentId,
        locationId: plant.locationId,
      }),
    /** Gives 'applied', or the refusal's code. */
    transfer: async (to, { tag, by = plant.planner, ...rest } = {}) =>
      by.tries('asset.transfer', {
        ...(await seen(tag)),
        toDeptId: id(to),
        ...rest,
      }),
    logOf: async (tag = 'P-7') =>
      (await plant.all('transfers'))
        .filter(entry => entry.assetId === id(tag))
        .sort((a, b) => a.seq - b.seq),
  };
}
