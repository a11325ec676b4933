export function startScheduler() {
  return () => {};
}
