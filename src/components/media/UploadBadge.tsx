import { t } from '@i18n/translate';
import { Badge } from '@ui';

const looks = {
  waiting: { icon: 'waiting', tone: 'slate' },
  uploading: { icon: 'upload', tone: 'blue' },
  failed: { icon: 'notSynced', tone: 'red' },
  elsewhere: { icon: 'pending', tone: 'amber' },
} as const;

/** Marks a file that the store does not have. */
export function UploadBadge({ state }: { state: keyof typeof looks | null }) {
  return (
    state && <Badge {...looks[state]} label={t(`media.states.${state}`)} />
  );
}
