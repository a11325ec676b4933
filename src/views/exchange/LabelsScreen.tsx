import { SelectField } from '@components/fields';
import { t } from '@i18n/translate';
import { ChipsField, Empty, FormCard, Screen } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useLabelPrint } from '@viewmodels/exchange/useLabels';
import { useLabelScope } from '@viewmodels/exchange/useLabelScope';
import { PaperFields } from './PaperFields';

const SCOPES = ['assets', 'locations'] as const;

export function LabelsScreen() {
  const navigate = useNavigate();
  const { load, chosen, empty, catchingUp, scope, department } =
    useLabelScope();
  const print = useLabelPrint(chosen);
  const title = t('exchange.labels.title');

  if (empty) {
    const mayAdd = navigate.mayOpen('NewAsset');
    return (
      <Screen title={title} load={load}>
        <Empty
          icon="qr"
          title={t('exchange.labels.empty.title')}
          body={t('exchange.labels.empty.body')}
          actions={[
            mayAdd && {
              label: t('exchange.import.title', { context: 'assets' }),
              icon: 'upload',
              onPress: () => navigate.to('Import', { kind: 'assets' }),
            },
            mayAdd && {
              label: t('exchange.labels.empty.add'),
              icon: 'add',
              onPress: () => navigate.to('NewAsset'),
            },
          ]}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      width="form"
      actions={[
        {
          label: t('exchange.labels.action'),
          icon: 'download',
          disabled: !print.ready || catchingUp,
          onPress: print.save,
        },
      ]}
    >
      <FormCard
        icon="qr"
        title={catchingUp ? t('common.loading') : print.summary}
        hint={t('exchange.labels.hint')}
      >
        <ChipsField
          label={t('exchange.labels.scope')}
          choices={SCOPES.map(value => ({
            value,
            label: t(`exchange.labels.scopes.${value}`),
          }))}
          {...scope}
        />
        {scope.value === 'assets' && (
          <SelectField
            label={t('exchange.fields.department')}
            icon="department"
            {...department}
          />
        )}
        <PaperFields print={print} />
      </FormCard>
    </Screen>
  );
}
