import { StyleSheet } from 'react-native';
import { capitalised, dotted } from '@i18n/format';
import {
  entryAsset,
  entryLocations,
  entryTitle,
  recordedText,
} from '@i18n/transferWords';
import { useFormat } from '@i18n/useFormat';
import { Card, Column, IconPlate, palette, Row, space, Text } from '@ui';
import { EntryBadges, entryLook, type EntryProps } from './entryLook';

/** An entry of the company's log, where there is no room for a table. */
export function EntryCard(props: EntryProps & { onPress(): void }) {
  const { entry, onPress } = props;
  const format = useFormat();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconPlate {...entryLook(props)} size={36} round />
        <Column gap="hair" grow>
          <Text kind="strong" color={palette.accent} lines={1}>
            {entryAsset(entry)}
          </Text>
          <Row wrap>
            <Text kind="strong" style={styles.title}>
              {entryTitle(entry)}
            </Text>
            <EntryBadges {...props} />
          </Row>
          <Text kind="caption" lines={3}>
            {dotted(entryLocations(entry), entry.note)}
          </Text>
          <Text kind="small" lines={2}>
            {dotted(
              capitalised(format.dateTime(entry.at)),
              entry.userName,
              recordedText(entry, format),
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  title: { flexShrink: 1 },
});
