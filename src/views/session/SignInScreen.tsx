import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmailField,
  PasswordField,
} from '@components/session/CredentialFields';
import { t } from '@i18n/translate';
import { Button, Note, Row, Sheet, space, Text } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useResetLink, useSignIn } from '@viewmodels/session/useSignIn';
import { useSignedIn } from '@viewmodels/session/useStanding';
import { GateFrame } from './GateFrame';
import { Welcome } from './Welcome';

function ResetSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { form, sentTo } = useResetLink(email);
  return sentTo ? (
    <Sheet
      title={t('session.reset.sentTitle')}
      actions={[{ label: t('common.done'), onPress: onClose }]}
      onClose={onClose}
    >
      <Note
        tone="green"
        icon="email"
        text={t('session.reset.sent', { email: sentTo })}
      />
    </Sheet>
  ) : (
    <Sheet
      title={t('session.reset.title')}
      form={form}
      submit={{ label: t('session.reset.send'), icon: 'send' }}
      onClose={onClose}
    >
      <Text kind="note">{t('session.reset.body')}</Text>
      <EmailField onSubmit={form.submit} {...form.field('email')} />
    </Sheet>
  );
}

function SignInForm() {
  const form = useSignIn();
  const navigate = useNavigate();
  const [resetting, setResetting] = useState(false);
  return (
    <GateFrame
      title={t('session.signIn.title')}
      form={form}
      submit={{ label: t('session.signIn.title') }}
      foot={
        <Row wrap gap="none" justify="center" style={styles.link}>
          <Text kind="note">{t('session.signIn.newHere')}</Text>
          <Button
            kind="plain"
            label={t('session.create.title')}
            onPress={() => navigate.to('CreateCompany')}
          />
        </Row>
      }
    >
      <EmailField {...form.field('email')} />
      <PasswordField onSubmit={form.submit} {...form.field('password')} />
      <Button
        kind="plain"
        label={t('session.signIn.forgot')}
        onPress={() => setResetting(true)}
        style={[styles.link, styles.forgot]}
      />
      {resetting && (
        <ResetSheet
          email={form.values.email ?? ''}
          onClose={() => setResetting(false)}
        />
      )}
    </GateFrame>
  );
}

export function SignInScreen() {
  const account = useSignedIn();
  return account ? (
    <Welcome key={account.userId} email={account.email} />
  ) : (
    <SignInForm />
  );
}

// A link keeps its full touch target, and gives the spare room back.
const styles = StyleSheet.create({
  link: { marginVertical: -space.sm },
  forgot: { alignSelf: 'flex-end', marginRight: -space.sm },
});
