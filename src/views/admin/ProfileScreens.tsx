import { chunk } from 'es-toolkit';
import { SelectField } from '@components/fields';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import type { Profile } from '@models/admin/records';
import {
  Column,
  FormCard,
  Note,
  Screen,
  Sheet,
  Text,
  TextField,
  Well,
} from '@ui';
import { Halves } from '@ui/Halves';
import { useProfileEditor } from '@viewmodels/admin/useProfileEditor';
import { useRecord } from '@viewmodels/core/useRecords';
import { AdminForm } from './AdminForm';
import { PermissionCard } from './PermissionCard';

type Preview = Exclude<ReturnType<typeof useProfileEditor>['preview'], false>;

function LossSheet({ losses, releasesOrders, confirm, cancel }: Preview) {
  return (
    <Sheet
      title={t('admin.profiles.losses.title', { count: losses.length })}
      actions={[
        {
          label: t('admin.profiles.losses.confirm'),
          kind: 'danger',
          onPress: confirm,
        },
      ]}
      onClose={cancel}
    >
      <Text kind="note">{t('admin.profiles.losses.body')}</Text>
      {losses.map(({ id, name, users, lost }) => (
        <Well key={id}>
          <Text kind="strong">
            {dotted(name, t('admin.profiles.users', { count: users }))}
          </Text>
          <Text kind="note">{lost}</Text>
        </Well>
      ))}
      {releasesOrders && (
        <Note tone="amber" text={t('admin.profiles.losses.releases')} />
      )}
    </Sheet>
  );
}

function ProfileEditor({ profile }: { profile?: Profile }) {
  const { form, groups, lockedBecause, preview, remove, ...editor } =
    useProfileEditor(profile);
  const title = profile?.name ?? t('admin.profiles.add');
  const cards = (
    <Halves>
      {chunk(groups, Math.ceil(groups.length / 2)).map((half, side) => (
        <Column key={side}>
          {half.map(group => (
            <PermissionCard
              key={group.area}
              group={group}
              onToggle={lockedBecause ? undefined : editor.toggle}
            />
          ))}
        </Column>
      ))}
    </Halves>
  );
  if (lockedBecause) {
    return (
      <Screen title={title}>
        <Note tone="slate" icon="locked" text={lockedBecause} />
        {cards}
      </Screen>
    );
  }
  return (
    <AdminForm
      title={title}
      width="page"
      other={
        remove && {
          label: t('admin.profiles.delete'),
          icon: 'remove',
          onPress: remove,
        }
      }
      form={{ ...form, submit: editor.save }}
    >
      <FormCard
        icon="profile"
        title={t('admin.profiles.one')}
        hint={t('admin.profiles.cardHint')}
      >
        <Halves>
          <TextField
            label={t('admin.profiles.name')}
            icon="title"
            required
            {...form.field('name')}
          />
          <SelectField
            label={t('admin.profiles.parent')}
            icon="tree"
            required
            choices={editor.parents}
            {...form.field('parentId')}
          />
        </Halves>
      </FormCard>
      {cards}
      {preview && <LossSheet {...preview} />}
    </AdminForm>
  );
}

export const NewProfileScreen = () => <ProfileEditor />;

export function ProfileScreen({ profileId }: { profileId: string }) {
  const { record, load } = useRecord('profiles', profileId);
  return record ? (
    <ProfileEditor profile={record} />
  ) : (
    <Screen title={t('admin.profiles.one')} load={load} />
  );
}
