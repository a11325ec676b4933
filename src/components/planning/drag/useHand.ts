import { delay } from 'es-toolkit';
import { useMemo } from 'react';
import { Gesture, PointerType, State } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOUSE_SLOP = 4;
const FINGER_SLOP = 10;
const SPRING = { duration: 220, dampingRatio: 0.8 };
const SPRING_RESTS_MS = 320;

/** The finger or mouse on the board. It is followed on the UI thread, so a card never lags behind it. */
export function useHand() {
  const phase = useSharedValue<'away' | 'down' | 'onCard' | 'holding'>('away');
  const start = useSharedValue({ x: 0, y: 0 });
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(0);

  return useMemo(() => {
    const follow = ({ x, y }: { x: number; y: number }) => {
      'worklet';
      shiftX.set(x - start.get().x);
      shiftY.set(y - start.get().y);
    };

    return {
      phase,
      start,
      shiftX,
      shiftY,
      hasTravelled: () => Math.hypot(shiftX.get(), shiftY.get()) > FINGER_SLOP,

      async springBack() {
        shiftX.set(withSpring(0, SPRING));
        shiftY.set(withSpring(0, SPRING));
        await delay(SPRING_RESTS_MS);
      },

      /** A mouse drags a card at once. A finger must hold it first, and otherwise scrolls. */
      gesture: (onPull: () => void, onLetGo: (completed: boolean) => void) =>
        Gesture.Pan()
          .withTestId('board')
          .maxPointers(1)
          .manualActivation(true)
          .onBegin(({ x, y }) => {
            phase.set('down');
            start.set({ x, y });
            // Here on the UI thread: a value set from React's thread reads back stale for a while.
            follow({ x, y });
          })
          .onTouchesMove(({ allTouches, pointerType, state }, manager) => {
            const touch = allTouches[0];
            if (!touch || state === State.ACTIVE) return;
            const moved = Math.hypot(
              touch.x - start.get().x,
              touch.y - start.get().y,
            );
            if (phase.get() === 'holding') manager.activate();
            else if (
              phase.get() === 'onCard' &&
              pointerType === PointerType.MOUSE
            ) {
              if (moved > MOUSE_SLOP) manager.activate();
            } else if (moved > FINGER_SLOP) manager.fail();
          })
          .onStart(event => {
            follow(event);
            scheduleOnRN(onPull);
          })
          .onUpdate(follow)
          .onFinalize((_event, completed) => {
            phase.set('away');
            scheduleOnRN(onLetGo, completed);
          }),
    };
  }, [phase, start, shiftX, shiftY]);
}

export type Hand = ReturnType<typeof useHand>;
