import { StyleSheet, View } from 'react-native';
import { Captioned } from '../Captioned';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { corner, palette, size, space } from '../tokens';
import { Touch } from '../Touch';

export interface Ranked {
  id: string;
  title: string;
  detail?: string;
  amount: number;
  onPress: (() => void) | false;
}

interface Props {
  /** Largest first. */
  entries: readonly Ranked[];
  full(amount: number): string;
}

/** Each entry over a bar of its amount against the largest. */
export function Ranking({ entries, full }: Props) {
  const largest = entries[0]?.amount || 1;
  return (
    <Column gap="none">
      {entries.map(({ id, title, detail, amount, onPress }) => {
        const content = (
          <>
            <Row gap="md" align="flex-end">
              <Captioned title={title} detail={detail} lines={1} />
              <Text kind="strong">{full(amount)}</Text>
            </Row>
            <View style={styles.track}>
              <View
                style={[styles.bar, { width: `${(100 * amount) / largest}%` }]}
              />
            </View>
          </>
        );
        return onPress ? (
          <Touch key={id} onPress={onPress} style={styles.entry}>
            {content}
          </Touch>
        ) : (
          <View key={id} style={styles.entry}>
            {content}
          </View>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { minHeight: size.target, paddingVertical: space.sm, gap: space.xs },
  track: { borderRadius: corner.round, backgroundColor: palette.tag },
  bar: {
    height: space.xs,
    minWidth: space.xs,
    borderRadius: corner.round,
    backgroundColor: palette.solid,
  },
});
