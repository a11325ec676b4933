import { t } from '@i18n/translate';
import { Screen } from '@ui';

export function HomeScreen() {
  return <Screen title={t('home.title')} />;
}
