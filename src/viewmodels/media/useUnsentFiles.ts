/** How many of this device's files the store does not have yet. */
export function useUnsentFileCount(): number {
  return 0;
}
