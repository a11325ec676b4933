import { t } from '@i18n/translate';
import { Button, Note, TextField } from '@ui';
import { useSignIn } from '@viewmodels/session/useSignIn';
import { GateFrame } from './GateFrame';

export function SignInScreen() {
  const form = useSignIn();
  return (
    <GateFrame title={t('session.signIn.title')}>
      <TextField
        label={t('session.email')}
        placeholder={t('session.emailPlaceholder')}
        icon="email"
        inputMode="email"
        autoComplete="username"
        {...form.field('email')}
      />
      <TextField
        label={t('session.password')}
        icon="password"
        secret
        autoComplete="current-password"
        onSubmit={form.submit}
        {...form.field('password')}
      />
      <Note text={form.problem} />
      <Button label={t('session.signIn.title')} onPress={form.submit} />
    </GateFrame>
  );
}
