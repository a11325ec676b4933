import { useState } from 'react';
import type { z } from 'zod';
import { sceneOf } from '@models/changes/command';
import { attempt } from '@models/changes/draft';
import { accepted, type Result } from '@models/changes/refusal';
import { HOUR } from '@models/core/time';
import { editLabor, laborEditsField, stopClock } from '@models/orders/labor';
import type { ServiceOrder } from '@models/orders/records';
import type { LaborEntry } from '@models/orders/terms';
import { newId } from '@services/device/ids';
import { recordAt } from '@store/records';
import { useEntryForm, type Bound } from '../core/useEntryForm';
import { useTable } from '../core/useRecords';
import { byLabel } from '../core/useSiteChoices';
import { useMember, useWorkspace } from '../core/useWorkspace';
import { thisMinute } from './useOrderForms';

/** A clock that has run for longer than this was probably forgotten. */
const LONG_SHIFT = 10 * HOUR;

export type LaborEdit = z.input<typeof laborEditsField>[number];
export type SaveLabor = (edit: LaborEdit) => Promise<Result<unknown>>;

export function useLaborEntryForm(
  entry: LaborEntry | undefined,
  save: SaveLabor,
  onDone: () => void,
) {
  const colleagues = useTable('colleagues');
  const [initial] = useState(
    () =>
      entry ?? {
        id: newId(),
        userId: null,
        start: thisMinute() - HOUR,
        end: thisMinute(),
      },
  );
  const form = useEntryForm({
    schema: laborEditsField.element,
    initial: { ...initial, removed: false },
    send: save,
    onDone,
  });
  const submitAs = (removed: boolean) => () => {
    form.set('removed', removed);
    return form.submit();
  };
  return {
    form,
    save: submitAs(false),
    remove: submitAs(true),
    people: Object.values(colleagues)
      .filter(({ id, active }) => active || id === entry?.userId)
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort(byLabel),
  };
}

/** Corrections made on the close or cancel sheet, which are saved together with that action. */
export function useEndingLabor(order: ServiceOrder, field: Bound<LaborEdit[]>) {
  const { store } = useWorkspace();
  const { actor } = useMember();
  const edits = field.value ?? [];

  function preview(wanted: LaborEdit[]) {
    const now = Date.now();
    const checked = wanted.map(edit => ({ removed: false, ...edit }));
    return attempt(
      { lookup: ref => recordAt(store.getState().records, ref), partial: true },
      draft =>
        editLabor(
          sceneOf(draft, { actor, changeId: '', at: now, now }),
          stopClock(order.labor, now, checked),
          checked,
        ),
    );
  }

  const save: SaveLabor = async edit => {
    const wanted = [...edits.filter(({ id }) => id !== edit.id), edit];
    const verdict = preview(wanted);
    if (verdict.kind === 'refused')
      return { ok: false, refusal: verdict.refusal };
    field.onChange(wanted);
    return accepted(null);
  };

  const current = preview(edits);
  const running = order.labor.find(
    entry => entry.end === null && !edits.some(({ id }) => id === entry.id),
  );
  return {
    running,
    forgotten: running !== undefined && Date.now() - running.start > LONG_SHIFT,
    labor: current.kind === 'accepted' ? current.value.labor : order.labor,
    save,
  };
}

/** Whether ending the order should ask "Running again?". */
export function useHasOpenDowntime({ id, assetId }: ServiceOrder) {
  const downtime = useTable('assets')[assetId ?? '']?.openDowntime;
  return Boolean(downtime && (downtime.orderId ?? id) === id);
}
