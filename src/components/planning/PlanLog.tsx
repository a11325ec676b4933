import { dotted } from '@i18n/format';
import { planLogWords } from '@i18n/planningWords';
import { useFormat } from '@i18n/useFormat';
import type { PlanLogEntry } from '@models/planning/records';
import { Card, Column, Text, TimelineItem } from '@ui';
import type { Look } from '../orders/badges';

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
  return (
    <Card>
      <Column gap="none">
        {[...log].reverse().map((entry, index) => {
          const { title, detail } = planLogWords(entry);
          return (
            <TimelineItem
              key={log.length - index}
              {...looks[entry.kind]}
              title={title}
              byline={dotted(entry.userName, format.dateTime(entry.at))}
              last={index === log.length - 1}
            >
              {detail && <Text kind="note">{detail}</Text>}
            </TimelineItem>
          );
        })}
      </Column>
    </Card>
  );
}
