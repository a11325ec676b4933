import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import type { KpiParams } from '@navigation/params/kpi';
import {
  Card,
  Chips,
  Column,
  Divider,
  ListRow,
  Loaded,
  palette,
  Row,
  Screen,
  Text,
  Well,
} from '@ui';
import { TotalCard } from '@ui/charts/TotalCard';
import { Halves } from '@ui/Halves';
import type { EvidenceList } from '@viewmodels/kpi/useEvidence';
import { useFigure, type Explained } from '@viewmodels/kpi/useFigure';
import { Answered } from './Answered';
import { ChangeMark, TrendChart } from './FigureCards';
import { ScopeChips } from './ScopeChips';

function Explanation({ reading, current, previous }: Explained) {
  const words = `kpi.figures.${reading.figure}` as const;
  return (
    <>
      <Card>
        <Row wrap gap="md">
          <Text kind="figure">{reading.value}</Text>
          <ChangeMark reading={reading} />
        </Row>
        <Text kind="note">{t(`${words}.meaning`)}</Text>
        <TrendChart reading={reading} />
      </Card>
      <TotalCard title={t('kpi.working.title')}>
        <Well>
          <Text kind="caption">{t(`${words}.formula`)}</Text>
          <Text kind="heading" selectable>
            {current.numbers}
          </Text>
          <Text kind="heading" color={palette.accent} selectable>
            {current.result}
          </Text>
        </Well>
        <Well>
          <Text kind="caption">{t('kpi.working.previous', previous)}</Text>
          <Text selectable>{previous.numbers}</Text>
          <Text selectable>{previous.result}</Text>
        </Well>
        <Text kind="caption">{t(`${words}.rule`)}</Text>
      </TotalCard>
    </>
  );
}

function Records({ evidence }: { evidence: EvidenceList }) {
  if (evidence.rows.length === 0)
    return <Text kind="note">{t('kpi.records.none')}</Text>;
  return (
    <>
      <Row justify="space-between">
        <Text kind="overline">{evidence.count}</Text>
        <Text kind="heading">{evidence.total}</Text>
      </Row>
      <Divider />
      <Column gap="none">
        {evidence.rows.map(({ id, amount, ...row }) => (
          <ListRow
            key={id}
            {...row}
            aside={<Text kind="strong">{amount}</Text>}
          />
        ))}
      </Column>
      <ShowMore {...evidence} />
      {evidence.rest && <Text kind="caption">{evidence.rest}</Text>}
    </>
  );
}

export function FigureScreen(params: KpiParams['Figure']) {
  const { title, filters, asking, explained, evidence } = useFigure(params);
  return (
    <Screen
      title={title}
      tools={[
        evidence.save && {
          label: t('kpi.export'),
          icon: 'download',
          onPress: evidence.save,
        },
      ]}
      header={<ScopeChips filters={filters} />}
    >
      <Answered asking={asking}>
        <Halves>
          {explained && <Explanation {...explained} />}
          <TotalCard title={t('kpi.records.title')}>
            {evidence.choices.length > 1 && (
              <Chips
                label={t('kpi.records.title')}
                choices={evidence.choices}
                value={evidence.measure}
                onChange={evidence.choose}
              />
            )}
            {evidence.allowed ? (
              <Loaded load={evidence.load}>
                <Records evidence={evidence} />
              </Loaded>
            ) : (
              <Text kind="note">{t('kpi.records.denied')}</Text>
            )}
          </TotalCard>
        </Halves>
      </Answered>
    </Screen>
  );
}
