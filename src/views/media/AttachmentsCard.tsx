import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import { Button, Card, Column, MenuSheet, Note, Text } from '@ui';
import { useAttaching, useAttachments } from '@viewmodels/media/useAttachments';
import { AttachmentRow } from './AttachmentRow';

export function AttachmentsCard(owner: {
  ownerType: 'request' | 'asset';
  ownerId: string;
}) {
  const { readable, all, own, load } = useAttachments(owner);
  const { add, menu } = useAttaching(owner);
  if (!readable) return null;
  return (
    <Card>
      <Column>
        <Text role="heading" aria-level={2} kind="heading">
          {t('media.title')}
        </Text>
        {all.map(attachment => (
          <AttachmentRow key={attachment.id} attachment={attachment} />
        ))}
        <ShowMore {...own} />
        {load.status === 'failed' ? (
          <Note
            text={t('common.states.failed.title')}
            action={{ label: t('common.retry'), onPress: load.retry }}
          />
        ) : (
          all.length === 0 && (
            <Text kind="note">
              {load.status === 'offline'
                ? t('media.partial')
                : load.status === 'loading'
                  ? t('common.loading')
                  : t(add ? 'media.limits' : 'media.noneBody')}
            </Text>
          )
        )}
        {add && <Button kind="soft" {...add} />}
      </Column>
      {menu && <MenuSheet {...menu} />}
    </Card>
  );
}
