/** A value that React, through useSyncExternalStore, and plain code can both follow. */
export function signal<Value>(value: Value) {
  const followers = new Set<() => void>();
  return {
    get: () => value,
    set(next: Value) {
      if (next === value) return;
      value = next;
      followers.forEach(follow => follow());
    },
    subscribe(follow: () => void) {
      followers.add(follow);
      return () => void followers.delete(follow);
    },
  };
}

export type Signal<Value> = ReturnType<typeof signal<Value>>;
