import { PriorityField } from '@components/orders/PriorityField';
import { t } from '@i18n/translate';
import { FormCard, Screen } from '@ui';
import { useNewOrder } from '@viewmodels/requests/useDecisionForms';
import { PickedFilesField } from '../media/PickedFilesField';
import { PlanFields } from '../requests/PlanFields';
import { ReportFields } from '../requests/ReportFields';

export function NewOrderScreen({ assetId }: { assetId?: string }) {
  const { form, files, priority } = useNewOrder(assetId);
  return (
    <Screen
      title={t('orders.actions.create')}
      width="form"
      form={form}
      submit={{ label: t('orders.create.action'), icon: 'confirm' }}
    >
      <FormCard icon="order" title={t('requests.form.card')}>
        <ReportFields form={form} />
        <PriorityField {...priority} />
        <PickedFilesField files={files} />
      </FormCard>
      <FormCard
        icon="scheduled"
        title={t('orders.create.plan')}
        hint={t('orders.create.hint')}
      >
        <PlanFields form={form} />
      </FormCard>
    </Screen>
  );
}
