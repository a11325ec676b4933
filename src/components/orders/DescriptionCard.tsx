import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import { Button, Card, Column, space, Text } from '@ui';

const FOLDED = { lines: 4, letters: 280 };

/** What was reported. A long text starts folded, so that the work below it stays in reach. */
export function DescriptionCard({ text }: { text: string }) {
  const [whole, setWhole] = useState(false);
  if (!text) return null;
  const long =
    text.length > FOLDED.letters || text.split('\n').length > FOLDED.lines;
  return (
    <Card>
      <Column gap="hair">
        <Text kind="overline">{t('orders.fields.description')}</Text>
        <Text selectable lines={long && !whole ? FOLDED.lines : undefined}>
          {text}
        </Text>
      </Column>
      {long && (
        <Button
          kind="plain"
          icon={whole ? 'collapse' : 'expand'}
          label={t(whole ? 'orders.detail.readLess' : 'orders.detail.readAll')}
          onPress={() => setWhole(!whole)}
          style={styles.fold}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fold: { alignSelf: 'flex-start', margin: -space.md },
});
