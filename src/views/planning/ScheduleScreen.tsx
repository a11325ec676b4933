import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceSheet } from '@components/fields';
import { Board } from '@components/planning/Board';
import { useArrangement } from '@components/planning/boardLook';
import { DragSurface } from '@components/planning/drag/DragSurface';
import { SideTray, SlidingTray } from '@components/planning/Tray';
import { WeekPager } from '@components/planning/WeekPager';
import { dotted } from '@i18n/format';
import { hoursText } from '@i18n/orderWords';
import { longDay } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import type { ComingLane } from '@models/planning/lanes';
import {
  Chips,
  Column,
  DeadEnd,
  Empty,
  Note,
  palette,
  Row,
  Screen,
  SearchBox,
  Segments,
  space,
  Text,
  useDesk,
  useGutter,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { spans, useSchedule } from '@viewmodels/planning/useSchedule';
import { MoveSheet } from './MoveSheet';

export function ScheduleScreen() {
  const desk = useDesk();
  const gutter = useGutter();
  const navigate = useNavigate();
  const { wide, cramped } = useArrangement();
  const { board, cards, search, tray, earlier, task, ...schedule } =
    useSchedule(cramped);
  const [listed, setListed] = useState<ComingLane['cells'][number] | null>(
    null,
  );

  const Tray = wide ? SideTray : SlidingTray;
  const Spans = desk ? Chips : Segments;
  const openPlan = (planId: string) => navigate.to('Plan', { planId });
  const pager = <WeekPager {...schedule.pager} />;
  const finder = search && (
    <Row style={wide && styles.finder}>
      <SearchBox placeholder={t('planning.board.search')} {...search} />
    </Row>
  );
  const heading = (
    <Row gap="md">
      <Column grow>
        <Text
          role="heading"
          kind="display"
          lines={1}
          color={desk ? palette.text : palette.onSolid}
        >
          {t('planning.board.title')}
        </Text>
      </Column>
      {wide && finder}
      {desk && pager}
      <View style={!desk && styles.segments}>
        <Spans
          label={t('planning.board.span')}
          choices={spans.map(value => ({
            value,
            label: t(`planning.board.${value}`),
          }))}
          value={schedule.span}
          onChange={schedule.setSpan}
        />
      </View>
    </Row>
  );

  return (
    <>
      <DragSurface rules={schedule.rules}>
        <Screen
          title={t('planning.board.title')}
          heading={heading}
          header={!desk && pager}
          load={schedule.load}
          scroll={false}
          width="full"
        >
          <Column
            grow
            gap="sm"
            style={{ padding: desk ? gutter : space.sm, paddingTop: space.sm }}
          >
            {!wide && finder}
            {!schedule.hasOrders && (
              <Note
                tone="blue"
                text={t('planning.board.noOrders', {
                  context: tray ? undefined : 'own',
                })}
                action={
                  navigate.mayOpen('NewOrder') && {
                    label: t('orders.actions.create'),
                    onPress: () => navigate.to('NewOrder'),
                  }
                }
              />
            )}
            {earlier && (
              <Note
                tone="amber"
                icon="history"
                text={t('planning.board.earlier', { count: earlier.count })}
                action={{
                  label: t('planning.board.showEarlier'),
                  onPress: earlier.show,
                }}
              />
            )}
            <Column
              grow
              gap={desk ? 'lg' : 'sm'}
              style={wide && styles.sideBySide}
            >
              <Board
                {...board}
                {...cards}
                onOpenPlan={openPlan}
                onListPlans={setListed}
                empty={
                  search ? (
                    <DeadEnd kind="noMatch" />
                  ) : (
                    <Empty
                      icon="people"
                      title={t('planning.board.empty.title')}
                      body={t('planning.board.empty.body')}
                    />
                  )
                }
              />
              {tray && <Tray orders={tray} {...cards} />}
            </Column>
          </Column>
        </Screen>
      </DragSurface>
      {task && <MoveSheet key={task.order.id} {...task} />}
      {listed && (
        <ChoiceSheet
          label={t('planning.board.shift', {
            name: t('planning.board.coming'),
            day: longDay(listed.day),
          })}
          choices={listed.plans.map(
            ({ id, title, assetId, estimatedHours }) => ({
              value: id,
              label: title,
              hint: dotted(
                board.assets[assetId]?.tag,
                board.assets[assetId]?.name,
                hoursText(estimatedHours),
              ),
            }),
          )}
          value={null}
          onChange={openPlan}
          onClose={() => setListed(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  finder: { width: 240 },
  segments: { width: 148 },
});
