import { useState } from 'react';
import { assetName, orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { usualDeadline } from '@models/orders/states';
import type { Priority } from '@models/orders/terms';
import type { ServiceRequest } from '@models/requests/records';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useActions } from '../core/useActions';
import { useCommandForm } from '../core/useCommandForm';
import type { Bound } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';
import { useNewId } from '../core/useNewId';
import { useAssetCards } from '../core/useSiteChoices';
import { usePickedFiles } from '../media/usePickedFiles';
import { useAssigneeChoices } from '../orders/useAssigneeChoices';
import { useOpenOrders } from '../orders/useOpenOrders';
import { thisMinute } from '../orders/useOrderForms';

export interface DecisionProps {
  request: ServiceRequest;
  onClose(): void;
}

function usePlanDefaults(priority: Priority) {
  const [now] = useState(thisMinute);
  return {
    initial: {
      orderId: useNewId(),
      priority,
      assigneeId: null,
      scheduledStart: now,
      deadline: usualDeadline(priority, now),
      estimatedHours: 1,
      steps: [],
    },
    /** The deadline follows the priority until it is set by hand. */
    linked: (
      field: Bound<Priority>,
      deadline: Bound<number>,
    ): Bound<Priority> => ({
      ...field,
      onChange(next) {
        if (
          next &&
          field.value &&
          deadline.value === usualDeadline(field.value, now)
        )
          deadline.onChange(usualDeadline(next, now));
        field.onChange(next);
      },
    }),
  };
}

/** Who may be assigned work on this asset, or null if the user may not assign. */
export function usePlanAssignees(assetId: string | null | undefined) {
  const choices = useAssigneeChoices(
    useAssetCards()[assetId ?? '']?.departmentId,
  );
  return useActions().holds('order.schedule') ? choices : null;
}

export function useApproval({ request, onClose }: DecisionProps) {
  const { initial, linked } = usePlanDefaults(request.priority);
  const retired =
    useAssetCards()[request.assetId ?? '']?.lifecycle === 'retired';
  const [opened] = useState(request);
  const form = useCommandForm('request.approve', {
    initial: {
      ...initial,
      requestId: request.id,
      assetId: retired ? null : request.assetId,
      locationId: request.locationId,
    },
    // Left alone, the site is the request's, which its author may yet correct.
    latest: ({ assetId, locationId }) =>
      assetId === opened.assetId && locationId === opened.locationId
        ? { assetId: null, locationId: null }
        : {},
    onGiveWay: onClose,
    onDone() {
      onClose();
      toast(t('requests.done.approved'));
    },
  });
  return {
    form,
    priority: linked(form.field('priority'), form.field('deadline')),
    asksSite: retired || !request.assetId,
  };
}

export function useNewOrder(assetId: string | undefined) {
  const navigate = useNavigate();
  const files = usePickedFiles();
  const { initial, linked } = usePlanDefaults('medium');
  const form = useCommandForm('order.create', {
    initial: {
      ...initial,
      requestId: useNewId(),
      title: '',
      description: '',
      assetId: assetId ?? null,
      locationId: null,
    },
    async onDone({ requestId }) {
      await files.attachTo('request', requestId);
      toast(t('orders.done.created'));
      navigate.back();
    },
  });
  useLeaveGuard({ ...form, dirty: form.dirty || files.count > 0 });
  return {
    form,
    files,
    priority: linked(form.field('priority'), form.field('deadline')),
  };
}

export function useRejection({ request, onClose }: DecisionProps) {
  const form = useCommandForm('request.reject', {
    initial: { requestId: request.id, reason: '', duplicateOfOrderId: null },
    onGiveWay: onClose,
    onDone() {
      onClose();
      toast(t('requests.done.rejected'));
    },
  });
  const nearness = (order: {
    assetId: string | null;
    locationId: string | null;
  }) =>
    Number(order.assetId === request.assetId) +
    Number(order.locationId === request.locationId);
  const orders = [...useOpenOrders().records]
    .sort((a, b) => nearness(b) - nearness(a) || b.number - a.number)
    .map(order => ({
      value: order.id,
      label: `${orderNumber(order)} ${order.title}`,
      hint: assetName(order) ?? order.locationName ?? undefined,
    }));
  return { form, orders };
}
