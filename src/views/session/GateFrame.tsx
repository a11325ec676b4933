import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@i18n/translate';
import { Blend, BrandMark, Card, corner, palette, space, Text } from '@ui';
import { FormScroll } from '@ui/FormScroll';

/** The brand block with a card over its foot, for every screen outside a company. */
export function GateFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <FormScroll contentContainerStyle={{ paddingBottom: bottom + space.xxl }}>
        <Blend name="blue" style={[styles.brand, { paddingTop: top + 72 }]}>
          <BrandMark size={72} />
          <Text kind="figure" color={palette.onSolid}>
            {t('common.appName')}
          </Text>
          <Text color={palette.onSolid}>{t('common.tagline')}</Text>
        </Blend>
        <Card style={styles.card}>
          <Text role="heading" kind="display">
            {title}
          </Text>
          {children}
        </Card>
      </FormScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  brand: {
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: 84,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  card: {
    width: '90%',
    maxWidth: 440,
    alignSelf: 'center',
    marginTop: -44,
    padding: space.xxl,
    gap: space.lg,
    borderRadius: corner.header,
  },
});
