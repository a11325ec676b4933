import { capitalised, dotted, type Format } from '@i18n/format';
import { t } from '@i18n/translate';
import { MEGABYTE } from '@models/media/checkFile';
import type { Attachment, FileFacts } from '@models/media/records';

const KILOBYTE = 1024;

export const sizeText = ({ size, seconds }: FileFacts) =>
  dotted(
    seconds !== null && t('media.seconds', { seconds }),
    size < MEGABYTE
      ? t('media.sizes.kilobytes', { size: Math.ceil(size / KILOBYTE) })
      : t('media.sizes.megabytes', {
          size: Number((size / MEGABYTE).toFixed(1)),
        }),
  );

export const originText = (attachment: Attachment, format: Format) =>
  dotted(
    capitalised(format.stamp(attachment.createdAt)),
    attachment.createdByName,
  );
