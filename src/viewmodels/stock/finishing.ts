import { t, type TextKey } from '@i18n/translate';
import { toast } from '@ui/overlays/toast';

/** What a sheet does once it is saved: says so, and closes. */
export const finishing = (done: TextKey, onClose: () => void) => () => {
  toast(t(done));
  onClose();
};
