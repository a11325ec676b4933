import { memoize } from 'es-toolkit';
import { exchangeText } from '@i18n/text/exchange';
import { importBatch } from '@models/exchange/importBatch';
import { serve } from '../calls/serve';
import { commit } from '../data/commit';
import { newServerId } from '../data/database';

export const exchange = serve(
  {
    'exchange.import': (batch, { actor, company, now }) =>
      commit(
        company.id,
        importBatch(batch, {
          actor,
          now,
          idFor: memoize<(name: string) => string>(newServerId),
          reason: exchangeText.import.reason,
        }),
      ),
  },
  // The usual 80 batches at once would not fit an instance's memory.
  { concurrency: 8 },
);
