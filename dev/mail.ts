import { sentMail } from '../test/emulators/control';

/** The Auth emulator sends no mail, so each link is printed instead. Gives the function that stops it. */
export async function printMail() {
  const printed = new Set((await sentMail()).map(mail => mail.oobCode));
  const timer = setInterval(async () => {
    for (const { oobCode, email, oobLink } of await sentMail().catch(
      () => [],
    )) {
      if (!printed.has(oobCode)) console.log(`Mail to ${email}: ${oobLink}`);
      printed.add(oobCode);
    }
  }, 2000);
  return () => clearInterval(timer);
}
