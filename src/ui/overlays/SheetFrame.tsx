import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { BackHandler, StyleSheet, type TextInputProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InputKind } from '../fields/inputKind';
import { isSecondTap } from '../secondTap';
import { corner, palette, size, space } from '../tokens';
import type { SheetFrameProps } from './types';

export const SheetHost = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView>
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
  </GestureHandlerRootView>
);

/** The sheet's portal passes a new value on one render late, which would undo each keystroke for a moment. */
function SheetInput({ value, onChangeText, ...props }: TextInputProps) {
  const [shown, setShown] = useState({ given: value, text: value });
  if (shown.given !== value) setShown({ given: value, text: value });
  return (
    <BottomSheetTextInput
      {...props}
      value={shown.text}
      onChangeText={text => {
        setShown({ given: value, text });
        onChangeText?.(text);
      }}
    />
  );
}

export function SheetFrame({
  top,
  bottom,
  swipeable,
  onRequestClose,
  children,
}: SheetFrameProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();

  const onBack = useRef(onRequestClose);
  useEffect(() => void (onBack.current = onRequestClose));

  useLayoutEffect(() => {
    const handle = sheet.current;
    handle?.present();
    // Forced, or a tap on the backdrop as it slides away would bring it back with no owner.
    return () => handle?.forceClose();
  }, []);
  // Registered once, so that Back reaches the sheet opened last.
  useEffect(() => {
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack.current();
      return true;
    });
    return () => listening.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + space.xxl}
      enablePanDownToClose={swipeable}
      keyboardBlurBehavior="restore"
      // The library also reports the dismissal that follows an unmount, when another sheet may be open.
      onDismiss={() => sheet.current && onRequestClose()}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.handle}
      backdropComponent={props => (
        <BottomSheetBackdrop
          {...props}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          pressBehavior={0}
          onPress={() => isSecondTap() || onRequestClose()}
        />
      )}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + space.xl },
        ]}
      >
        <InputKind value={SheetInput}>
          {top}
          {children}
          {bottom}
        </InputKind>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: palette.card, borderRadius: corner.header },
  handle: { width: 40, backgroundColor: palette.border },
  content: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    gap: space.lg,
  },
});
