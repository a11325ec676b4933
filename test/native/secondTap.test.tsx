import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ButtonRow } from '@ui';

jest.unmock('@ui/secondTap');

test('a button ignores the second half of a double tap, and hears the next real one', async () => {
  const [start, close] = [jest.fn(), jest.fn()];
  const clock = jest.spyOn(performance, 'now');
  function tap(name, at) {
    clock.mockReturnValue(at);
    return act(async () =>
      fireEvent.press(screen.getByRole('button', { name })),
    );
  }
  render(<ButtonRow actions={[{ label: 'Start', onPress: start }]} />);
  await tap('Start', 0);
  expect(start).toHaveBeenCalledTimes(1);

  screen.rerender(<ButtonRow actions={[{ label: 'Close', onPress: close }]} />);
  await tap('Close', 180);
  expect(close).not.toHaveBeenCalled();
  await tap('Close', 600);
  expect(close).toHaveBeenCalledTimes(1);
});
