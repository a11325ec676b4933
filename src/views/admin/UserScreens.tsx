import { UserFacts } from '@components/admin/UserFacts';
import { EmailField, NameField } from '@components/session/CredentialFields';
import { t } from '@i18n/translate';
import type { User } from '@models/admin/records';
import { Button, ChipsField, FormCard, Note, Screen } from '@ui';
import { useNewUser } from '@viewmodels/admin/useNewUser';
import { useUserEditor } from '@viewmodels/admin/useUserEditor';
import { useRecord } from '@viewmodels/core/useRecords';
import { AdminForm } from './AdminForm';
import { LoginDialog } from './LoginDialog';
import { PostFields } from './PostFields';

export function NewUserScreen() {
  const { form, way, setWay, issued, finish } = useNewUser();
  return (
    <AdminForm
      title={t('admin.users.add')}
      form={form}
      submit={{
        label: t('admin.users.submit', { context: way }),
        icon: way === 'email' ? 'send' : 'key',
      }}
    >
      <FormCard
        icon="invite"
        title={t('admin.users.card')}
        hint={t('admin.users.cardHint')}
      >
        <NameField {...form.field('name')} />
        <ChipsField<typeof way>
          label={t('admin.users.way')}
          hint={t('admin.users.wayHint', { context: way })}
          choices={[
            {
              value: 'email',
              label: t('admin.users.ways.email'),
              icon: 'email',
            },
            { value: 'login', label: t('admin.users.ways.login'), icon: 'key' },
          ]}
          value={way}
          onChange={setWay}
        />
        {way === 'email' && (
          <EmailField
            placeholder={t('admin.users.emailExample')}
            autoComplete="off"
            required
            {...form.field('email')}
          />
        )}
        <PostFields form={form} />
      </FormCard>
      {issued && <LoginDialog login={issued} onDone={finish} />}
    </AdminForm>
  );
}

function UserEditor({ user }: { user: User }) {
  const { form, restore, deactivate, renewPassword, issued, ...editor } =
    useUserEditor(user);
  const header = <UserFacts {...editor.facts} />;
  if (!editor.withinReach) {
    return (
      <Screen title={t('admin.users.one')} header={header} width="form">
        <Note tone="slate" icon="locked" text={t('admin.refusals.holdsMore')} />
      </Screen>
    );
  }
  return (
    <AdminForm
      title={t('admin.users.one')}
      header={header}
      form={form}
      other={
        deactivate && {
          label: t('admin.users.deactivate'),
          icon: 'deactivate',
          onPress: deactivate,
        }
      }
    >
      {!user.active && (
        <Note
          tone="amber"
          icon="deactivate"
          text={t(
            user.left ? 'admin.refusals.hasLeft' : 'admin.users.inactiveNote',
          )}
          action={
            restore && { label: t('admin.users.restore'), onPress: restore }
          }
        />
      )}
      <FormCard
        icon="person"
        title={t('admin.users.card')}
        hint={t('admin.users.cardHint')}
      >
        <NameField {...form.field('name')} />
        <PostFields form={form} isSelf={editor.isSelf} />
      </FormCard>
      {renewPassword && (
        <Button
          kind="soft"
          icon="key"
          label={t('admin.login.renew')}
          onPress={renewPassword}
        />
      )}
      {issued && <LoginDialog login={issued} onDone={editor.forgetIssued} />}
    </AdminForm>
  );
}

export function UserScreen({ userId }: { userId: string }) {
  const { record, load } = useRecord('users', userId);
  return record ? (
    <UserEditor user={record} />
  ) : (
    <Screen title={t('admin.users.one')} load={load} />
  );
}
