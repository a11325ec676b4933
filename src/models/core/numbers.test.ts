import fc from 'fast-check';
import { costOfTime, readTypedNumber } from './numbers';

test.each([
  ['1,5', 3, 1500],
  ['1.5', 3, 1500],
  [' 12 ', 0, 12],
  ['.5', 2, 50],
  ['0,250', 3, 250],
  ['$ 40', 2, 4000],
  ['-3', 0, -3],
  ['1.250,50', 2, 125050],
  ['1,250.50', 2, 125050],
  ['1 250,5 €', 2, 125050],
  ['1,250', 2, 125000],
  ['1,25,000', 0, 125000],
  ['2.5000', 2, 250],
])('"%s" with %d decimals reads as %d', (text, decimals, value) => {
  expect(readTypedNumber(text, decimals)).toEqual({ value });
});

test.each([
  ['1,250', 3, 'ambiguous'],
  ['1.5', 0, 'tooPrecise'],
  ['0.125', 2, 'tooPrecise'],
  ['ten', 2, 'notNumber'],
  ['1e3', 2, 'notNumber'],
  ['1.2.3', 2, 'notNumber'],
  [',', 2, 'notNumber'],
])('"%s" with %d decimals is refused as %s', (text, decimals, problem) => {
  expect(readTypedNumber(text, decimals)).toEqual({ problem });
});

test('any amount, written in the style of any of these countries, reads back exactly', () => {
  const styles = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'].map(
    locale => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
  );
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...styles), (cents, style) => {
      expect(readTypedNumber(style.format(cents / 100), 2)).toEqual({
        value: cents,
      });
    }),
    { seed: 1 },
  );
});

test('half a cent rounds up', () => {
  expect([costOfTime(1_800_000, 1), costOfTime(1_799_999, 1)]).toEqual([1, 0]);
});
