import type { OwnerType } from '@models/media/records';
import type { Person } from '../../test/kit/plant';
import { storedFile } from '../../test/kit/storedFile';
import { pdfOf, pictures } from '../media/pictures';
import type { Story } from './story';

const sealProcedure = () =>
  pdfOf('P-101: changing the mechanical seal', [
    '1. Lock out the motor and close both valves.',
    '2. Let the casing cool, then drain it.',
    '3. Take off the coupling guard and the spacer.',
    '4. Slide the old seal off and check the sleeve for grooves.',
    '5. Fit the new seal without touching its faces.',
    '6. Vent the casing, run for ten minutes and look for drips.',
  ]);

const vibrationLog = () =>
  Buffer.from(
    'Week,Drive end (mm/s),Pump end (mm/s)\n1,2.1,2.4\n2,2.2,3.1\n3,2.2,4.6\n',
  );

export function addMedia({ plant, at, day, hoursAgo, id, people }: Story) {
  const { planner, technician, requester } = people;
  const on =
    (ownerType: OwnerType, key: string, by: Person, when: number) =>
    (name: string, draw: () => Buffer | Promise<Buffer>) =>
      at(when, async () =>
        storedFile(plant, by, {
          ownerType,
          ownerId: id(key),
          name,
          buffer: await draw(),
        }),
      );

  const onPump = on('asset', 'P-101', planner, day(-6, '10:15'));
  onPump('Seal change procedure.pdf', sealProcedure);
  onPump('Vibration readings.csv', vibrationLog);
  const onLeak = on('request', 'request seal', requester, hoursAgo(2.79));
  onLeak('Drip at the shaft.png', pictures.leakingPump);
  const onRepair = on('order', 'order seal', technician, hoursAgo(1.8));
  onRepair('Cracked seal face.png', pictures.wornSeal);
  const onChiller = on('request', 'request chiller', requester, hoursAgo(0.39));
  onChiller('Discharge gauge.png', pictures.highGauge);
}
