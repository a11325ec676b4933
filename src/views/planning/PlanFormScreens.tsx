import type { ReactNode } from 'react';
import { FieldRow } from '@ui/Halves';
import { DayField, NumberField, SelectField } from '@components/fields';
import { PriorityField } from '@components/orders/PriorityField';
import { StepsField } from '@components/orders/StepsField';
import { AssetsField } from '@components/planning/AssetsField';
import { taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import type { PreventivePlan } from '@models/planning/records';
import { Chips, ContextChip, FormCard, Screen, TextField } from '@ui';
import type { FormWith } from '@viewmodels/core/useEntryForm';
import { useRecord } from '@viewmodels/core/useRecords';
import { useAssetCards } from '@viewmodels/core/useSiteChoices';
import {
  useEditPlan,
  useNewPlan,
  useOwnerChoices,
  useRhythmHint,
} from '@viewmodels/planning/usePlanForms';

const USUAL_INTERVALS = [7, 14, 30, 90, 180, 365];

type Fields = Pick<
  PreventivePlan,
  | 'title'
  | 'checklist'
  | 'priority'
  | 'estimatedHours'
  | 'intervalDays'
  | 'nextDue'
  | 'ownerId'
>;

interface Props {
  title: string;
  action: string;
  header?: ReactNode;
  form: FormWith<Fields> & { problem: string | null; submit(): unknown };
  /** The choice of assets, which only a new plan has. */
  children?: ReactNode;
}

function PlanForm({ title, action, header, form, children }: Props) {
  const interval = form.field('intervalDays');
  const due = form.field('nextDue');
  const owner = form.field('ownerId');
  const rhythm = useRhythmHint(due.value, interval.value);
  const owners = useOwnerChoices(owner.value);
  return (
    <Screen
      title={title}
      header={header}
      width="form"
      form={form}
      submit={{ label: action, icon: 'confirm' }}
    >
      <FormCard
        icon="tool"
        title={t('planning.form.what')}
        hint={t('planning.form.whatHint')}
      >
        <TextField
          required
          icon="title"
          label={t('orders.fields.title')}
          placeholder={t('planning.form.titlePlaceholder')}
          {...form.field('title')}
        />
        {children}
        <StepsField {...form.field('checklist')} />
        <PriorityField {...form.field('priority')} />
        <NumberField
          required
          icon="labor"
          label={t('orders.fields.estimatedHours')}
          unit={t('orders.hoursUnit')}
          decimals={2}
          {...form.field('estimatedHours')}
        />
      </FormCard>
      <FormCard
        icon="plan"
        title={t('planning.form.when')}
        hint={t('planning.form.whenHint')}
      >
        <NumberField
          required
          icon="repeat"
          label={t('planning.fields.interval')}
          unit={t('planning.fields.days')}
          {...interval}
        />
        <Chips
          label={t('planning.form.usual')}
          choices={USUAL_INTERVALS.map(count => ({
            value: count,
            label: t('common.time.days', { count }),
          }))}
          {...interval}
        />
        <FieldRow>
          <DayField
            required
            label={t('planning.fields.nextDue')}
            hint={rhythm}
            {...due}
          />
          <SelectField
            icon="person"
            label={t('planning.fields.owner')}
            hint={t('planning.form.ownerHint')}
            choices={owners}
            {...owner}
          />
        </FieldRow>
      </FormCard>
    </Screen>
  );
}

export function NewPlanScreen({ assetId }: { assetId?: string }) {
  const { form, assets } = useNewPlan(assetId);
  return (
    <PlanForm
      title={t('planning.actions.create')}
      action={t('planning.form.create', {
        count: form.values.assetIds?.length ?? 0,
      })}
      form={form}
    >
      <AssetsField choices={assets} {...form.field('assetIds')} />
    </PlanForm>
  );
}

function PlanEditor({ plan }: { plan: PreventivePlan }) {
  const asset = useAssetCards()[plan.assetId];
  return (
    <PlanForm
      title={t('planning.actions.edit')}
      action={t('common.save')}
      header={asset && <ContextChip icon="asset" label={taggedName(asset)} />}
      form={useEditPlan(plan)}
    />
  );
}

export function EditPlanScreen({ planId }: { planId: string }) {
  const { record: plan, load } = useRecord('plans', planId);
  return plan ? (
    <PlanEditor plan={plan} />
  ) : (
    <Screen title={t('planning.actions.edit')} load={load} />
  );
}
