import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InputKind } from '../fields/inputKind';
import { corner, palette, size, space } from '../tokens';
import type { SheetFrameProps } from './types';

export const SheetHost = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView>
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
  </GestureHandlerRootView>
);

export function SheetFrame({
  top,
  bottom,
  swipeable,
  onRequestClose,
  children,
}: SheetFrameProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => sheet.current?.present(), []);
  useEffect(() => {
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => listening.remove();
  }, [onRequestClose]);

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
          onPress={onRequestClose}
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
        <InputKind value={BottomSheetTextInput}>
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
