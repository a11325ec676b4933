import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BoardCard } from '@components/planning/BoardCard';
import { useZone } from '@components/planning/drag/context';
import { DragSurface } from '@components/planning/drag/DragSurface';
import { useHand } from '@components/planning/drag/useHand';
import { formatFor } from '@i18n/format';
import { FormatContext } from '@i18n/useFormat';

const order = {
  id: 'order',
  number: 7,
  title: 'Seal',
  status: 'scheduled',
  open: true,
  priority: 'low',
  estimatedHours: 1,
  scheduledStart: 1,
  deadline: 2,
  endedAt: null,
};

const TrayZone = () => <View testID="tray" ref={useZone([{ kind: 'tray' }])} />;

/** A card at the top of the screen and the tray 600 points down, with a finger on the card. */
function touchCard() {
  View.prototype.measureInWindow.mockImplementation(function (answer) {
    answer(0, this.props.testID === 'tray' ? 600 : 0, 390, 50);
  });
  const rules = {
    grip: () => ({ order, version: 3 }),
    prospect: () => null,
    linger() {},
    drop: jest.fn(async () => true),
    select: jest.fn(),
  };
  render(
    <FormatContext value={formatFor({ timeZone: 'UTC', currency: 'USD' }, 0)}>
      <DragSurface rules={rules}>
        <BoardCard order={order} size="brief" movable />
        <TrayZone />
      </DragSurface>
    </FormatContext>,
  );
  const { handlers } = getByGestureTestId('board');
  const manager = { activate: jest.fn(), fail: jest.fn() };
  const carried = () =>
    screen.queryByTestId('carried', { includeHiddenElements: true });
  handlers.onBegin({ x: 20, y: 20 });

  return {
    rules,
    manager,
    async hold() {
      fireEvent(screen.getByRole('button'), 'longPress');
      await waitFor(() => expect(carried()).not.toBeNull(), {
        timeout: 20_000,
      });
    },
    slideTo(y) {
      const touch = { x: 20, y };
      handlers.onTouchesMove(
        {
          allTouches: [touch],
          pointerType: PointerType.TOUCH,
          state: State.BEGAN,
        },
        manager,
      );
      if (manager.activate.mock.calls.length > 0) handlers.onStart(touch);
    },
    async end(completed) {
      await act(async () => handlers.onFinalize({}, completed));
      await waitFor(() => expect(carried() === null).toBe(true), {
        timeout: 20_000,
      });
    },
  };
}

test('a finger that moves at once is left to scroll', () => {
  const finger = touchCard();
  finger.slideTo(60);
  expect(finger.manager.fail).toHaveBeenCalled();
  expect(finger.manager.activate).not.toHaveBeenCalled();
});

test('a held card is dropped on the spot under the finger, with the version that it was lifted at', async () => {
  const finger = touchCard();
  await finger.hold();
  finger.slideTo(620);
  await finger.end(true);
  expect(finger.rules.drop).toHaveBeenCalledWith(
    { order, version: 3 },
    { kind: 'tray' },
  );
});

test('a drag that the system interrupts moves nothing', async () => {
  const finger = touchCard();
  await finger.hold();
  finger.slideTo(620);
  await finger.end(false);
  expect(finger.rules.drop).not.toHaveBeenCalled();
  expect(finger.rules.select).not.toHaveBeenCalled();
});

test('a card that is held and let go counts as tapped', async () => {
  const finger = touchCard();
  await finger.hold();
  await finger.end(false);
  expect(finger.rules.select).toHaveBeenCalledWith(order);
});

test('a new touch forgets how far the last drag went, without waiting for React’s thread', () => {
  const hand = renderHook(useHand).result.current;
  const { handlers } = hand.gesture(jest.fn(), jest.fn());
  handlers.onBegin({ x: 20, y: 20 });
  handlers.onUpdate({ x: 20, y: 620 });
  expect(hand.hasTravelled()).toBe(true);
  handlers.onBegin({ x: 200, y: 300 });
  expect(hand.hasTravelled()).toBe(false);
});
