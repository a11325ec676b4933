import { StyleSheet, View } from 'react-native';
import { fileLook } from '@components/media/Thumbnail';
import { UploadBadge } from '@components/media/UploadBadge';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Attachment } from '@models/media/records';
import type { Routes } from '@navigation/params';
import {
  Column,
  corner,
  DeadEnd,
  Empty,
  IconButton,
  Note,
  Row,
  Screen,
  space,
  Text,
} from '@ui';
import { PhotoPreview, PreviewSpinner } from '@ui/preview/PhotoPreview';
import { PdfPreview, VideoPreview } from '@ui/preview/players';
import { useOnline } from '@viewmodels/core/useWorkspace';
import { originText, sizeText } from '@viewmodels/media/fileWords';
import { useFileAmong, useFileViewer } from '@viewmodels/media/useFileViewer';
import { useUploadOf } from '@viewmodels/media/useUploads';

const previews = {
  photo: PhotoPreview,
  video: VideoPreview,
  pdf: PdfPreview,
  document: null,
};

function Content({
  attachment,
  viewer: { format, uri, failed, fail, retry, kept, reachable, noPreview },
}: {
  attachment: Attachment;
  viewer: ReturnType<typeof useFileViewer>;
}) {
  const online = useOnline();
  const { name, createdByName } = attachment;
  const Preview = previews[format];
  if (!reachable) {
    return (
      <Empty
        icon="waiting"
        title={t('media.away.title')}
        body={t('media.away.body', { name: createdByName })}
      />
    );
  }
  if (!Preview)
    return <Empty {...fileLook(attachment)} title={name} body={noPreview} />;
  if (uri) return <Preview uri={uri} label={name} onError={fail} />;
  if (!failed) return <PreviewSpinner />;
  if (!online && !kept) return <DeadEnd kind="offline" />;
  return (
    <Empty
      icon="warning"
      title={t('media.broken.title')}
      body={t('media.broken.body')}
      actions={[
        {
          label: t('scan.tryAgain'),
          icon: 'retry',
          kind: 'soft',
          onPress: retry,
        },
      ]}
    />
  );
}

function FileViewer({
  attachment,
  steps,
}: {
  attachment: Attachment;
  steps: ReturnType<typeof useFileAmong>['steps'];
}) {
  const format = useFormat();
  const viewer = useFileViewer(attachment);
  const { state, failure } = useUploadOf(attachment);
  return (
    <Screen
      title={attachment.name}
      scroll={false}
      tools={[viewer.remove]}
      actions={[viewer.handOver]}
      foot={
        <>
          {failure && <Note {...failure} />}
          <Row>
            <Column gap="hair" grow>
              <Text kind="strong" lines={2}>
                {originText(attachment, format)}
              </Text>
              <Row wrap>
                <Text kind="caption">
                  {dotted(steps && steps.position, sizeText(attachment))}
                </Text>
                <UploadBadge state={state} />
              </Row>
            </Column>
            {steps &&
              (['previous', 'next'] as const).map(way => (
                <IconButton
                  key={way}
                  look="card"
                  icon={way}
                  label={t(`media.${way}`)}
                  {...steps[way]}
                />
              ))}
          </Row>
        </>
      }
    >
      <View key={attachment.id} style={styles.stage}>
        <Content attachment={attachment} viewer={viewer} />
      </View>
    </Screen>
  );
}

export function AttachmentScreen(link: Routes['Attachment']) {
  const { attachment, load, steps } = useFileAmong(link);
  return attachment ? (
    <FileViewer attachment={attachment} steps={steps} />
  ) : (
    <Screen title={t('media.one')} load={load} />
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    margin: space.md,
    overflow: 'hidden',
    borderRadius: corner.xl,
  },
});
