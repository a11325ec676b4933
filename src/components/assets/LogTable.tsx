import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { capitalised, dotted } from '@i18n/format';
import { recordedText } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { isMove } from '@models/assets/moving';
import {
  Captioned,
  Column,
  corner,
  IconPlate,
  palette,
  Row,
  space,
  Text,
  Touch,
} from '@ui';
import { EntryBadges, entryLook, type EntryProps } from './entryLook';

const PLATE = 36;
const ROOM_FOR_COLUMNS = 960;
const HEADS = ['asset', 'from', 'to', 'what', 'when'] as const;

export const useRoomForTable = () =>
  useWindowDimensions().width >= ROOM_FOR_COLUMNS;

export const LogHead = () => (
  <Row gap="lg" style={[styles.row, styles.head]}>
    <View style={styles.plate} />
    {HEADS.map(head => (
      <Text
        key={head}
        kind="overline"
        style={[columns[head], head === 'to' && styles.pastArrow]}
      >
        {t(`assets.log.heads.${head}`)}
      </Text>
    ))}
  </Row>
);

export function LogRow(props: EntryProps & { last: boolean; onPress(): void }) {
  const { entry, undone, last, onPress } = props;
  const format = useFormat();
  const travelled = isMove(entry) || entry.kind === 'voided';
  const faded = undone ? palette.soft : undefined;
  return (
    <Touch onPress={onPress} style={[styles.row, last && styles.last]}>
      <IconPlate {...entryLook(props)} size={PLATE} round />
      <Row style={columns.asset}>
        <Captioned
          title={entry.assetTag}
          detail={entry.assetName}
          color={palette.accent}
        />
      </Row>
      <Row style={columns.from}>
        {travelled && (
          <Captioned
            title={entry.fromDeptName}
            detail={entry.fromLocationName}
            color={faded}
          />
        )}
      </Row>
      <Row gap="none" style={columns.to}>
        <Text kind="note" style={styles.arrow}>
          {travelled && '→'}
        </Text>
        <Captioned
          title={entry.toDeptName}
          detail={entry.toLocationName}
          color={faded}
        />
      </Row>
      <Column gap="none" style={columns.what}>
        <Row wrap gap="xs">
          <Text kind="note" color={palette.text}>
            {t(`assets.log.kinds.${entry.kind}`)}
          </Text>
          <EntryBadges {...props} />
        </Row>
        {entry.note ? (
          <Text kind="caption" lines={2}>
            {entry.note}
          </Text>
        ) : null}
      </Column>
      <Column gap="none" style={columns.when}>
        <Text kind="note" color={palette.text}>
          {capitalised(format.dateTime(entry.at))}
        </Text>
        <Text kind="caption" lines={2}>
          {dotted(entry.userName, recordedText(entry, format))}
        </Text>
      </Column>
    </Touch>
  );
}

const share = (flex: number) => ({ flex, minWidth: 0 });
const columns = StyleSheet.create({
  asset: share(1),
  from: share(0.8),
  to: share(1),
  what: share(1.3),
  when: share(1.1),
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.card,
    outlineOffset: -2,
  },
  head: {
    borderTopWidth: 1,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    marginTop: space.md,
    // Closes the gap that a list leaves under its header.
    marginBottom: -space.xs,
  },
  last: {
    borderBottomLeftRadius: corner.xl,
    borderBottomRightRadius: corner.xl,
  },
  plate: { width: PLATE },
  arrow: { width: PLATE },
  pastArrow: { transform: [{ translateX: PLATE }] },
});
