import { useState } from 'react';
import { t } from '@i18n/translate';
import { isOpen } from '@models/orders/states';
import type { ServiceRequest } from '@models/requests/records';
import { recordAt } from '@store/records';
import { selectQueue } from '@store/view';
import type { Action, Offered } from '@ui/Button';
import { confirm } from '@ui/overlays/confirm';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useRecord, useSyncMarks } from '../core/useRecords';
import { useOnline, useStored } from '../core/useWorkspace';
import { useFollowUp } from './useFollowUp';

export function useRequest(requestId: string) {
  const { may, run } = useActions();
  const navigate = useNavigate();
  const followUp = useFollowUp();
  const { record: request, load } = useRecord('requests', requestId);
  const mark = useSyncMarks()('requests', requestId);
  const deciding = useAwaitsApproval()(requestId);
  const online = useOnline();
  const arrived = useStored(({ records }) =>
    Boolean(recordAt(records, { collection: 'requests', id: requestId })),
  );
  const [task, setTask] = useState<'approve' | 'reject' | null>(null);

  async function withdraw() {
    const question = {
      title: t('requests.withdraw.title'),
      body: t('requests.withdraw.body'),
      yes: t('requests.actions.withdraw'),
      no: t('requests.withdraw.keep'),
    };
    if (await confirm({ ...question, danger: true }))
      await run(
        'request.withdraw',
        { requestId },
        t('requests.done.withdrawn'),
      );
  }

  function actionsOn(current: ServiceRequest): Offered<Action> {
    const { orderId, progress } = current;
    return [
      may('request.withdraw', current) && {
        label: t('requests.actions.withdraw'),
        icon: 'undo',
        onPress: withdraw,
      },
      may('request.edit', current) && {
        label: t('requests.actions.edit'),
        icon: 'edit',
        onPress: () => navigate.to('EditRequest', { requestId }),
      },
      may('request.reject', current) && {
        label: t('requests.actions.reject'),
        icon: 'cancel',
        onPress: () => setTask('reject'),
      },
      may('request.approve', current) && {
        label: t('requests.actions.approve'),
        icon: 'confirm',
        onPress: () => setTask('approve'),
      },
      orderId !== null &&
        progress &&
        !isOpen(progress) &&
        followUp(orderId, current),
      orderId !== null &&
        navigate.mayOpen('Order') && {
          label: t('requests.actions.openOrder'),
          icon: 'order',
          onPress: () => navigate.to('Order', { orderId }),
        },
    ];
  }

  return {
    request,
    load,
    mark,
    deciding,
    unsent: !arrived && (!online || mark === 'held'),
    task,
    closeTask: () => setTask(null),
    actions: request && !deciding ? actionsOn(request) : [],
  };
}

/** Tells whether this device's approval of a request is still on its way to the server. */
export function useAwaitsApproval() {
  const { waiting } = useStored(selectQueue);
  return (requestId: string) =>
    waiting.some(
      ({ name, subject }) =>
        name === 'request.approve' && subject.id === requestId,
    );
}
