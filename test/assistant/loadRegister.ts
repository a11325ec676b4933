import { limits } from '@models/core/fields';
import { DAY } from '@models/core/time';
import { newId } from '@services/device/ids';
import type { Plant } from '../kit/plant';
import type { AssetRow, HistoryRow } from './replaySet';

/** Registers assets, and closes an order for each past repair, through the real commands. Gives the assets' ids by tag. */
export async function loadRegister(
  plant: Plant,
  assets: AssetRow[],
  history: HistoryRow[] = [],
) {
  const { admin } = plant;
  const ids = new Map<string, string>();
  async function place(kind: 'department' | 'location', given: string) {
    const name = given || 'Not given';
    const key = `${kind} ${name.toLowerCase()}`;
    if (!ids.has(key)) {
      const id = newId();
      ids.set(key, id);
      await admin.does(`${kind}.create`, {
        departmentId: id,
        locationId: id,
        name,
      });
    }
    return ids.get(key) as string;
  }

  const assetIds = new Map<string, string>();
  for (const { department, location, ...names } of assets) {
    const assetId = newId();
    assetIds.set(names.tag, assetId);
    await admin.does('asset.create', {
      ...names,
      assetId,
      departmentId: await place('department', department),
      locationId: await place('location', location),
    });
  }

  const now = plant.now();
  for (const { date, tag, text } of history.filter(row => row.text)) {
    const assetId = assetIds.get(tag);
    if (!assetId)
      throw new Error(
        `The history names ${tag}, which is not in the register.`,
      );
    const orderId = newId();
    plant.setClock(Math.max(0, Math.min(Date.parse(date) || now, now - DAY)));
    await admin.does('order.create', {
      requestId: newId(),
      orderId,
      assetId,
      title: text.slice(0, limits.title),
      priority: 'medium',
      assigneeId: admin.id,
      scheduledStart: plant.now(),
    });
    await admin.does('order.start', { orderId });
    await admin.does('order.close', {
      orderId,
      notes: text.slice(0, limits.text),
    });
    plant.setClock(now);
  }
  return assetIds;
}
