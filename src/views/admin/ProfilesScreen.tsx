import { TreeLines } from '@components/admin/TreeLines';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { Card, Column, ListRow, Row, Screen, Text } from '@ui';
import { useProfiles } from '@viewmodels/admin/useProfiles';
import { useNavigate } from '@viewmodels/core/useNavigate';

export function ProfilesScreen() {
  const { branches, load } = useProfiles();
  const navigate = useNavigate();
  const depths = branches.map(branch => branch.depth);
  return (
    <Screen
      title={t('admin.links.profiles.title')}
      width="form"
      load={load}
      actions={[
        {
          label: t('admin.profiles.add'),
          icon: 'add',
          onPress: () => navigate.to('NewProfile'),
        },
      ]}
    >
      <Text kind="note">{t('admin.profiles.intro')}</Text>
      {branches.map(({ profile, depth, users, locked }, index) => (
        <Row key={profile.id} gap="none">
          <TreeLines depth={depth} below={depths.slice(index + 1)} />
          <Column grow>
            <Card rows>
              <ListRow
                icon={locked ? 'locked' : undefined}
                title={profile.name}
                detail={dotted(
                  t('admin.profiles.permissions', {
                    count: profile.permissions.length,
                  }),
                  t('admin.profiles.users', { count: users }),
                )}
                onPress={() =>
                  navigate.to('Profile', { profileId: profile.id })
                }
              />
            </Card>
          </Column>
        </Row>
      ))}
    </Screen>
  );
}
