import type { ReactNode } from 'react';
import { t } from '@i18n/translate';
import { Button, Column, Divider, Row, Text } from '@ui';
import { useSession } from '@viewmodels/core/useWorkspace';
import { useSignedIn } from '@viewmodels/session/useStanding';
import { GateFrame, type GateFrameProps } from './GateFrame';

/** For someone who is signed in but kept outside. There is always a way to sign out. */
export function AccountFrame(props: Omit<GateFrameProps, 'foot'>) {
  const { signOut } = useSession();
  const email = useSignedIn()?.email;
  const foot = (
    <>
      <Divider />
      <Row>
        <Column grow>
          <Text kind="caption">{t('session.signedInAs', { email })}</Text>
        </Column>
        <Button
          kind="plain"
          icon="signOut"
          label={t('session.signOut.action')}
          onPress={signOut}
        />
      </Row>
    </>
  );
  return <GateFrame {...props} foot={foot} />;
}

export const Deactivated = ({ children }: { children?: ReactNode }) => (
  <AccountFrame title={t('session.deactivated.title')}>
    <Text kind="note">{t('session.deactivated.body')}</Text>
    {children}
  </AccountFrame>
);
