import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from './layout';
import { space } from './tokens';

/** What the shell tells a screen about where it stands. */
export interface Frame {
  /** 'tab' has the tab bar under it; 'pane' is the list at a desk, and 'beside' its detail at a wide one. */
  place: 'tab' | 'page' | 'pane' | 'beside';
  /** Reached from the main menu. */
  topLevel: boolean;
  back?: () => void;
}

export const FrameContext = createContext<Frame>({
  place: 'page',
  topLevel: true,
});
export const useFrame = () => useContext(FrameContext);

/** The height of the banner over every screen, which takes the top inset and stays clear of scrims. */
export const BannerHeight = createContext(0);

/** How much of a screen's top lies under the status bar. */
export function useTopClearance() {
  const { top } = useSafeAreaInsets();
  return useContext(BannerHeight) > 0 ? 0 : top;
}

/** The margin at the sides of a screen. */
export function useGutter() {
  const { place } = useFrame();
  return useWide() ? (place === 'pane' ? space.xl : space.xxl) : space.lg;
}
