import { departments, equipment, locations, REGISTERED_ON } from './register';
import type { Story } from './story';

export function addAssets({ at, day, id, people: { admin } }: Story) {
  at(day(REGISTERED_ON, '09:00'), async () => {
    for (const name of departments)
      await admin.does('department.create', { departmentId: id(name), name });
    for (const [name, parent] of locations)
      await admin.does('location.create', {
        locationId: id(name),
        name,
        parentId: parent && id(parent),
      });
    for (const { department, location, ...asset } of equipment) {
      await admin.does('asset.create', {
        ...asset,
        assetId: id(asset.tag),
        departmentId: id(department),
        locationId: id(location),
      });
    }
  });
}
