import { dotted } from '@i18n/format';
import { hoursText } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { AssetCard } from '@models/assets/records';
import type { PreventivePlan } from '@models/planning/records';
import { isBehind, missedBy } from '@models/planning/recurrence';
import {
  Badge,
  Card,
  Column,
  FactBox,
  FactGrid,
  Icon,
  palette,
  Row,
  Text,
} from '@ui';
import type { Look } from '../orders/badges';
import type { ListCardProps } from '../orders/OrderCard';
import { SyncBadge } from '../sync/SyncBadge';

export function planLook(
  plan: PreventivePlan,
  today: string,
): Look & { label: string } {
  if (!plan.active)
    return { tone: 'slate', icon: 'pause', label: t('planning.plans.off') };
  const count = missedBy(plan, today);
  return count > 0
    ? {
        tone: 'red',
        icon: 'warning',
        label: t('planning.plans.missed', { count }),
      }
    : { tone: 'green', icon: 'repeat', label: t('planning.plans.on') };
}

export function PlanCard({
  plan,
  asset,
  mark,
  selected,
  onPress,
}: ListCardProps & { plan: PreventivePlan; asset: AssetCard | undefined }) {
  const format = useFormat();
  const look = planLook(plan, format.today);
  const behind = isBehind(plan, format.today);
  const color = behind ? palette.danger : palette.soft;
  return (
    <Card stripe={look.tone} selected={selected} onPress={onPress}>
      <Row align="flex-start">
        <Column grow>
          <Text kind="heading" lines={2}>
            {plan.title}
          </Text>
        </Column>
        <SyncBadge mark={mark} />
        <Badge {...look} />
      </Row>
      <FactGrid>
        {asset && (
          <FactBox
            label={t('orders.fields.asset')}
            value={asset.tag}
            detail={asset.name}
          />
        )}
        <FactBox
          label={t('planning.fields.repeats')}
          value={t('planning.plans.every', { count: plan.intervalDays })}
          detail={dotted(
            hoursText(plan.estimatedHours),
            t(`orders.priority.${plan.priority}`),
          )}
        />
      </FactGrid>
      {plan.active && (
        <Row gap="xs">
          <Icon name="deadline" size={16} color={color} />
          <Text kind="caption" color={color}>
            {t('planning.plans.due', {
              day: format.day(plan.nextDue),
              context: behind ? 'behind' : undefined,
            })}
          </Text>
        </Row>
      )}
    </Card>
  );
}
