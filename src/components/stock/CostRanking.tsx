import { useState } from 'react';
import { useFormat } from '@i18n/useFormat';
import { Ranking, type Ranked } from '@ui/charts/Ranking';
import { TotalCard } from '@ui/charts/TotalCard';
import { ShowMore } from '../ShowMore';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 20;

export function CostRanking({
  title,
  entries,
}: {
  title: string;
  entries: Ranked[];
}) {
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <TotalCard title={title} fills>
      <Ranking entries={entries.slice(0, shown)} full={format.money} />
      <ShowMore
        hasMore={entries.length > shown}
        loadMore={() => setShown(shown + MORE_SHOWN)}
      />
    </TotalCard>
  );
}
