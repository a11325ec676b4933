import { t } from '@i18n/translate';
import { Badge } from '@ui';

/** Marks a record that has changes the server has not applied. */
export function SyncBadge({ mark }: { mark: 'waiting' | 'held' | undefined }) {
  if (!mark) return null;
  return mark === 'held' ? (
    <Badge tone="red" icon="notSynced" label={t('sync.notSynced')} />
  ) : (
    <Badge tone="slate" icon="waiting" label={t('sync.waiting')} />
  );
}
