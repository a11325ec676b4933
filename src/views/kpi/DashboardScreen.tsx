import { useState } from 'react';
import { t } from '@i18n/translate';
import type { Figure } from '@models/kpi/figures';
import type { ScopeParams } from '@navigation/params/kpi';
import {
  Button,
  Chips,
  Column,
  Empty,
  Note,
  Row,
  Screen,
  Text,
  useDesk,
} from '@ui';
import { Ranking } from '@ui/charts/Ranking';
import { TotalCard } from '@ui/charts/TotalCard';
import { Halves } from '@ui/Halves';
import { useDashboard, type Board } from '@viewmodels/kpi/useDashboard';
import { Answered } from './Answered';
import { DepartmentsCard } from './DepartmentsCard';
import { CostCard, FigureCard, TrendChart } from './FigureCards';
import { ScopeChips } from './ScopeChips';

const RELIABILITY = ['availability', 'mtbf', 'mttr'] as const;

function ReliabilityCard({ board }: { board: Board }) {
  const [figure, setFigure] = useState<Figure>('availability');
  const reading = board.reading(figure);
  return (
    <TotalCard title={reading.trendName} fills>
      <Chips
        label={t('kpi.figure')}
        choices={RELIABILITY.map(value => ({
          value,
          label: t(`kpi.figures.${value}.name`),
        }))}
        value={figure}
        onChange={setFigure}
      />
      <TrendChart reading={reading} />
    </TotalCard>
  );
}

function Figures({ board }: { board: Board }) {
  const desk = useDesk();
  const card = (figure: Figure) => ({
    reading: board.reading(figure),
    onPress: () => board.open(figure),
  });
  const cards = (...figures: Figure[]) => (
    <Row wrap gap="md" align="stretch">
      {figures.map(figure => (
        <FigureCard key={figure} {...card(figure)} />
      ))}
    </Row>
  );
  return (
    <>
      {desk
        ? cards(...RELIABILITY, 'backlog', 'onTime')
        : cards(...RELIABILITY, 'backlog')}
      <Halves>
        <CostCard {...card('cost')} />
        <ReliabilityCard board={board} />
      </Halves>
      {!desk && cards('onTime')}
      <Halves>
        {board.rankings.map(({ title, hint, ...ranking }) => (
          <TotalCard key={title} title={title} hint={hint} fills>
            <Ranking {...ranking} />
          </TotalCard>
        ))}
      </Halves>
      {board.departments.length > 1 && <DepartmentsCard {...board} />}
    </>
  );
}

export function DashboardScreen(params: ScopeParams) {
  const { filters, asking, board, unsent, addAsset } = useDashboard(params);
  return (
    <Screen
      title={t('kpi.title')}
      tools={[
        board && {
          label: t('kpi.export'),
          icon: 'download',
          kind: 'soft',
          onPress: board.save,
        },
      ]}
      header={<ScopeChips filters={filters} />}
    >
      <Answered asking={asking}>
        <Note tone="amber" text={unsent} />
        {board ? (
          <>
            <Figures board={board} />
            <Row>
              <Column grow>
                <Text kind="caption">{board.footnote}</Text>
              </Column>
              <Button
                kind="plain"
                icon="retry"
                label={t('kpi.refresh')}
                onPress={asking.load.retry}
              />
            </Row>
          </>
        ) : filters.narrowed ? (
          <Empty
            icon="search"
            title={t('kpi.noMatch.title')}
            body={t('kpi.noMatch.body')}
            actions={[
              { label: t('kpi.noMatch.reset'), onPress: filters.reset },
            ]}
          />
        ) : (
          <Empty
            icon="dashboard"
            title={t('kpi.empty.title')}
            body={t('kpi.empty.body')}
            actions={[
              addAsset && {
                label: t('kpi.empty.add'),
                icon: 'add',
                onPress: addAsset,
              },
            ]}
          />
        )}
      </Answered>
    </Screen>
  );
}
