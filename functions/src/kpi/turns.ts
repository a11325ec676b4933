import { E_TIMEOUT, Mutex, withTimeout } from 'async-mutex';

/** Leaves a call that waited this long time to answer before the app gives up on it. */
export const LONGEST_WAIT_MS = 5000;

// An instance takes up to 80 calls at once, but has the memory for the figures of only one.
const turn = withTimeout(new Mutex(), LONGEST_WAIT_MS);

/** Waits for this instance's other figures. Null means that the wait was too long: ask again. */
export async function inTurn<Value>(work: () => Promise<Value>) {
  try {
    return await turn.runExclusive(work);
  } catch (error) {
    if (error === E_TIMEOUT) return null;
    throw error;
  }
}

export const unlessBusy = async <Value>(work: () => Promise<Value>) =>
  turn.isLocked() ? null : inTurn(work);
