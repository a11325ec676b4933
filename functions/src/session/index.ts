import { serve } from '../calls/serve';
import { createCompany } from './createCompany';
import { accept, decline } from './invited';
import { choosePassword, leave } from './ownSignIn';
import { endOldSignIns } from './signIns';
import { standing } from './standing';

export const account = serve({
  'account.createCompany': createCompany,
  'account.standing': standing,
  'account.accept': accept,
  'account.decline': decline,
  'account.choosePassword': choosePassword,
  'account.endOldSignIns': (_input, { userId, signedInAt }) =>
    endOldSignIns(userId, signedInAt),
  'account.leave': leave,
});
