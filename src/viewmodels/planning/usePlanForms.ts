import { pick } from 'es-toolkit';
import { useState } from 'react';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { dayField } from '@models/core/fields';
import { addDays } from '@models/core/time';
import {
  canOwnPlans,
  intervalField,
  planningCommands,
} from '@models/planning/commands';
import type { PreventivePlan } from '@models/planning/records';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useAssetsByPlace } from '../assets/usePlaceNames';
import { useCommandForm, useVersionedSubmit } from '../core/useCommandForm';
import { useEntryForm } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';
import { useNewId } from '../core/useNewId';
import { useTable } from '../core/useRecords';
import { byLabel } from '../core/useSiteChoices';
import { useMember } from '../core/useWorkspace';

export function useNewPlan(assetId: string | undefined) {
  const navigate = useNavigate();
  const planId = useNewId();
  const form = useCommandForm('plan.create', {
    initial: {
      planId,
      assetIds: assetId ? [assetId] : [],
      title: '',
      intervalDays: null,
      nextDue: useFormat().today,
      checklist: [],
      priority: 'medium',
      estimatedHours: 1,
      ownerId: useMember().actor.id,
    },
    onDone({ assetIds }) {
      toast(t('planning.done.created', { count: assetIds.length }));
      if (assetIds.length === 1) navigate.replace('Plan', { planId });
      else navigate.back();
    },
  });
  useLeaveGuard(form);
  return { form, assets: useAssetsByPlace() };
}

export function useEditPlan(plan: PreventivePlan) {
  const navigate = useNavigate();
  const [initial] = useState({
    ...pick(plan, [
      'title',
      'intervalDays',
      'nextDue',
      'checklist',
      'priority',
      'estimatedHours',
      'ownerId',
    ]),
    planId: plan.id,
  });
  const submit = useVersionedSubmit('plan.edit', initial, navigate.back);
  const form = useEntryForm({
    schema: planningCommands['plan.edit'].input.required({ nextDue: true }),
    initial,
    // An untouched date is not sent, or it would put back one that the daily run has moved on.
    send: ({ nextDue, ...fields }) =>
      submit(
        'plan.edit',
        nextDue === initial.nextDue ? fields : { ...fields, nextDue },
      ),
    onDone() {
      toast(t('planning.done.saved'));
      navigate.back();
    },
  });
  useLeaveGuard(form);
  return form;
}

/** Those who may own a plan, along with whoever owns it now. */
export function useOwnerChoices(ownerId: string | null | undefined) {
  const profiles = useTable('profiles');
  return Object.values(useTable('colleagues'))
    .filter(
      person =>
        person.id === ownerId ||
        canOwnPlans(person, profiles[person.profileId]),
    )
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort(byLabel);
}

/** Spells out the dates that follow from what has been typed. */
export function useRhythmHint(nextDue: unknown, intervalDays: unknown) {
  const format = useFormat();
  const due = dayField.safeParse(nextDue).data;
  const interval = intervalField.safeParse(intervalDays).data;
  if (due && due < format.today) return t('planning.form.past');
  if (!due || !interval) return undefined;
  return t('planning.form.then', {
    first: format.day(addDays(due, interval)),
    second: format.day(addDays(due, 2 * interval)),
  });
}
