import type { View } from 'react-native';

/** Keeps a finger from scrolling anything inside a view while `locked` holds. Gives the function that ends this. */
export type LockTouchScroll = (view: View, locked: () => boolean) => () => void;
