import { livePorts } from '@server/planning/livePorts';
import { runDuePlans } from '@server/planning/runDuePlans';

const WAKE_EVERY_MS = 20_000;

/** The emulator has no scheduler, so this wakes the preventive run, often enough to watch it work. */
export function startScheduler() {
  const wake = () => void runDuePlans(livePorts).catch(console.error);
  const timer = setInterval(wake, WAKE_EVERY_MS);
  wake();
  return () => clearInterval(timer);
}
