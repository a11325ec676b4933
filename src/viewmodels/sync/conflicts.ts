import type { Entry } from '@store/outbox';
import { signal } from '@sync/signal';

export type Clash = Pick<Entry, 'subject' | 'name' | 'input' | 'version'>;

/** The conflict that an open form has met, while the user is being asked about it. */
export const formConflict = signal<
  (Clash & { answer(choice: 'theirs' | 'mine'): void }) | null
>(null);

export const askAboutConflict = (clash: Clash) =>
  new Promise<'theirs' | 'mine'>(resolve =>
    formConflict.set({
      ...clash,
      answer(choice) {
        formConflict.set(null);
        resolve(choice);
      },
    }),
  );
