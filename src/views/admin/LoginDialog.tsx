import { useState } from 'react';
import { t } from '@i18n/translate';
import type { IssuedLogin } from '@models/admin/calls';
import { Dialog, Note, Text, Well } from '@ui';
import { copyLogin } from '@viewmodels/admin/copyLogin';

/** A stray tap outside must not lose the password. */
const stayOpen = () => {};

export function LoginDialog({
  login,
  onDone,
}: {
  login: IssuedLogin;
  onDone(): void;
}) {
  const [copied, setCopied] = useState<boolean>();
  return (
    <Dialog
      icon="key"
      title={t('admin.login.title', { name: login.name })}
      body={t('admin.login.body')}
      onClose={stayOpen}
      actions={[
        {
          label: t(copied ? 'admin.login.copied' : 'admin.login.copy'),
          icon: copied ? 'confirm' : 'copy',
          onPress: () => copyLogin(login).then(setCopied),
        },
        { label: t('common.done'), onPress: onDone },
      ]}
    >
      {(['email', 'password'] as const).map(part => (
        <Well key={part}>
          <Text kind="overline">{t(`admin.login.${part}`)}</Text>
          <Text kind="title" selectable>
            {login[part]}
          </Text>
        </Well>
      ))}
      {copied === false && <Note text={t('admin.login.notCopied')} />}
    </Dialog>
  );
}
