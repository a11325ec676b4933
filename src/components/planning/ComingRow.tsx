import { StyleSheet, View } from 'react-native';
import { dotted } from '@i18n/format';
import { decimalHours, longDay } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { AssetCard } from '@models/assets/records';
import type { ComingLane } from '@models/planning/lanes';
import type { PreventivePlan } from '@models/planning/records';
import { Column, Icon, palette, Text, Touch } from '@ui';
import { cardPlacing, laneLook, type LaneSetting } from './boardLook';
import { cardLook } from './CardFace';
import { Cell } from './Cell';

const MOST_SHOWN = { tiny: 2, brief: 2, full: 4 };

export interface ComingSetting {
  assets: Readonly<Record<string, AssetCard>>;
  onOpenPlan(planId: string): void;
  onListPlans(cell: ComingLane['cells'][number]): void;
}

/** The orders that plans are going to make, drawn faintly so that room can be left for them. */
export function ComingRow({
  lane,
  setting,
  assets,
  onOpenPlan,
  onListPlans,
}: ComingSetting & { lane: ComingLane; setting: LaneSetting }) {
  const format = useFormat();
  const { wide, cardSize } = setting;
  const name = t('planning.board.coming');

  function ghostOf(plan: PreventivePlan) {
    const tag = assets[plan.assetId]?.tag;
    const hours = decimalHours(plan.estimatedHours, format);
    const icon = <Icon name="plan" size={14} color={palette.muted} />;
    const estimate = (
      <Text kind="small" lines={1}>
        {hours}
      </Text>
    );
    return (
      <Touch
        key={plan.id}
        aria-label={dotted(plan.title, tag, hours)}
        onPress={() => onOpenPlan(plan.id)}
        style={[
          cardSize === 'tiny' ? cardLook.tiny : cardLook.card,
          styles.ghost,
          cardPlacing(setting),
        ]}
      >
        {cardSize === 'tiny' ? (
          <>
            {icon}
            {estimate}
          </>
        ) : (
          <>
            <View style={cardLook.head}>
              {icon}
              <Column grow>
                <Text kind="small" lines={1} style={cardLook.bold}>
                  {tag}
                </Text>
              </Column>
              {estimate}
            </View>
            <Text kind="small" lines={1}>
              {plan.title}
            </Text>
          </>
        )}
      </Touch>
    );
  }

  return (
    <View style={[laneLook.lane, wide && laneLook.sideBySide]}>
      <View style={wide ? laneLook.sideHead : laneLook.topHead}>
        <Icon name="plan" color={palette.muted} />
        <Text kind="small" centred={wide} style={cardLook.bold}>
          {name}
        </Text>
      </View>
      <View style={laneLook.cells}>
        {lane.cells.map(cell => (
          <Cell
            key={cell.day}
            day={cell.day}
            label={t('planning.board.shift', { name, day: longDay(cell.day) })}
            setting={setting}
            items={cell.plans}
            most={MOST_SHOWN[cardSize]}
            onMore={() => onListPlans(cell)}
            renderItem={ghostOf}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ghost: {
    flexGrow: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.muted,
    backgroundColor: palette.well,
  },
});
