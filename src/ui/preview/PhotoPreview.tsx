import { useCallback, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { t } from '@i18n/translate';
import { palette } from '../tokens';
import type { PreviewProps } from './types';

export const PreviewSpinner = () => (
  <ActivityIndicator
    size="large"
    color={palette.accent}
    aria-label={t('common.loading')}
    style={StyleSheet.absoluteFill}
  />
);

export function PhotoPreview({ uri, label, onError }: PreviewProps) {
  const [loaded, setLoaded] = useState(false);
  // The browser's Image starts loading again whenever it is handed a new function.
  const onLoad = useCallback(() => setLoaded(true), []);
  return (
    <View style={styles.backdrop}>
      {!loaded && <PreviewSpinner />}
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        resizeMode="contain"
        resizeMethod="resize"
        onLoad={onLoad}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.ink },
});
