import { useState } from 'react';
import { dotted } from '@i18n/format';
import { planLogWords } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { PlanLogEntry } from '@models/planning/records';
import { Button, Card, Column, Text, TimelineItem } from '@ui';
import type { Look } from '../orders/badges';

const FOLDED_ENTRIES = 3;

const looks: Record<PlanLogEntry['kind'], Look> = {
  created: { icon: 'add', tone: 'blue' },
  edited: { icon: 'edit', tone: 'slate' },
  turnedOn: { icon: 'repeat', tone: 'green' },
  turnedOff: { icon: 'pause', tone: 'slate' },
  skipped: { icon: 'skip', tone: 'amber' },
};

/** What people have done to a plan, the latest first. */
export function PlanLog({ log }: { log: readonly PlanLogEntry[] }) {
  const format = useFormat();
  const [unfolded, setUnfolded] = useState(false);
  const shown = log.slice(unfolded ? 0 : -FOLDED_ENTRIES).reverse();
  return (
    <Card>
      <Column gap="none">
        {shown.map((entry, index) => {
          const { title, detail } = planLogWords(entry);
          return (
            <TimelineItem
              key={log.length - index}
              {...looks[entry.kind]}
              title={title}
              byline={dotted(entry.userName, format.dateTime(entry.at))}
              last={index === shown.length - 1}
            >
              {detail && <Text kind="note">{detail}</Text>}
            </TimelineItem>
          );
        })}
      </Column>
      {shown.length < log.length && (
        <Button
          kind="plain"
          label={t('planning.log.showAll', { count: log.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Card>
  );
}
