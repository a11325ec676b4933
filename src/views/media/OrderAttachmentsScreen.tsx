import { Fragment } from 'react';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import {
  Card,
  ContextChip,
  Empty,
  Loaded,
  MenuSheet,
  Note,
  Screen,
  SectionTitle,
} from '@ui';
import { useOnline } from '@viewmodels/core/useWorkspace';
import { useAttaching, useAttachments } from '@viewmodels/media/useAttachments';
import { useOrder } from '@viewmodels/orders/useOrder';
import { HeldNote } from '../sync/HeldNote';
import { AttachmentRow } from './AttachmentRow';

export function OrderAttachmentsScreen({ orderId }: { orderId: string }) {
  const online = useOnline();
  const owner = { ownerType: 'order', ownerId: orderId } as const;
  const { load, context, mark } = useOrder(orderId);
  const files = useAttachments(owner);
  const { add, menu } = useAttaching(owner);
  const sections = [
    { title: t('media.onOrder'), ...files.own },
    { title: t('media.fromRequest'), ...files.inherited },
  ].filter(({ records, hasMore }) => records.length > 0 || hasMore);

  return (
    <Screen
      title={t('media.title')}
      width="form"
      load={load}
      header={context && <ContextChip icon="order" label={context} />}
      actions={[add]}
    >
      <HeldNote mark={mark} />
      {sections.map(({ title, records, ...paging }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          {records.map(attachment => (
            <Card key={attachment.id}>
              <AttachmentRow attachment={attachment} among={owner} />
            </Card>
          ))}
          <ShowMore {...paging} />
        </Fragment>
      ))}
      {sections.length === 0 ? (
        <Loaded load={files.load}>
          <Empty
            icon="attachment"
            title={t('media.none')}
            body={t(add ? 'media.firstFile' : 'media.noneBody')}
          />
        </Loaded>
      ) : (
        !online &&
        !files.complete && (
          <Note tone="amber" icon="offline" text={t('media.partial')} />
        )
      )}
      {menu && <MenuSheet {...menu} />}
    </Screen>
  );
}
