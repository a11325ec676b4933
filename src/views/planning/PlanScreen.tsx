import { OrderCard } from '@components/orders/OrderCard';
import { PlanFacts } from '@components/planning/PlanFacts';
import { PlanLog } from '@components/planning/PlanLog';
import { ShowMore } from '@components/ShowMore';
import { hoursText } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import type { PreventivePlan } from '@models/planning/records';
import {
  Card,
  Column,
  Divider,
  Loaded,
  Note,
  palette,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '@ui';
import { Halves } from '@ui/Halves';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { usePlan } from '@viewmodels/planning/usePlan';
import { HeldNote } from '../sync/HeldNote';

function Steps({ plan }: { plan: PreventivePlan }) {
  return (
    <Card>
      {plan.checklist.map((step, index) => (
        <Row key={index} align="baseline">
          <Text kind="strong" color={palette.accent}>
            {t('planning.detail.step', { position: index + 1 })}
          </Text>
          <Column grow>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
      {plan.checklist.length === 0 && (
        <Text kind="note">{t('planning.detail.noSteps')}</Text>
      )}
      <Divider />
      <Text kind="caption">
        {t('orders.detail.estimate', {
          length: hoursText(plan.estimatedHours),
        })}
      </Text>
    </Card>
  );
}

export function PlanScreen({ planId }: { planId: string }) {
  const { to, mayOpen } = useNavigate();
  const {
    plan,
    load,
    orders,
    missed,
    standing,
    manages,
    skip,
    flip,
    ...facts
  } = usePlan(planId);
  return (
    <Screen
      title={t('planning.plans.one')}
      load={load}
      header={
        plan && (
          <PlanFacts
            {...facts}
            plan={plan}
            onAsset={
              mayOpen('Asset') && (() => to('Asset', { assetId: plan.assetId }))
            }
          />
        )
      }
      actions={[
        flip && {
          label: t(`planning.actions.${plan?.active ? 'turnOff' : 'turnOn'}`),
          icon: plan?.active ? 'pause' : 'repeat',
          onPress: flip,
        },
        manages && {
          label: t('planning.actions.edit'),
          icon: 'edit',
          onPress: () => to('EditPlan', { planId }),
        },
      ]}
    >
      <HeldNote mark={facts.mark} />
      <Note
        tone={missed > 0 ? 'amber' : plan?.active ? 'blue' : 'slate'}
        title={
          missed > 0
            ? t('planning.detail.behind', { count: missed })
            : undefined
        }
        text={standing}
        action={skip && { label: t('planning.actions.skip'), onPress: skip }}
      />
      <Halves>
        {plan && (
          <>
            <SectionTitle title={t('orders.fields.steps')} />
            <Steps plan={plan} />
            <SectionTitle title={t('planning.detail.history')} />
            <PlanLog log={plan.log} />
          </>
        )}
        {orders && (
          <>
            <SectionTitle title={t('planning.detail.orders')} />
            <Loaded load={orders.load}>
              {orders.records.map(order => (
                <OrderCard
                  key={order.id}
                  order={order}
                  sited={false}
                  onPress={() => to('Order', { orderId: order.id })}
                />
              ))}
              {orders.records.length === 0 && (
                <Card>
                  <Text kind="note">{t('planning.detail.noOrders')}</Text>
                </Card>
              )}
              <ShowMore {...orders} />
            </Loaded>
          </>
        )}
      </Halves>
    </Screen>
  );
}
