import { z } from 'zod';
import type { Claims } from '../access/membership';
import { defineCall } from '../calls/call';
import { limits, moneyField, requiredText } from '../core/fields';
import { isTimeZone } from '../core/time';

export const newCompanySchema = z.object({
  companyName: requiredText(limits.name),
  name: requiredText(limits.name),
  timeZone: z.string().refine(isTimeZone),
  currency: z.string().regex(/^[A-Z]{3}$/),
  laborRate: moneyField,
});

export const sessionCalls = {
  'account.createCompany': defineCall<Claims>()({
    permission: 'signedIn',
    input: newCompanySchema,
  }),
};
