import { useState } from 'react';
import { t } from '@i18n/translate';
import { keptQty } from '@models/stock/issuing';
import type { PartRequest } from '@models/stock/records';
import { selectQueue } from '@store/view';
import type { Action } from '@ui/Button';
import { confirm } from '@ui/overlays/confirm';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useSyncMarks, useTable } from '../core/useRecords';
import { useStored } from '../core/useWorkspace';

const steps = [
  ['withdraw', 'undo'],
  ['reject', 'cancel'],
  ['approve', 'confirm'],
  ['issue', 'issue'],
  ['return', 'giveBack'],
] as const;

type Step = (typeof steps)[number][0];
type SheetStep = Exclude<Step, 'withdraw' | 'approve'>;

/** What the user can do with part requests, on any screen that lists them. */
export function usePartActions() {
  const { holds, may, run } = useActions();
  const navigate = useNavigate();
  const marks = useSyncMarks();
  const items = useTable('stockItems');
  const queued = useStored(state => selectQueue(state).waiting);
  const [open, setOpen] = useState<{
    step: SheetStep;
    request: PartRequest;
  } | null>(null);

  async function take(step: Step, request: PartRequest) {
    const input = { partRequestId: request.id };
    if (step === 'approve')
      return run('part.approve', input, t('stock.done.approved'));
    if (step !== 'withdraw') return setOpen({ step, request });
    const sure = await confirm({
      title: t('stock.withdraw.title'),
      body: t('stock.withdraw.body'),
      yes: t('stock.actions.withdraw'),
      no: t('stock.withdraw.keep'),
    });
    return sure && run('part.withdraw', input, t('stock.done.withdrawn'));
  }

  function offers(step: Step, request: PartRequest) {
    // An answer that the server has yet to confirm leaves the status as it was. Only an approval can be built on.
    const answered = queued.some(
      ({ subject, name }) =>
        subject.id === request.id &&
        (name !== 'part.approve' || step === 'approve'),
    );
    if (answered || !may(`part.${step}`, request)) return false;
    if (step === 'return') return keptQty(request) > 0;
    return step !== 'withdraw' || !holds('part.issue');
  }

  return {
    task: open && {
      ...open,
      item: items[open.request.itemId],
      onClose: () => setOpen(null),
    },
    /** All that a request's card or screen shows besides the request itself. */
    on: (request: PartRequest) => ({
      request,
      item: items[request.itemId],
      mark: marks('partRequests', request.id),
      onPress: () => navigate.to('PartRequest', { partRequestId: request.id }),
      actions: steps
        .filter(([step]) => offers(step, request))
        .map(([step, icon]): Action => ({
          icon,
          label: t(`stock.actions.${step}`),
          kind: step === 'issue' ? 'main' : 'soft',
          onPress: () => take(step, request),
        })),
    }),
  };
}

export type OpenPartTask = ReturnType<typeof usePartActions>['task'];
