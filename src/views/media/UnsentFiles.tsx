import { t } from '@i18n/translate';
import { Card, SectionTitle } from '@ui';
import { useUnsentFiles } from '@viewmodels/media/useUnsentFiles';
import { AttachmentRow } from './AttachmentRow';

/** On the Sync screen: this device's files that the store does not have yet. */
export function UnsentFiles() {
  const files = useUnsentFiles();
  if (files.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('media.unsent.title')} />
      {files.map(attachment => (
        <Card key={attachment.id}>
          <AttachmentRow attachment={attachment} discardable />
        </Card>
      ))}
    </>
  );
}
