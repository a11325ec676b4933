import notifee, { EventType } from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { watchConnection } from '@services/device/connection';
import { joinTabs } from '@services/device/tabs';
import { alerts } from '@services/notifications/alerts';
import { CalendarInput, ConfirmHost, Sheet, SheetHost, TextField } from '@ui';

test('the connection is probed at our own backend, and is offline only when known to be', () => {
  const heard = [];
  watchConnection('http://127.0.0.1:1', online => heard.push(online));
  const [report] = NetInfo.addEventListener.mock.calls.at(-1);
  for (const isInternetReachable of [null, true, false])
    report({ isConnected: true, isInternetReachable });

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://127.0.0.1:1' }),
  );
  expect(heard).toEqual([true, true, false]);
});

test('work that must be alone takes turns, also after a failure', async () => {
  const { exclusively } = joinTabs('outbox', () => {});
  const steps = [];
  const work = name => async () => {
    steps.push(`${name} begins`);
    await new Promise(resolve => setTimeout(resolve, 5));
    steps.push(`${name} fails`);
    throw new Error(name);
  };
  await Promise.allSettled([exclusively(work('a')), exclusively(work('b'))]);
  expect(steps).toEqual(['a begins', 'a fails', 'b begins', 'b fails']);
});

test("an alert shows a user's text as text on Android, and reports its tap", async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const tapped = jest.fn();
  alerts.onTap(tapped);
  await alerts.show({
    id: 'one',
    title: '#1 was paused',
    body: 'Pressure <b> 2 bar',
    channel: 'Work',
  });
  system.restore();

  const [notification] = notifee.displayNotification.mock.calls.at(-1);
  await notifee.onForegroundEvent.mock.calls.at(-1)[0]({
    type: EventType.PRESS,
    detail: { notification },
  });
  expect(notification.body).toBe('Pressure &lt;b&gt; 2 bar');
  expect(tapped.mock.calls).toEqual([['one']]);
});

test.each([
  ['date', '2027-06-03'],
  ['time', '23:45'],
])("the system's %s picker gives a plain value", (mode, value) => {
  const onChange = jest.fn();
  render(
    <CalendarInput mode={mode} label="Start" value="" onChange={onChange} />,
  );
  act(() =>
    screen
      .UNSAFE_getByType(DateTimePickerModal)
      .props.onConfirm(new Date(2027, 5, 3, 23, 45)),
  );
  expect(onChange).toHaveBeenCalledWith(value);
});

test('a sheet with typed text asks before it closes', async () => {
  const onClose = jest.fn();
  render(
    <SheetHost>
      <Sheet
        title="Comment"
        form={{ dirty: true, problem: null, submit() {} }}
        onClose={onClose}
      >
        <TextField label="Text" value="Half a thought" onChange={() => {}} />
      </Sheet>
      <ConfirmHost />
    </SheetHost>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(onClose).not.toHaveBeenCalled();
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Discard' })),
  );
  expect(onClose).toHaveBeenCalled();
});
