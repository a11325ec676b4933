import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import type { DragRules } from '@models/planning/dragging';
import { lockTouchScroll } from '@ui/scrollLock';
import { createCarrier, type Aim, type Carried } from './carrier';
import { AimContext, CarriedId, DragContext } from './context';
import { FloatingCard } from './FloatingCard';
import { createStage } from './stage';
import { useHand } from './useHand';

/** One gesture serves the whole board, so a drag outlives the row or the week that it began in. */
export function DragSurface({
  rules,
  children,
}: {
  rules: DragRules;
  children: ReactNode;
}) {
  const hand = useHand();
  const [carried, showCarried] = useState<Carried | null>(null);
  const [aim, showAim] = useState<Aim | null>(null);
  const latestRules = useRef(rules);
  useEffect(() => void (latestRules.current = rules));

  const drag = useMemo(() => {
    const stage = createStage();
    const carrier = createCarrier({
      hand,
      stage,
      rules: latestRules,
      showCarried,
      showAim,
    });
    return {
      stage,
      carrier,
      gesture: hand.gesture(carrier.pull, carrier.letGo),
    };
  }, [hand]);

  useEffect(() => {
    const root = drag.stage.root.current;
    const unlock = root && lockTouchScroll(root, drag.carrier.isBusy);
    return () => {
      drag.carrier.letGo(false);
      unlock?.();
    };
  }, [drag]);

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={drag.gesture} touchAction="manipulation">
        <View ref={drag.stage.root} collapsable={false} style={styles.surface}>
          <DragContext value={drag}>
            <CarriedId value={carried?.order.id ?? null}>
              <AimContext value={aim}>{children}</AimContext>
            </CarriedId>
          </DragContext>
          {carried && <FloatingCard {...carried} aim={aim} hand={hand} />}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
});
