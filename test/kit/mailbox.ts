import { newId } from '@services/device/ids';
import { sentMail } from '../emulators/control';
import { askAuth } from './accounts';

/** Follows the latest reset link that was mailed to an address, and gives the login that results. */
export async function followResetLink(email: string) {
  const mail = (await sentMail()).filter(sent => sent.email === email).at(-1);
  if (!mail) throw new Error(`Nothing was mailed to ${email}`);
  const password = newId();
  await askAuth('resetPassword', {
    oobCode: mail.oobCode,
    newPassword: password,
  });
  return { email, password };
}

/** Gets into an account as the owner of its mailbox would. */
export async function claimAddress(email: string) {
  await askAuth('sendOobCode', { requestType: 'PASSWORD_RESET', email });
  return followResetLink(email);
}
