import { nextMove } from './moves';

const RATES = {
  lostRequest: 0.08,
  lostReply: 0.08,
  serverError: 0.03,
  storage: 0.01,
  restart: 0.02,
  repeatedTrigger: 0.05,
};

/** The record of one run: what devices accepted, what their users gave up on, and what went wrong. */
export function openLedger() {
  const ledger = {
    accepted: [],
    discarded: new Set(),
    faults: 0,
    calm: false,
    faultsFrom: roll => kind => {
      const strikes = !ledger.calm && roll.chance(RATES[kind]);
      ledger.faults += Number(strikes);
      return strikes;
    },
  };
  return ledger;
}

const despiteDisk = work =>
  work.catch(error => {
    if (error.message !== 'Disk full') throw error;
  });

/** One turn of one user: an action, and perhaps some signal, a look at what was not synced, or a restart. */
export async function takeTurn(device, world, ledger) {
  const { roll } = world;
  const move = nextMove(device, world);
  const result = move && (await device.outbox.submit(move.name, move.input));
  if (result?.ok)
    ledger.accepted.push({ ...move, id: result.value.id, device });

  if (roll.chance(0.3)) await despiteDisk(device.sync());
  if (roll.chance(world.listening)) await device.hear();
  if (ledger.faultsFrom(roll)('restart')) await device.restart();

  const [chain] = device.queue().held;
  if (!chain || roll.chance(0.5)) return;
  if (
    ['common.conflict', 'common.serverError'].includes(
      chain[0].held.refusal.code,
    )
  )
    return despiteDisk(device.outbox.retry(chain[0].id));
  chain.forEach(({ id }) => ledger.discarded.add(id));
  await despiteDisk(device.outbox.discard(chain.map(({ id }) => id)));
}

/** The signal comes back for good. */
export async function calmDown(devices, ledger) {
  ledger.calm = true;
  for (const device of devices) {
    await device.restart();
    for (
      let tries = 0;
      tries < 10 && device.queue().waiting.length > 0;
      tries++
    )
      await device.sync();
  }
}
