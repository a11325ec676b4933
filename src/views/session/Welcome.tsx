import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { NewPasswordField } from '@components/session/CredentialFields';
import { t } from '@i18n/translate';
import type { Offer } from '@models/session/calls';
import { Button, ButtonRow, Column, ListRow, Note, palette, Text } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useFirstPassword, useWelcome } from '@viewmodels/session/useWelcome';
import { AccountFrame, Deactivated } from './AccountFrame';
import { LeaveSheet, OfferNotes } from './Leaving';

function FirstPassword({ email }: { email: string }) {
  const form = useFirstPassword(email);
  return (
    <AccountFrame
      title={t('session.firstPassword.title')}
      form={form}
      submit={{ label: t('session.firstPassword.submit') }}
    >
      <Text kind="note">{t('session.firstPassword.body')}</Text>
      <NewPasswordField onSubmit={form.submit} {...form.field('password')} />
    </AccountFrame>
  );
}

function ShutOut({ offers }: { offers: Offer[] }) {
  const [leaving, setLeaving] = useState(false);
  return (
    <Deactivated>
      <OfferNotes offers={offers} />
      <Button
        kind="soft"
        label={t('session.leave.action')}
        onPress={() => setLeaving(true)}
      />
      {leaving && <LeaveSheet onClose={() => setLeaving(false)} />}
    </Deactivated>
  );
}

/** What a signed-in account sees until it is let into a company. */
export function Welcome({ email }: { email: string }) {
  const navigate = useNavigate();
  const { standing, problem, askAgain, join, decline, sendLink, hasMailbox } =
    useWelcome(email);
  if (!standing || standing.status === 'member') {
    return (
      <AccountFrame title={t('session.welcome.title')}>
        <Note
          text={problem}
          action={{ label: t('common.retry'), onPress: askAgain }}
        />
        {!problem && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={palette.accent}
          />
        )}
      </AccountFrame>
    );
  }
  const { status, offers } = standing;
  if (status === 'oneTimePassword') return <FirstPassword email={email} />;
  if (status === 'deactivated')
    return hasMailbox ? <ShutOut offers={offers} /> : <Deactivated />;

  return (
    <AccountFrame title={t('session.welcome.title')}>
      {offers.map(offer => (
        <Column key={offer.companyId} gap="sm">
          <ListRow
            icon="company"
            title={offer.companyName}
            detail={t('session.welcome.invitedAs', { ...offer })}
          />
          <ButtonRow
            actions={[
              {
                label: t('session.welcome.decline'),
                onPress: () => decline(offer),
              },
              {
                label: t('session.welcome.join'),
                icon: 'confirm',
                onPress: () => join(offer),
              },
            ]}
          />
        </Column>
      ))}
      {offers.length === 0 && (
        <Text kind="note">
          {t(
            status === 'unverified'
              ? 'session.welcome.unverified'
              : 'session.welcome.free',
          )}
        </Text>
      )}
      {status === 'unverified' && (
        <Button
          kind="soft"
          icon="email"
          label={t('session.welcome.sendLink')}
          onPress={sendLink}
        />
      )}
      <Button
        kind={offers.length > 0 ? 'plain' : 'main'}
        label={t('session.create.title')}
        onPress={() => navigate.to('CreateCompany')}
      />
    </AccountFrame>
  );
}
