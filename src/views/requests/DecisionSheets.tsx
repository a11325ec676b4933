import { ReasonField, SelectField } from '@components/fields';
import { PriorityField } from '@components/orders/PriorityField';
import { dotted } from '@i18n/format';
import { t, textsUnder } from '@i18n/translate';
import { Sheet } from '@ui';
import {
  useApproval,
  useRejection,
  type DecisionProps,
} from '@viewmodels/requests/useDecisionForms';
import { PlanFields } from './PlanFields';
import { SiteFields } from './ReportFields';

export function ApproveSheet(props: DecisionProps) {
  const { request, onClose } = props;
  const { form, priority, asksSite } = useApproval(props);
  return (
    <Sheet
      title={t('requests.approve.title')}
      subtitle={dotted(request.title, request.assetTag ?? request.locationName)}
      form={form}
      submit={{ label: t('requests.approve.action'), icon: 'confirm' }}
      onClose={onClose}
    >
      {!request.locationId && <SiteFields form={form} />}
      <PriorityField {...priority} />
      <PlanFields form={form} />
      {asksSite && request.locationId && <SiteFields form={form} />}
    </Sheet>
  );
}

export function RejectSheet(props: DecisionProps) {
  const { form, orders } = useRejection(props);
  const duplicate = form.field('duplicateOfOrderId');
  return (
    <Sheet
      title={t('requests.reject.title')}
      subtitle={props.request.title}
      form={form}
      submit={{
        label: t('requests.reject.action'),
        icon: 'cancel',
        kind: 'danger',
      }}
      onClose={props.onClose}
    >
      <ReasonField
        reasons={textsUnder('requests.reject.reasons')}
        placeholder={t('requests.reject.placeholder')}
        {...form.field('reason')}
      />
      {orders.length > 0 && (
        <SelectField
          icon="duplicate"
          label={t('requests.reject.duplicateOf')}
          hint={t('requests.reject.duplicateHint')}
          placeholder={t('requests.reject.notDuplicate')}
          choices={orders}
          onClear={() => duplicate.onChange(null)}
          {...duplicate}
        />
      )}
    </Sheet>
  );
}
