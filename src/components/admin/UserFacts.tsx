import type { User } from '@models/admin/records';
import { Avatar, Card, Column, Row, Tag, Text } from '@ui';
import { UserBadge, type UserMark } from './UserBadge';

interface Props {
  user: User;
  profileName: string;
  mark: UserMark;
}

export const UserFacts = ({ user, profileName, mark }: Props) => (
  <Card>
    <Row gap="md">
      <Avatar name={user.name} size={52} />
      <Column gap="xs" grow>
        <Column gap="none">
          <Text role="heading" aria-level={2} kind="heading" lines={2}>
            {user.name}
          </Text>
          <Text kind="caption" selectable>
            {user.email}
          </Text>
        </Column>
        <Row wrap>
          <Tag label={profileName} />
          <UserBadge mark={mark} />
        </Row>
      </Column>
    </Row>
  </Card>
);
