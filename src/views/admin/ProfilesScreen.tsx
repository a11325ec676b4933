import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import {
  Card,
  Column,
  Icon,
  ListRow,
  palette,
  Row,
  Screen,
  space,
  Text,
} from '@ui';
import { useProfiles } from '@viewmodels/admin/useProfiles';
import { useNavigate } from '@viewmodels/core/useNavigate';

/** Deeper profiles share the last indent, or a phone would have no room for their names. */
const DEEPEST_INDENT = 5;

export function ProfilesScreen() {
  const { branches, load } = useProfiles();
  const navigate = useNavigate();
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
      {branches.map(({ profile, depth, users, locked }) => (
        <Row
          key={profile.id}
          gap="hair"
          style={
            depth > 0 && {
              marginLeft: (Math.min(depth, DEEPEST_INDENT) - 1) * space.xxl,
            }
          }
        >
          {depth > 0 && <Icon name="child" size={22} color={palette.muted} />}
          <Column grow>
            <Card rows>
              <ListRow
                icon={locked ? 'locked' : 'profile'}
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
