import { StyleSheet, View } from 'react-native';
import { weekText } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Spot } from '@models/planning/dragging';
import {
  Chip,
  corner,
  IconButton,
  palette,
  Row,
  size,
  space,
  Text,
  Touch,
  usePlainHeader,
} from '@ui';
import { useZone } from './drag/context';
import { Spotlight } from './drag/Spotlight';

interface Props {
  monday: string;
  onTurn(weeks: number): void;
  onToday(): void;
}

/** Holding a dragged order over it turns the week too. */
function Arrow({
  way,
  onTurn,
}: Pick<Props, 'onTurn'> & { way: 'previous' | 'next' }) {
  const weeks = way === 'next' ? 1 : -1;
  const spot: Spot = { kind: 'turn', weeks };
  return (
    <View ref={useZone([spot])} collapsable={false}>
      <Spotlight spot={spot} radius={corner.md} />
      <IconButton
        look={usePlainHeader() ? 'bare' : 'glass'}
        icon={way}
        label={t(`planning.board.${way}`)}
        onPress={() => onTurn(weeks)}
      />
    </View>
  );
}

export function WeekPager({ monday, onTurn, onToday }: Props) {
  const plain = usePlainHeader();
  const { today } = useFormat();
  const label = t('planning.board.today');
  return (
    <Row gap={plain ? 'hair' : 'sm'}>
      {plain && <Chip label={label} onPress={onToday} />}
      <Arrow way="previous" onTurn={onTurn} />
      <Text
        aria-live="polite"
        kind="heading"
        centred
        color={plain ? palette.text : palette.onSolid}
        style={plain ? styles.steady : styles.filling}
      >
        {weekText(monday, today)}
      </Text>
      <Arrow way="next" onTurn={onTurn} />
      {!plain && (
        <Touch onPress={onToday} style={styles.today}>
          <Text kind="strong" color={palette.onSolid}>
            {label}
          </Text>
        </Touch>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  steady: { minWidth: 140 },
  filling: { flex: 1 },
  today: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: palette.glass,
  },
});
