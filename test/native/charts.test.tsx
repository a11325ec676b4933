import { fireEvent, render, screen } from '@testing-library/react-native';
import { HOUR } from '@models/core/time';
// Loaded here, so that compiling the chart library does not count against a test's time.
import '@ui/charts/BarPlot';
import { Bars } from '@ui/charts/Bars';
import { Line } from '@ui/charts/Line';
import { shortNumber } from '@ui/charts/shortNumber';

jest.useFakeTimers();

const drawn = { includeHiddenElements: true };

test('a bar chart draws its totals, and reads out the bar that is touched', async () => {
  render(
    <Bars
      label="Cost"
      series={['Labor', 'Parts']}
      bars={[
        { label: 'Jul', title: 'July', values: [9000, 5412] },
        { label: 'Aug', values: [0, 0] },
      ]}
      short={shortNumber}
      full={value => `$${value}`}
    />,
  );
  fireEvent(screen.getByLabelText('Cost'), 'layout', {
    nativeEvent: { layout: { width: 160 } },
  });
  expect(await screen.findByText('14.4k', drawn)).toBeTruthy();

  fireEvent.press(
    screen.getByRole('button', {
      name: 'July: $14412 · Labor $9000 · Parts $5412',
    }),
  );
  expect(screen.getByText('July: $14412', drawn)).toBeTruthy();
});

test('a line of durations has round hours on its axis', () => {
  const hours = value => `${value / HOUR} h`;
  render(
    <Line
      label="MTTR"
      steps={[1.67, 3.8].map((value, index) => ({
        label: '',
        title: `Week ${index}`,
        value: value * HOUR,
      }))}
      unit={HOUR}
      short={hours}
      full={hours}
    />,
  );
  fireEvent(screen.getAllByRole('button')[0], 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  expect(
    screen.getAllByText(/^[\d.]+ h$/, drawn).map(mark => mark.props.children),
  ).toEqual(['1 h', '2 h', '3 h', '4 h']);
});

test('short numbers keep three figures', () => {
  expect(
    [0, 0.125, 2.5, 86.04, 999.6, 14_412, 2_500_000].map(shortNumber),
  ).toEqual(['0', '0.125', '2.5', '86', '1k', '14.4k', '2.5M']);
});
