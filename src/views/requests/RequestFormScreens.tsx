import { PriorityField } from '@components/orders/PriorityField';
import { t } from '@i18n/translate';
import type { ServiceRequest } from '@models/requests/records';
import type { Routes } from '@navigation/params';
import { ContextChip, FormCard, Screen } from '@ui';
import { useRecord } from '@viewmodels/core/useRecords';
import {
  useNewRequest,
  useRequestEditor,
} from '@viewmodels/requests/useRequestForms';
import { AttachmentsCard } from '../media/AttachmentsCard';
import { PickedFilesField } from '../media/PickedFilesField';
import { ReportFields } from './ReportFields';

export function NewRequestScreen(link: Routes['NewRequest']) {
  const { form, files } = useNewRequest(link);
  return (
    <Screen
      title={t('requests.actions.create')}
      width="form"
      header={
        link.followUpOrderId && (
          <ContextChip icon="followUp" label={t('orders.actions.followUp')} />
        )
      }
      form={form}
      submit={{ label: t('requests.actions.send'), icon: 'send' }}
    >
      <FormCard
        icon="request"
        title={t('requests.form.card')}
        hint={t('requests.form.hint')}
      >
        <ReportFields form={form} onScanned={() => form.set('source', 'qr')} />
        <PriorityField {...form.field('priority')} />
        <PickedFilesField files={files} />
      </FormCard>
    </Screen>
  );
}

function RequestEditor({ request }: { request: ServiceRequest }) {
  const form = useRequestEditor(request);
  return (
    <Screen
      title={t('requests.actions.edit')}
      width="form"
      form={form}
      submit={{ label: t('common.save'), icon: 'confirm' }}
    >
      <FormCard icon="request" title={t('requests.form.card')}>
        <ReportFields form={form} />
        <PriorityField {...form.field('priority')} />
      </FormCard>
      <AttachmentsCard ownerType="request" ownerId={request.id} />
    </Screen>
  );
}

export function EditRequestScreen({ requestId }: { requestId: string }) {
  const { record, load } = useRecord('requests', requestId);
  return record ? (
    <RequestEditor request={record} />
  ) : (
    <Screen title={t('requests.actions.edit')} load={load} />
  );
}
