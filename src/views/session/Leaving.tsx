import { PasswordField } from '@components/session/CredentialFields';
import { t } from '@i18n/translate';
import type { Offer } from '@models/session/calls';
import { Note, Sheet, Text } from '@ui';
import { useLeaving } from '@viewmodels/session/useAccount';

/** Invitations that cannot be accepted without leaving first. */
export const OfferNotes = ({ offers }: { offers: Offer[] }) =>
  offers.map(({ companyId, companyName }) => (
    <Note
      key={companyId}
      tone="blue"
      icon="email"
      title={t('session.account.invitedTitle', { companyName })}
      text={t('session.account.invited')}
    />
  ));

export function LeaveSheet({
  hasUnsent = false,
  onClose,
}: {
  hasUnsent?: boolean;
  onClose(): void;
}) {
  const form = useLeaving(hasUnsent);
  return (
    <Sheet
      title={t('session.leave.title')}
      form={form}
      submit={{ label: t('session.leave.submit'), kind: 'danger' }}
      onClose={onClose}
    >
      <Text kind="note">{t('session.leave.body')}</Text>
      <PasswordField {...form.field('current')} />
    </Sheet>
  );
}
