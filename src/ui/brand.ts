/** The mark on a 100 × 100 grid: a spanner standing in an open ring. Icons are drawn from this too. */
export const markShapes = {
  ring: 'M37.7 83.8A36 36 0 1 0 16.2 62.3',
  ringWidth: 7,
  spanner:
    'M44 29.6V42l6 4.5 6-4.5V29.6A17.5 17.5 0 0 1 56.5 62.3V90a6.5 6.5 0 0 1-13 0V62.3A17.5 17.5 0 0 1 44 29.6Z',
  spannerTurn: 'rotate(45 50 50)',
};
