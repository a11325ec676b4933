import { t } from '@i18n/translate';
import type { IssuedLogin } from '@models/admin/calls';
import { copyText } from '@services/admin/clipboard';

/** Gives whether it was copied: a browser may forbid it. */
export const copyLogin = (login: IssuedLogin) =>
  copyText(t('admin.login.asText', { ...login })).then(
    () => true,
    () => false,
  );
