const MOST_RULES = 4;

/** The smallest of 1, 2, 5, 10, 20… that covers a span in a few steps. */
export function roundStep(span: number) {
  const rough = span / MOST_RULES || 1;
  const power = 10 ** Math.floor(Math.log10(rough));
  return power * ([1, 2, 5].find(factor => factor * power >= rough) ?? 10);
}
