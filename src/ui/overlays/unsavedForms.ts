import { createContext, useContext, useEffect } from 'react';

interface Count {
  get(): number;
  set(count: number): void;
}

/** The count of forms that are unsaved or still saving, for which the app puts off a reload. */
export const UnsavedForms = createContext<Count>({ get: () => 0, set() {} });

export function useCountAsUnsaved(unsaved: boolean) {
  const count = useContext(UnsavedForms);
  useEffect(() => {
    if (!unsaved) return;
    count.set(count.get() + 1);
    return () => count.set(count.get() - 1);
  }, [count, unsaved]);
}
