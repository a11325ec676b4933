import { t } from '@i18n/translate';
import { Badge } from '@ui';

const looks = {
  you: { tone: 'blue', icon: 'person' },
  lapsed: { tone: 'red', icon: 'clock' },
  oneTime: { tone: 'amber', icon: 'key' },
  left: { tone: 'slate', icon: 'signOut' },
} as const;

export type UserMark = keyof typeof looks | null;

export const UserBadge = ({ mark }: { mark: UserMark }) =>
  mark && <Badge {...looks[mark]} label={t(`admin.users.marks.${mark}`)} />;
