import { InstantField, NumberField } from '@components/fields';
import { AssigneeField } from '@components/orders/AssigneeField';
import { StepsField } from '@components/orders/StepsField';
import { t } from '@i18n/translate';
import type { FormWith } from '@viewmodels/core/useEntryForm';
import { usePlanAssignees } from '@viewmodels/requests/useDecisionForms';

type Plan = {
  assetId: string;
  assigneeId: string;
  scheduledStart: number;
  deadline: number;
  estimatedHours: number;
  steps: string[];
};

/** Who does a new order, when, and by which steps. */
export function PlanFields({ form: { field } }: { form: FormWith<Plan> }) {
  const assignees = usePlanAssignees(field('assetId').value);
  const assignee = field('assigneeId');
  return (
    <>
      {assignees && (
        <AssigneeField
          choices={assignees}
          hint={assignee.value ? undefined : t('requests.approve.later')}
          {...assignee}
        />
      )}
      {assignee.value ? (
        <InstantField
          required
          label={t('orders.fields.start')}
          {...field('scheduledStart')}
        />
      ) : null}
      <InstantField
        bareDate="end"
        label={t('orders.fields.deadline')}
        hint={t('requests.approve.usual')}
        {...field('deadline')}
      />
      <NumberField
        icon="labor"
        decimals={2}
        unit={t('orders.hoursUnit')}
        label={t('orders.fields.estimatedHours')}
        {...field('estimatedHours')}
      />
      <StepsField {...field('steps')} />
    </>
  );
}
