import { z } from 'zod';
import type { Claims } from '../access/membership';
import { nameField, newPasswordField, regionFields } from '../admin/fields';
import { defineCall } from '../calls/call';
import { idField } from '../core/fields';

/** An invitation, as the invited person sees it. */
export interface Offer {
  companyId: string;
  companyName: string;
  profileName: string;
  inviterName: string;
}

/** Where an account stands by the live records, whatever its token claims. */
export interface Standing {
  status: 'member' | 'oneTimePassword' | 'deactivated' | 'unverified' | 'free';
  /** Empty until the address is verified. */
  offers: Offer[];
}

export const newCompanySchema = z.object({
  companyName: nameField,
  name: nameField,
  ...regionFields,
});

const onCompany = z.object({ companyId: idField });

export const sessionCalls = {
  'account.createCompany': defineCall<Claims>()({
    permission: 'signedIn',
    input: newCompanySchema,
  }),
  'account.standing': defineCall<Standing>()({
    permission: 'signedIn',
    input: z.object({}),
  }),
  'account.accept': defineCall<null>()({
    permission: 'signedIn',
    input: onCompany,
  }),
  'account.decline': defineCall<null>()({
    permission: 'signedIn',
    input: onCompany,
  }),
  'account.choosePassword': defineCall<null>()({
    permission: 'signedIn',
    input: z.object({ password: newPasswordField }),
  }),
  /** Shuts out the tokens that were obtained with an earlier password. */
  'account.endOldSignIns': defineCall<null>()({
    permission: 'signedIn',
    input: z.object({}),
  }),
  'account.leave': defineCall<{ invited: boolean }>()({
    permission: 'signedIn',
    input: z.object({}),
  }),
};
