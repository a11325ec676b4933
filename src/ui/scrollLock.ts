import type { LockTouchScroll } from './scrollLockTypes';

// On a phone, an active gesture already takes the touch away from every scroll view.
export const lockTouchScroll: LockTouchScroll = () => () => {};
