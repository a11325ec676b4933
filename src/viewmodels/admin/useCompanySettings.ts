import { t } from '@i18n/translate';
import { companySchema } from '@models/admin/calls';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useCall } from '../core/useActions';
import { useEntryForm } from '../core/useEntryForm';
import { useMember } from '../core/useWorkspace';

export function useCompanySettings() {
  const { name, timeZone, currency, laborRate } = useMember().company;
  const call = useCall();
  const form = useEntryForm({
    schema: companySchema,
    initial: { name, timeZone, currency, laborRate },
    send: settings => call('admin.saveCompany', settings),
    onDone(_answer, settings): void {
      form.reset(settings);
      toast(t('admin.company.saved'));
    },
  });
  useLeaveGuard(form);
  const chosen = form.values.currency;
  return {
    form,
    relabelling: chosen !== currency && { from: currency, to: chosen },
  };
}
