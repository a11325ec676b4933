import { t } from '@i18n/translate';
import type { ImportKind } from '@models/exchange/calls';
import { Card, DeadEnd, Empty, ListRow, Note, Screen } from '@ui';
import { useExchangeRights } from '@viewmodels/exchange/useHoldings';
import { useImport } from '@viewmodels/exchange/useImport';
import { ImportReviewStep } from './ImportReviewStep';
import { ImportRunStep } from './ImportRunStep';

export function ImportScreen({ kind }: { kind: ImportKind }) {
  return useExchangeRights().imports.includes(kind) ? (
    <ImportSteps key={kind} kind={kind} />
  ) : (
    <Screen title={t('exchange.import.title')}>
      <DeadEnd kind="denied" />
    </Screen>
  );
}

function ImportSteps({ kind }: { kind: ImportKind }) {
  const importing = useImport(kind);
  const { file, run, choose } = importing;
  const title = t('exchange.import.title', { context: kind });

  if (run)
    return (
      <ImportRunStep
        title={title}
        run={run}
        onStop={importing.stop}
        onResume={importing.resume}
        onChoose={choose}
      />
    );
  if (file)
    return (
      <ImportReviewStep
        key={file.turn}
        title={title}
        kind={kind}
        file={file}
        onChoose={choose}
        onStart={importing.start}
      />
    );

  return (
    <Screen title={title} width="form">
      <Note text={importing.problem} />
      <Card>
        <Empty
          icon="spreadsheet"
          title={t('exchange.import.start.title')}
          body={t('exchange.import.start.body', { context: kind })}
          actions={[
            {
              label: t('exchange.import.start.choose'),
              icon: 'upload',
              onPress: choose,
            },
            {
              label: t('exchange.import.start.template'),
              icon: 'download',
              onPress: importing.saveTemplate,
            },
          ]}
        />
      </Card>
      <Card rows>
        <ListRow
          icon="document"
          title={t('exchange.import.start.formats')}
          detail={t('exchange.import.start.formatsDetail', importing.limits)}
        />
        <ListRow
          icon="link"
          title={t('exchange.import.start.columns')}
          detail={t('exchange.import.start.columnsDetail')}
        />
        <ListRow
          icon="repeat"
          title={t('exchange.import.start.again')}
          detail={t('exchange.import.start.againDetail')}
        />
      </Card>
    </Screen>
  );
}
