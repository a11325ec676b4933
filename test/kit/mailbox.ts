import { sentMail } from '../emulators/control';
import { askAuth } from './accounts';

/** Follows the latest reset link that was mailed to an address, as its owner would. */
export async function followResetLink(email: string, newPassword: string) {
  const mail = (await sentMail()).filter(sent => sent.email === email).at(-1);
  if (!mail) throw new Error(`Nothing was mailed to ${email}`);
  await askAuth('resetPassword', { oobCode: mail.oobCode, newPassword });
}
