import { PlanCard } from '@components/planning/PlanCard';
import { t } from '@i18n/translate';
import { Chips, DeadEnd, Empty, List, Row, Screen, SearchBox } from '@ui';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import { usePlanList } from '@viewmodels/planning/usePlanList';

export function PlansScreen({ selectedId }: { selectedId?: string }) {
  const marks = useSyncMarks();
  const list = usePlanList();
  return (
    <Screen
      title={t('planning.plans.title')}
      tools={[list.create]}
      scroll={false}
      controls={
        list.hasAny && (
          <>
            <Row>
              <SearchBox
                placeholder={t('planning.plans.search')}
                {...list.search}
              />
            </Row>
            <Chips label={t('orders.list.show')} {...list.views} />
          </>
        )
      }
    >
      <List
        items={list.plans}
        load={list.load}
        renderItem={plan => (
          <PlanCard
            plan={plan}
            asset={list.assets[plan.assetId]}
            mark={marks('plans', plan.id)}
            selected={plan.id === selectedId}
            onPress={() => list.open(plan.id)}
          />
        )}
        empty={
          list.hasAny ? (
            <DeadEnd
              kind="noMatch"
              action={{
                label: t('planning.plans.showAll'),
                kind: 'soft',
                onPress: list.clear,
              }}
            />
          ) : (
            <Empty
              icon="plan"
              title={t('planning.plans.empty.title')}
              body={t('planning.plans.empty.body')}
              actions={[list.create]}
            />
          )
        }
      />
    </Screen>
  );
}
