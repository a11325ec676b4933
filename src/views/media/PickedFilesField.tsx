import { Thumbnail } from '@components/media/Thumbnail';
import { t } from '@i18n/translate';
import { Button, Field, IconButton, ListRow, MenuSheet } from '@ui';
import { sizeText } from '@viewmodels/media/fileWords';
import { useThumbnail } from '@viewmodels/media/useFileAddress';
import type { PickedFiles } from '@viewmodels/media/usePickedFiles';

function PickedRow({
  file,
  onRemove,
}: {
  file: PickedFiles['list'][number];
  onRemove(): unknown;
}) {
  const thumbnail = useThumbnail({ ...file, id: file.attachmentId });
  return (
    <ListRow
      lead={<Thumbnail file={file} {...thumbnail} />}
      title={file.name}
      detail={sizeText(file)}
      tools={
        <IconButton
          icon="dismiss"
          label={t('media.leaveOut', { name: file.name })}
          onPress={onRemove}
        />
      }
    />
  );
}

export function PickedFilesField({ files }: { files: PickedFiles }) {
  const { list, picking, leaveOut } = files;
  return (
    <Field label={t('media.title')} hint={t('media.limits')}>
      {list.map(file => (
        <PickedRow
          key={file.attachmentId}
          file={file}
          onRemove={() => leaveOut(file)}
        />
      ))}
      <Button
        kind="soft"
        icon="camera"
        label={t('media.addToForm')}
        onPress={picking.start}
      />
      {picking.menu && <MenuSheet {...picking.menu} />}
    </Field>
  );
}
