import { Tallies } from '@components/exchange/Tallies';
import { Outcome } from '@components/assets/Outcome';
import { refusalText, t } from '@i18n/translate';
import {
  Card,
  Column,
  Note,
  Screen,
  Text,
  type Action,
  type Offered,
} from '@ui';
import { ProgressBar } from '@ui/ProgressBar';
import { useNavigate } from '@viewmodels/core/useNavigate';
import type { ImportRun } from '@viewmodels/exchange/useImport';
import { Findings, rowsIn } from './Findings';

interface Props {
  title: string;
  run: ImportRun;
  onStop(): unknown;
  onResume(): unknown;
  onChoose(): unknown;
}

const looks = {
  running: { icon: 'upload', tone: 'blue' },
  stopped: { icon: 'pause', tone: 'amber' },
  done: { icon: 'confirm', tone: 'green' },
} as const;

export function ImportRunStep({
  title,
  run,
  onStop,
  onResume,
  onChoose,
}: Props) {
  const navigate = useNavigate();
  const { state, progress, batch } = run;
  const { kind: context } = batch;
  const problems = [
    ...progress.refused.map(({ line, refusal }) => ({
      line,
      column: '',
      cause: refusalText(refusal),
    })),
    ...run.problems,
  ];
  const sent = t('exchange.import.run.progress', {
    sent: progress.sent,
    total: batch.rows.length,
  });
  const actions: Record<typeof state, Offered<Action>> = {
    running: [
      {
        label: t('exchange.import.run.stop'),
        icon: 'stop',
        kind: 'soft',
        onPress: onStop,
      },
    ],
    stopped: [
      {
        label: t('exchange.import.run.resume'),
        icon: 'start',
        onPress: onResume,
      },
    ],
    done: [
      {
        label: t('exchange.import.run.open', { context }),
        onPress: () => navigate.to(context === 'assets' ? 'Assets' : 'Stock'),
      },
      context === 'assets' &&
        navigate.mayOpen('Labels') && {
          label: t('exchange.import.run.labels'),
          icon: 'print',
          onPress: () => navigate.replace('Labels'),
        },
    ],
  };

  return (
    <Screen
      title={title}
      width="form"
      tools={[
        state !== 'running' && {
          label: t('exchange.import.another'),
          icon: 'upload',
          onPress: onChoose,
        },
      ]}
      foot={run.problem && <Note text={run.problem} />}
      actions={actions[state]}
    >
      <Card>
        <Outcome
          {...looks[state]}
          title={t(`exchange.import.run.${state}`)}
          detail={t(`exchange.import.run.${state}Body`, { context })}
        />
        {state !== 'done' && (
          <Column gap="xs">
            <ProgressBar
              label={sent}
              done={progress.sent}
              total={batch.rows.length}
            />
            <Text kind="caption">{sent}</Text>
          </Column>
        )}
        <Tallies
          tallies={[
            {
              label: t('exchange.import.counts.created'),
              count: progress.created,
              tone: 'green',
            },
            batch.update && {
              label: t('exchange.import.counts.updated'),
              count: progress.updated,
              tone: 'blue',
            },
            progress.unchanged > 0 && {
              label: t('exchange.import.counts.known'),
              count: progress.unchanged,
              tone: 'slate',
            },
            {
              label: t('exchange.import.counts.bad'),
              count: rowsIn(problems),
              tone: 'red',
            },
          ]}
        />
      </Card>
      {state === 'done' && (
        <Findings kind="problems" of={context} findings={problems} />
      )}
    </Screen>
  );
}
