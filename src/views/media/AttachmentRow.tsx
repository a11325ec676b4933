import { Thumbnail } from '@components/media/Thumbnail';
import { UploadBadge } from '@components/media/UploadBadge';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Attachment, Owner } from '@models/media/records';
import { ButtonRow, Column, Icon, Note, palette, Row, Text, Touch } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { originText, sizeText } from '@viewmodels/media/fileWords';
import { useThumbnail } from '@viewmodels/media/useFileAddress';
import { useDiscardFile } from '@viewmodels/media/useRemoval';
import { useUploadOf } from '@viewmodels/media/useUploads';

interface Props {
  attachment: Attachment;
  /** The record whose files it is shown among, if that is not its own. */
  among?: Owner;
  discardable?: boolean;
}

export function AttachmentRow({
  attachment,
  among: { ownerType, ownerId } = attachment,
  discardable,
}: Props) {
  const { to } = useNavigate();
  const format = useFormat();
  const thumbnail = useThumbnail(attachment);
  const { state, failure } = useUploadOf(attachment);
  const discard = useDiscardFile(attachment);
  return (
    <Column>
      <Touch
        onPress={() =>
          to('Attachment', { ownerType, ownerId, attachmentId: attachment.id })
        }
      >
        <Row gap="md">
          <Thumbnail file={attachment} {...thumbnail} />
          <Column gap="hair" grow>
            <Text kind="strong" lines={2}>
              {attachment.name}
            </Text>
            <Text kind="caption" lines={1}>
              {originText(attachment, format)}
            </Text>
            <Row wrap>
              <Text kind="caption">{sizeText(attachment)}</Text>
              <UploadBadge state={state} />
            </Row>
          </Column>
          <Icon name="next" color={palette.muted} />
        </Row>
      </Touch>
      {failure && (
        <Note text={failure.text} action={!discardable && failure.action} />
      )}
      {failure && discardable && (
        <ButtonRow
          actions={[
            {
              label: t('sync.discard.action'),
              icon: 'remove',
              onPress: discard,
            },
            { ...failure.action, icon: 'retry' },
          ]}
        />
      )}
    </Column>
  );
}
