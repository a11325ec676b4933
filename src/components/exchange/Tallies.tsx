import { StyleSheet } from 'react-native';
import { useFormat } from '@i18n/useFormat';
import {
  Column,
  corner,
  offered,
  palette,
  Row,
  space,
  Text,
  tones,
  type Offered,
  type Tone,
} from '@ui';

interface Tally {
  label: string;
  count: number;
  tone: Tone;
}

/** A few counts side by side. One of zero loses its colour. */
export function Tallies({ tallies }: { tallies: Offered<Tally> }) {
  const format = useFormat();
  return (
    <Row align="stretch" wrap>
      {offered(tallies).map(({ label, count, tone }) => {
        const { text, fill } =
          count > 0 ? tones[tone] : { text: palette.soft, fill: palette.tag };
        return (
          <Column
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${format.number(count)}`}
            gap="none"
            style={[styles.tally, { backgroundColor: fill }]}
          >
            <Text kind="display" color={text} centred>
              {format.number(count)}
            </Text>
            <Text kind="small" color={text} centred>
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tally: {
    flexGrow: 1,
    flexBasis: 74,
    paddingVertical: space.md,
    borderRadius: corner.lg,
  },
});
