import { t } from '@i18n/translate';
import { Note } from '@ui';
import { useOnline } from '@viewmodels/core/useWorkspace';

/** Offline, a history may have gaps, and must not pass for the whole. */
export const CachedOnlyNote = () =>
  !useOnline() && (
    <Note tone="slate" icon="offline" text={t('assets.detail.cachedOnly')} />
  );
