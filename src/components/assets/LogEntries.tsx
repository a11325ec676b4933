import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { capitalised, dotted, durationText } from '@i18n/format';
import { entryLocations, entryTitle, recordedText } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Transfer } from '@models/assets/records';
import type { Stay } from '@models/assets/stays';
import { MINUTE } from '@models/core/time';
import {
  Badge,
  Button,
  Card,
  Column,
  IconPlate,
  palette,
  Row,
  space,
  Text,
  TimelineItem,
  useDesk,
  Well,
  type Action,
} from '@ui';
import type { Look } from '../orders/badges';
import { SyncBadge } from '../sync/SyncBadge';
import { lifecycleLooks } from './LifecycleBadge';

const NO_BREAK = '\u00a0';

const entryLooks: Record<Transfer['kind'], Look> = {
  registered: { icon: 'add', tone: 'slate' },
  transferred: { icon: 'transfer', tone: 'blue' },
  moved: { icon: 'moveLocation', tone: 'blue' },
  voided: { icon: 'undo', tone: 'amber' },
  retired: lifecycleLooks.retired,
  reinstated: { icon: 'restore', tone: 'green' },
};

interface EntryProps extends ComponentProps<typeof SyncBadge> {
  entry: Transfer;
  undone: boolean;
}

const lookOf = ({ entry, undone }: EntryProps): Look =>
  undone
    ? { ...entryLooks[entry.kind], tone: 'slate' }
    : entryLooks[entry.kind];

const Marks = ({ undone, mark }: EntryProps) => (
  <>
    {undone && (
      <Badge tone="amber" icon="undo" label={t('assets.log.undone')} />
    )}
    <SyncBadge mark={mark} />
  </>
);

/** An entry on one asset's timeline, with the length of the stay that it began. */
export function TimelineEntry(
  props: EntryProps & { stay?: Stay; last: boolean; undo: Action | false },
) {
  const { entry, stay, last, undo } = props;
  const format = useFormat();
  const length =
    stay && !stay.retired ? (stay.end ?? format.now) - stay.start : 0;
  return (
    <TimelineItem
      {...lookOf(props)}
      title={entryTitle(entry)}
      byline={dotted(
        capitalised(format.dateTime(entry.at)),
        entry.userName,
        recordedText(entry, format),
        length >= MINUTE &&
          t(stay?.end ? 'assets.log.stayed' : 'assets.log.here', {
            length: durationText(length),
          }).replace(/ /g, NO_BREAK),
      )}
      badge={<Marks {...props} />}
      last={last}
    >
      <Well>
        <Text kind="note" color={palette.text}>
          {entryLocations(entry)}
        </Text>
        {entry.note ? (
          <Text kind="note" selectable>
            {entry.note}
          </Text>
        ) : null}
      </Well>
      {undo && <Button kind="plain" {...undo} style={styles.undo} />}
    </TimelineItem>
  );
}

/** An entry of the company's log: a card on a phone, and a row of columns at a desk. */
export function EntryCard(props: EntryProps & { onPress(): void }) {
  const { entry, onPress } = props;
  const desk = useDesk();
  const format = useFormat();
  const when = capitalised(format.dateTime(entry.at));
  const who = dotted(entry.userName, recordedText(entry, format));
  const move = (
    <>
      <Row wrap>
        <Text kind="strong" style={styles.shrinks}>
          {entryTitle(entry)}
        </Text>
        <Marks {...props} />
      </Row>
      <Text kind="caption" lines={3}>
        {dotted(entryLocations(entry), entry.note)}
      </Text>
    </>
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={desk ? 'lg' : 'md'} align={desk ? 'center' : 'flex-start'}>
        <IconPlate {...lookOf(props)} size={36} round />
        {desk ? (
          <>
            <Column gap="none" grow>
              <Text kind="strong" color={palette.accent} lines={1}>
                {entry.assetTag}
              </Text>
              <Text kind="caption" lines={1}>
                {entry.assetName}
              </Text>
            </Column>
            <Column gap="none" grow style={styles.wide}>
              {move}
            </Column>
            <Column gap="none" grow align="flex-end">
              <Text kind="note" color={palette.text}>
                {when}
              </Text>
              <Text kind="caption" style={styles.right}>
                {who}
              </Text>
            </Column>
          </>
        ) : (
          <Column gap="hair" grow>
            <Text kind="strong" color={palette.accent} lines={1}>
              {`${entry.assetTag} ${entry.assetName}`}
            </Text>
            {move}
            <Text kind="small">{dotted(when, who)}</Text>
          </Column>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  shrinks: { flexShrink: 1 },
  wide: { flex: 2.2 },
  right: { textAlign: 'right' },
  undo: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
