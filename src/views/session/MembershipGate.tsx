import type { ReactNode } from 'react';
import { t } from '@i18n/translate';
import { Button, Text } from '@ui';
import { useMembership } from '@viewmodels/session/useMembership';
import { OfflineFrame } from '../shell/Banner';
import { AccountFrame, Deactivated } from './AccountFrame';

export function MembershipGate({ children }: { children: ReactNode }) {
  const { dismissed, stuck, retry } = useMembership();
  if (!dismissed && !stuck) return children;
  return (
    <OfflineFrame>
      {dismissed ? (
        <Deactivated />
      ) : (
        <AccountFrame title={t('session.stuck.title')}>
          <Text kind="note">{t('session.stuck.body')}</Text>
          <Button label={t('common.retry')} icon="retry" onPress={retry} />
        </AccountFrame>
      )}
    </OfflineFrame>
  );
}
