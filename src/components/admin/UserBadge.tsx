import { t } from '@i18n/translate';
import { Badge } from '@ui';

const looks = {
  you: { tone: 'blue', icon: 'person' },
  invited: { tone: 'amber', icon: 'email' },
  lapsed: { tone: 'red', icon: 'clock' },
  oneTime: { tone: 'amber', icon: 'key' },
  inactive: { tone: 'slate', icon: 'deactivate' },
  left: { tone: 'slate', icon: 'signOut' },
} as const;

export const UserBadge = ({ mark }: { mark: keyof typeof looks | null }) =>
  mark && <Badge {...looks[mark]} label={t(`admin.users.marks.${mark}`)} />;
