import { RateLimiterMemory } from 'rate-limiter-flexible';
import { refuse } from '@models/changes/refusal';
import { limits } from '@models/core/fields';

// Counted in each instance's memory, so that keeping count costs no reads.
const allowance = new RateLimiterMemory({
  points: limits.callsPerMinute,
  duration: 60,
});

export const keepPace = (userId: string) =>
  allowance.consume(userId).catch(() => refuse('common.tooFast'));
