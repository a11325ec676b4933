import { t } from '@i18n/translate';
import type { Attachment } from '@models/media/records';
import { uploadsOf } from '@sync/media';
import { toast } from '@ui/overlays/toast';
import { provided, useSignal, useWorkspace } from '../core/useWorkspace';

export const useUploads = () => provided(uploadsOf(useWorkspace()), 'uploads');

/** Where a file's bytes are, as this device sees it, and the way out of a failed upload. */
export function useUploadOf({ id, uploadState }: Attachment) {
  const { mediaStore } = useWorkspace();
  const uploads = useUploads();
  const kept = useSignal(uploads.keptAt).has(id);
  const progress = useSignal(uploads.progress)[id] ?? 'waiting';
  const unsent = kept ? progress : 'elsewhere';
  const state = uploadState === 'uploaded' ? null : unsent;
  const reason = t('media.failure', { context: mediaStore ? null : 'noStore' });
  return {
    state,
    failure: state === 'failed' && {
      text: reason,
      action: {
        label: t('common.retry'),
        onPress() {
          if (mediaStore) void uploads.retry([id]);
          else toast(reason, { tone: 'red' });
        },
      },
    },
  } as const;
}
