import { MINUTE } from '@models/core/time';
import { UNIT } from '@models/stock/quantities';
import type { Person } from '../../test/kit/plant';
import { REGISTERED_ON } from './register';
import type { Story } from './story';

// SKU, name, unit, shelf, dollars each, minimum, and what this week's count found.
const rows = [
  ['SK-35', 'Seal kit 35 mm', 'pcs', 'A1', 86, 2, 4],
  ['BR-6205', 'Ball bearing 6205', 'pcs', 'A2', 14.5, 6, 11],
  ['BR-30207', 'Taper roller bearing 30207', 'pcs', 'A2', 38, 2, 3],
  ['VB-A42', 'V-belt A42', 'pcs', 'A4', 11.2, 4, 2],
  ['OR-22', 'O-ring EPDM 22 mm', 'pcs', 'B1', 0.85, 40, 126],
  ['VS-06', 'Filler valve seat', 'pcs', 'B1', 42, 4, 7],
  ['GK-DN50', 'Hygienic gasket DN50', 'pcs', 'B2', 3.4, 20, 48],
  ['ST-15', 'Float steam trap DN15', 'pcs', 'B4', 164, 1, 1],
  ['AF-592', 'Panel air filter 592 mm', 'pcs', 'C1', 18.9, 8, 16],
  ['OF-20', 'Compressor oil filter', 'pcs', 'C2', 27.5, 2, 5],
  ['CB-400', 'Conveyor belt 400 mm', 'm', 'C5', 54, 6, 14.5],
  ['CT-18', 'Contactor 18 A', 'pcs', 'D1', 46, 2, 4],
  ['FU-10', 'Fuse 10 A', 'pcs', 'D1', 1.6, 20, 55],
  ['PS-M18', 'Proximity sensor M18', 'pcs', 'D2', 58, 3, 5],
  ['TP-100', 'Temperature probe Pt100', 'pcs', 'D3', 112, 2, 1],
  ['GO-220', 'Gear oil 220, food grade', 'L', 'Oil store', 16.4, 10, 37.5],
  ['GR-H1', 'Grease, food grade', 'kg', 'Oil store', 24, 3, 6.8],
  ['GL-30', 'Propylene glycol', 'L', 'Oil store', 5.2, 50, 140],
] as const;

export const stockItems = rows.map(
  ([sku, name, unit, shelf, dollars, minimum, counted]) => ({
    sku,
    name,
    unit,
    shelf,
    unitCost: Math.round(dollars * 100),
    minLevel: minimum * UNIT,
    onHand: Math.round(counted * UNIT),
  }),
);

export type Sku = (typeof stockItems)[number]['sku'];

export function addStock({ at, day, hoursAgo, id, plant, people }: Story) {
  const { storekeeper, technician, ana, jon, mei } = people;

  at(day(REGISTERED_ON, '10:00'), async () => {
    for (const item of stockItems)
      await storekeeper.does('stock.create', { ...item, itemId: id(item.sku) });
  });

  // Whatever the year before did, this count sets the levels that the week's scenes rely on.
  at(day(-4, '23:30'), async () => {
    for (const { sku, onHand } of stockItems) {
      if ((await plant.read('stockItems', id(sku))).onHand === onHand) continue;
      await storekeeper.does('stock.count', {
        itemId: id(sku),
        counted: onHand,
        note: 'Yearly stocktake',
      });
    }
  });

  /** Asks for parts on one of this week's orders. */
  const partsFor =
    (job: string, by: Person, when: number) =>
    (sku: Sku, units: number, note = '') => {
      const request = { partRequestId: id(`part ${job} ${sku}`) };
      const qty = units * UNIT;
      const after = (minutes: number, play: () => Promise<unknown>) =>
        at(when + minutes * MINUTE, play);
      after(0, () =>
        by.does('part.request', {
          ...request,
          orderId: id(`order ${job}`),
          itemId: id(sku),
          qty,
          note,
        }),
      );
      return {
        approved: (minutes: number) =>
          after(minutes, () => storekeeper.does('part.approve', request)),
        issued: (minutes: number) =>
          after(minutes, () =>
            storekeeper.does('part.issue', { ...request, qty }),
          ),
        returned: (minutes: number, spare: number) =>
          after(minutes, () =>
            storekeeper.does('part.return', {
              ...request,
              qty: spare * UNIT,
              note: 'Not needed',
            }),
          ),
      };
    };

  const valve = partsFor('valve', technician, day(-3, '08:50'));
  valve('VS-06', 1).issued(15);
  const rings = valve('OR-22', 6);
  rings.issued(16);
  rings.returned(120, 2);

  partsFor('trap', technician, day(-1, '08:45'))('ST-15', 1).issued(10);

  const gearbox = partsFor('gearbox', ana, day(-1, '09:10'));
  gearbox('GO-220', 2.5).issued(20);
  gearbox('BR-30207', 2, 'Input shaft, both sides');

  partsFor('seal', technician, hoursAgo(1.7))('SK-35', 1).issued(50);
  partsFor('fan', jon, hoursAgo(2))('VB-A42', 2).approved(25);
  partsFor('probe', mei, hoursAgo(0.6))('TP-100', 1, 'With its certificate');
}
