import { info } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { metered } from '../data/usage';
import { livePorts } from './livePorts';
import { runDuePlans } from './runDuePlans';

// Hourly, because midnight comes to each company at its own time.
export const preventiveRun = onSchedule(
  { schedule: '5 * * * *', timeoutSeconds: 1800 },
  () =>
    metered('preventiveRun', async () => {
      info('preventive run', await runDuePlans(livePorts));
    }),
);
