import { t } from '@i18n/translate';
import { Loaded, Note, type Load } from '@ui';
import { useOnline } from '@viewmodels/core/useWorkspace';

/** Under a history that came from the device, until the server has answered. */
export const StillLoading = ({ load }: { load: Load & { live?: boolean } }) =>
  useOnline() &&
  load.status === 'ready' &&
  !load.live && <Loaded load={{ ...load, status: 'loading' }} />;

/** Offline, a history may have gaps, and must not pass for the whole. */
export const CachedOnlyNote = () =>
  !useOnline() && (
    <Note tone="slate" icon="offline" text={t('assets.detail.cachedOnly')} />
  );
