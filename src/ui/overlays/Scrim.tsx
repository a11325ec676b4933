import { pull } from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useFocusReturn } from '../focus/focus';
import { BannerHeight } from '../frame';
import { isSecondTap } from '../secondTap';
import { palette, space } from '../tokens';

/** Until a dialog is shown, the one that it was opened from may still take the focus back. */
export const DialogShown = createContext(false);

const open: ((covered: boolean) => void)[] = [];
const restack = () => open.forEach(tell => tell(tell !== open.at(-1)));

/** Whether a later dialog lies over this one. */
function useCovered() {
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    open.push(setCovered);
    restack();
    return () => {
      pull(open, [setCovered]);
      restack();
    };
  }, []);
  return covered;
}

interface Props {
  label: string;
  anchor: 'centre' | 'foot';
  onRequestClose(): void;
  children: ReactNode;
}

export function Scrim({ label, anchor, onRequestClose, children }: Props) {
  const marginTop = useContext(BannerHeight);
  const [shown, setShown] = useState(false);
  const covered = useCovered();
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onShow={() => setShown(true)}
      onRequestClose={onRequestClose}
    >
      <View style={[styles.scrim, styles[anchor], { marginTop }]}>
        <DialogShown value={shown}>{children}</DialogShown>
        {/* Not a Pressable, which the focus trap would stop at. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={event => {
            // Or a browser would go on to click what the dialog covered.
            event.preventDefault();
            if (!isSecondTap()) onRequestClose();
          }}
          style={styles.outside}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: palette.scrim },
  centre: { justifyContent: 'center', padding: space.xl },
  foot: { justifyContent: 'flex-end', paddingTop: space.xxl },
  outside: { position: 'absolute', inset: 0, zIndex: -1 },
});
