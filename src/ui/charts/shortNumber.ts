const STEPS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

/** A number to three figures, to fit on a chart: "2.5", "860", "14.4k". */
export function shortNumber(value: number) {
  const rounded = Number(value.toPrecision(3));
  const [size, mark] = STEPS.find(([least]) => Math.abs(rounded) >= least) ?? [
    1,
    '',
  ];
  return `${rounded / size}${mark}`;
}
