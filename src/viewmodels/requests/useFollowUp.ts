import { t } from '@i18n/translate';
import type { WorkSite } from '@models/orders/terms';
import type { Action } from '@ui/Button';
import { useNavigate } from '../core/useNavigate';

/** Gives the button that starts a new request from an order that has ended. */
export function useFollowUp() {
  const { to, mayOpen } = useNavigate();
  return (
    followUpOrderId: string,
    { title, assetId, locationId }: WorkSite & { title: string },
  ): Action | false =>
    mayOpen('NewRequest') && {
      label: t('orders.actions.followUp'),
      icon: 'followUp',
      onPress: () =>
        to('NewRequest', {
          followUpOrderId,
          title,
          assetId: assetId ?? undefined,
          locationId: locationId ?? undefined,
        }),
    };
}
