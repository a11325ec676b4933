import { t } from '@i18n/translate';
import { priorities } from '@models/orders/terms';
import { requestSources, type ServiceRequest } from '@models/requests/records';
import type { Routes } from '@navigation/params';
import { useCountAsUnsaved, useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useCommandForm } from '../core/useCommandForm';
import { useNavigate } from '../core/useNavigate';
import { useNewId } from '../core/useNewId';
import { useOnline } from '../core/useWorkspace';
import { usePickedFiles } from '../media/usePickedFiles';

export function useNewRequest(link: Routes['NewRequest']) {
  const navigate = useNavigate();
  const online = useOnline();
  const files = usePickedFiles();
  const ownId = useNewId();
  const requestId = link.requestId ?? ownId;
  const form = useCommandForm('request.create', {
    initial: {
      requestId,
      title: link.title ?? '',
      description: link.description ?? '',
      priority:
        priorities.find(priority => priority === link.priority) ?? 'medium',
      source: requestSources.find(source => source === link.source) ?? 'form',
      assetId: link.assetId ?? null,
      locationId: link.locationId ?? null,
      followUpOrderId: link.followUpOrderId ?? null,
    },
    async onDone() {
      await files.attachTo('request', requestId);
      if (online) toast(t('requests.done.sent'));
      else toast(t('requests.done.kept'), { tone: 'amber' });
      navigate.replace('Request', { requestId });
    },
  });
  useLeaveGuard({ ...form, dirty: form.dirty || files.count > 0 });
  useCountAsUnsaved(Boolean(link.title));
  return { form, files };
}

export function useRequestEditor({
  id: requestId,
  title,
  description,
  priority,
  assetId,
  locationId,
}: ServiceRequest) {
  const navigate = useNavigate();
  const form = useCommandForm('request.edit', {
    initial: { requestId, title, description, priority, assetId, locationId },
    onGiveWay: navigate.back,
    onDone() {
      toast(t('requests.done.saved'));
      navigate.back();
    },
  });
  useLeaveGuard(form);
  return form;
}
