import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@i18n/useFormat';
import { Column, corner, ListRow, palette, space, Text } from '@ui';
import { ShowMore } from '../ShowMore';
import { TotalCard } from './TotalCard';

interface Entry {
  id: string;
  title: string;
  detail: string;
  onPress: (() => void) | false;
}

const FIRST_SHOWN = 6;
const MORE_SHOWN = 20;

/** Entries, costliest first, each over a bar of its cost against the largest. */
export function CostRanking<Ranked extends { cost: number }>({
  title,
  ranked,
  describe,
}: {
  title: string;
  ranked: Ranked[];
  describe(one: Ranked): Entry;
}) {
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const largest = ranked[0]?.cost || 1;
  return (
    <TotalCard title={title}>
      <Column gap="xs">
        {ranked.slice(0, shown).map(one => {
          const { id, ...row } = describe(one);
          return (
            <View key={id}>
              <ListRow
                {...row}
                aside={<Text kind="strong">{format.money(one.cost)}</Text>}
              />
              <View style={styles.track}>
                <View
                  style={[
                    styles.share,
                    { width: `${(100 * one.cost) / largest}%` },
                  ]}
                />
              </View>
            </View>
          );
        })}
      </Column>
      <ShowMore
        hasMore={ranked.length > shown}
        loadMore={() => setShown(shown + MORE_SHOWN)}
      />
    </TotalCard>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: corner.round, backgroundColor: palette.tag },
  share: {
    height: space.xs,
    borderRadius: corner.round,
    backgroundColor: palette.solid,
  },
});
