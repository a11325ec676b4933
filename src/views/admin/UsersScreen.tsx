import { UserBadge } from '@components/admin/UserBadge';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import {
  Avatar,
  Card,
  Chips,
  DeadEnd,
  Empty,
  List,
  ListRow,
  MenuSheet,
  Row,
  Screen,
  SearchBox,
  useWide,
  type Tool,
} from '@ui';
import { useUsers } from '@viewmodels/admin/useUsers';

export function UsersScreen() {
  const { view, invitation, ...users } = useUsers();
  const wide = useWide();
  const add: Tool = {
    label: t('admin.users.add'),
    icon: 'invite',
    onPress: users.add,
  };
  const controls = (
    <>
      <Chips
        scroll
        label={t('admin.users.show')}
        choices={users.views}
        value={view}
        onChange={users.setView}
      />
      <Row>
        <SearchBox
          placeholder={t('admin.users.search')}
          value={users.text}
          onChange={users.setText}
        />
      </Row>
    </>
  );
  const none = (
    <Empty
      icon="people"
      title={t(`admin.users.empty.${view}.title`)}
      body={t(`admin.users.empty.${view}.body`)}
    />
  );
  return (
    <Screen
      title={t('admin.links.users.title')}
      width="form"
      controls={controls}
      actions={[add]}
      scroll={false}
    >
      <List
        key={view}
        items={users.rows}
        load={users.load}
        empty={users.text ? <DeadEnd kind="noMatch" /> : none}
        renderItem={({
          label,
          profileName,
          email,
          invitedWhen,
          mark,
          open,
        }) => (
          <Card rows>
            <ListRow
              lead={<Avatar name={label} size={42} />}
              title={label}
              detail={
                invitedWhen
                  ? t('admin.users.invitedAs', {
                      email,
                      profile: profileName,
                      when: invitedWhen,
                    })
                  : dotted(profileName, wide && email)
              }
              aside={<UserBadge mark={mark} />}
              onPress={open}
            />
          </Card>
        )}
      />
      {invitation && (
        <MenuSheet
          title={invitation.email}
          onClose={invitation.close}
          actions={[
            {
              label: t('admin.users.resend'),
              icon: 'send',
              onPress: invitation.resend,
            },
            {
              label: t('admin.users.withdraw'),
              icon: 'cancel',
              kind: 'danger',
              onPress: invitation.withdraw,
            },
          ]}
        />
      )}
    </Screen>
  );
}
