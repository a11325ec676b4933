import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { IconPlate } from '../Badge';
import { Button, type Action } from '../Button';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { corner, elevation, palette, size, space } from '../tokens';

interface Extras {
  tone?: 'green' | 'amber' | 'red';
  action?: Action;
}

/** Says briefly what happened. */
export const toast = (text: string, extras: Extras = {}) =>
  Toast.show({
    type: 'note',
    text1: text,
    props: extras,
    visibilityTime: extras.action || extras.tone === 'red' ? 7000 : 3000,
  });

const config = {
  note: ({
    text1,
    isVisible,
    hide,
    props: { tone = 'green', action },
  }: ToastConfigParams<Extras>) =>
    isVisible && (
      <Row role="status" gap="md" style={styles.toast}>
        <IconPlate
          icon={tone === 'green' ? 'confirm' : 'warning'}
          tone={tone}
          size={30}
          round
        />
        <Column style={styles.words}>
          <Text kind="strong">{text1}</Text>
        </Column>
        {action && (
          <Button
            {...action}
            kind="plain"
            onPress={() => {
              hide();
              return action.onPress();
            }}
          />
        )}
      </Row>
    ),
};

/** Clears the tab bar and the bar of actions. */
const ABOVE_BARS = 92;

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="note"
      position="bottom"
      bottomOffset={bottom + ABOVE_BARS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    minHeight: size.field,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    ...elevation.raised,
  },
  words: { flexShrink: 1, paddingVertical: space.sm },
});
