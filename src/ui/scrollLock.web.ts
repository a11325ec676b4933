import type { LockTouchScroll } from './scrollLockTypes';

export const lockTouchScroll: LockTouchScroll = (view, locked) => {
  const element = view as unknown as HTMLElement;
  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };
  const hold = (event: Event) => {
    if (locked() && event.cancelable) event.preventDefault();
  };
  element.addEventListener('touchmove', hold, options);
  // A touch stays with the element that it began on, and stops bubbling if that leaves the page.
  element.addEventListener(
    'touchstart',
    ({ target }) => target?.addEventListener('touchmove', hold, options),
    options,
  );
  return () => listening.abort();
};
