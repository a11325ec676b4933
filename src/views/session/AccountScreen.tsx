import { useState } from 'react';
import {
  NewPasswordField,
  PasswordField,
} from '@components/session/CredentialFields';
import { t } from '@i18n/translate';
import {
  Avatar,
  Button,
  Card,
  Column,
  Fact,
  FactGrid,
  ListRow,
  Row,
  Screen,
  Sheet,
  Text,
} from '@ui';
import { useAccount, usePasswordChange } from '@viewmodels/session/useAccount';
import { LeaveSheet, OfferNotes } from './Leaving';

function PasswordSheet({ onClose }: { onClose(): void }) {
  const form = usePasswordChange(onClose);
  return (
    <Sheet
      title={t('session.account.changePassword')}
      form={form}
      submit={{ label: t('common.save'), icon: 'confirm' }}
      onClose={onClose}
    >
      <PasswordField
        label={t('session.currentPassword')}
        {...form.field('current')}
      />
      <NewPasswordField onSubmit={form.submit} {...form.field('password')} />
    </Sheet>
  );
}

export function AccountScreen() {
  const { user, profile, company, departmentNames, ...account } = useAccount();
  const [task, setTask] = useState<'password' | 'leave' | null>(null);
  const close = () => setTask(null);
  const summary = (
    <Card>
      <Row gap="lg">
        <Avatar name={user.name} size={56} />
        <Column gap="none" grow>
          <Text kind="title">{user.name}</Text>
          <Text kind="note" selectable>
            {user.email}
          </Text>
        </Column>
      </Row>
      <FactGrid>
        <Fact
          icon="company"
          label={t('admin.company.one')}
          value={company.name}
        />
        <Fact
          icon="profile"
          label={t('admin.profiles.one')}
          value={profile.name}
        />
        {departmentNames.length > 0 && (
          <Fact
            icon="department"
            label={t('admin.users.departments')}
            value={departmentNames.join(', ')}
          />
        )}
      </FactGrid>
    </Card>
  );

  return (
    <Screen title={t('session.account.title')} width="form" header={summary}>
      <OfferNotes offers={account.offers} />
      <Card rows>
        <ListRow
          icon="key"
          title={t('session.account.changePassword')}
          onPress={() => setTask('password')}
        />
        {account.hasMailbox && (
          <ListRow
            icon="deactivate"
            tone="red"
            title={t('session.leave.action')}
            detail={t('session.leave.hint')}
            onPress={() => setTask('leave')}
          />
        )}
      </Card>
      <Button
        kind="soft"
        icon="signOut"
        label={t('session.signOut.action')}
        onPress={account.signOut}
      />
      {task === 'password' && <PasswordSheet onClose={close} />}
      {task === 'leave' && (
        <LeaveSheet hasUnsent={account.hasUnsent} onClose={close} />
      )}
    </Screen>
  );
}
