import { StyleSheet } from 'react-native';
import { capitalised, dotted, durationText } from '@i18n/format';
import { entryLocations, entryTitle, recordedText } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Stay } from '@models/assets/stays';
import { MINUTE } from '@models/core/time';
import {
  Button,
  palette,
  space,
  Text,
  TimelineItem,
  Well,
  type Action,
} from '@ui';
import { EntryBadges, entryLook, type EntryProps } from './entryLook';

const NO_BREAK = '\u00a0';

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
      {...entryLook(props)}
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
      badge={<EntryBadges {...props} />}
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

const styles = StyleSheet.create({
  undo: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
