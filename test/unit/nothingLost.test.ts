import { HOUR, MINUTE } from '@models/core/time';
import { dice } from '../kit/dice';
import { memoryDevice } from '../kit/memoryDevice';
import { memoryPlant } from '../kit/staffedPlant';
import { audit, AUDITED } from '../soak/audit';
import { furnish } from '../soak/moves';
import { calmDown, openLedger, takeTurn } from '../soak/shift';

test.each([1, 2, 3, 4, 5])(
  'random commands under faults lose and double nothing (seed %d)',
  async seed => {
    const [roll, ledger, plant] = [
      dice(seed),
      openLedger(),
      await memoryPlant(),
    ];
    await furnish(plant, 3);
    const { planner, planner2, t1, t2, requester, storekeeper } = plant;
    const devices = await Promise.all(
      [planner, planner2, t1, t1, t2, requester, storekeeper].map(person =>
        memoryDevice(plant, person, {
          fault: ledger.faultsFrom(roll),
          clockError: roll.between(-2, 2) * 7 * HOUR,
        }),
      ),
    );

    for (let turn = 0; turn < 700; turn++) {
      plant.setClock(plant.now() + MINUTE);
      await takeTurn(
        roll.oneOf(devices),
        { roll, now: plant.now(), technicians: [t1.id, t2.id], listening: 0.3 },
        ledger,
      );
    }
    await calmDown(devices, ledger);

    const server = Object.fromEntries(
      [...AUDITED, 'events'].map(collection => [
        collection,
        plant.all(collection),
      ]),
    );
    expect(audit(server, ledger)).toEqual({
      lost: [],
      doubled: [],
      broken: [],
    });
    expect(
      Math.min(
        ledger.accepted.length / 300,
        ledger.faults / 30,
        server.events.length / 100,
      ),
    ).toBeGreaterThan(1);
  },
);
