import type { ComponentProps } from 'react';
import { capitalised } from '@i18n/format';
import { taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { AssetCard } from '@models/assets/records';
import type { PreventivePlan } from '@models/planning/records';
import { isBehind } from '@models/planning/recurrence';
import { Badge, Card, Fact, FactGrid, palette, Row, Text } from '@ui';
import { PriorityBadge } from '../orders/badges';
import { SyncBadge } from '../sync/SyncBadge';
import { planLook } from './PlanCard';

interface Props extends ComponentProps<typeof SyncBadge> {
  plan: PreventivePlan;
  asset: AssetCard | undefined;
  ownerName: string | undefined;
  onAsset: (() => void) | false;
}

/** The summary card at the head of a plan. */
export function PlanFacts({ plan, asset, ownerName, mark, onAsset }: Props) {
  const format = useFormat();
  return (
    <Card>
      <Text role="heading" aria-level={2} kind="title">
        {plan.title}
      </Text>
      <Row wrap>
        <Badge {...planLook(plan, format.today)} />
        <PriorityBadge priority={plan.priority} />
        <SyncBadge mark={mark} />
      </Row>
      <FactGrid>
        {asset && (
          <Fact
            icon="tool"
            label={t('orders.fields.asset')}
            value={taggedName(asset)}
            onPress={onAsset}
          />
        )}
        <Fact
          icon="repeat"
          label={t('planning.fields.repeats')}
          value={t('planning.plans.every', { count: plan.intervalDays })}
        />
        <Fact
          icon="deadline"
          label={t('planning.fields.nextDue')}
          value={capitalised(format.day(plan.nextDue))}
          color={isBehind(plan, format.today) ? palette.danger : undefined}
        />
        <Fact
          icon="person"
          label={t('planning.fields.owner')}
          value={ownerName ?? t('common.none')}
        />
      </FactGrid>
    </Card>
  );
}
