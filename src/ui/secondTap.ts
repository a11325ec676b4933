const DOUBLE_TAP_MS = 300;
let lastTap = -Infinity;

/** Whether the tap being handled ends a double tap, and so was meant for what the first one replaced. */
export function isSecondTap() {
  const before = lastTap;
  lastTap = performance.now();
  return lastTap - before < DOUBLE_TAP_MS;
}
