import { z } from 'zod';
import { defineCall } from '../calls/call';
import { instantField } from '../core/fields';
import type { Dashboard } from './dashboard';
import { MOST_ENTRIES, type Evidence } from './evidence';
import { measures } from './figures';
import { scopeSchema } from './scope';

// Both answer null while the server is still catching up with the records: ask again.
export const kpiCalls = {
  'kpi.dashboard': defineCall<Dashboard | null>()({
    permission: ['kpi.view'],
    input: scopeSchema,
  }),
  'kpi.records': defineCall<Evidence | null>()({
    permission: ['kpi.view'],
    input: scopeSchema.extend({
      /** Stops running clocks where a dashboard did, so that the two agree to the cent. */
      asOf: instantField.optional(),
      measure: z.enum(measures),
      limit: z.number().int().min(1).max(MOST_ENTRIES),
    }),
  }),
};
