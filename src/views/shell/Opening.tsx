import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import { Blend, BrandMark, palette, space } from '@ui';
import { OfflineFrame } from './Banner';

export function Opening() {
  return (
    <OfflineFrame>
      <Blend name="blue" style={styles.screen}>
        <BrandMark size={72} />
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.onSolid}
        />
      </Blend>
    </OfflineFrame>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
  },
});
