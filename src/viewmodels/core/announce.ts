import { refusalText } from '@i18n/translate';
import type { Result } from '@models/changes/refusal';
import { toast } from '@ui/overlays/toast';

/** Says how a call from a button went, and gives whether it went through. */
export function announce(result: Result<unknown>, done?: string) {
  if (!result.ok) toast(refusalText(result.refusal), { tone: 'red' });
  else if (done) toast(done);
  return result.ok;
}
