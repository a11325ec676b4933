import { error } from 'firebase-functions/logger';
import { refuse } from '@models/changes/refusal';
import { serve } from '../calls/serve';
import { transact } from '../data/database';
import { applyBatch } from './applyBatch';

export const changes = serve({
  'changes.send': (batch, { claims, signedInAt, now }) => {
    if (claims?.userId !== batch.userId || claims.companyId !== batch.companyId)
      refuse('common.notMember');
    return applyBatch(
      {
        transact,
        claims,
        signedInAt,
        now,
        report: cause => error('A change failed', cause),
      },
      batch,
    );
  },
});
