import { t } from '@i18n/translate';
import { Button } from '@ui';

export function ShowMore({
  hasMore,
  loadMore,
}: {
  hasMore: boolean;
  loadMore(): unknown;
}) {
  return (
    hasMore && (
      <Button kind="soft" label={t('common.showMore')} onPress={loadMore} />
    )
  );
}
