import { t } from '@i18n/translate';
import { Note } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';

/** On a record's own screen: points to its changes that the server refused. */
export function HeldNote({ mark }: { mark: 'waiting' | 'held' | undefined }) {
  const navigate = useNavigate();
  return (
    mark === 'held' && (
      <Note
        icon="notSynced"
        text={t('orders.detail.held')}
        action={{
          label: t('sync.review'),
          onPress: () => navigate.to('Outbox'),
        }}
      />
    )
  );
}
