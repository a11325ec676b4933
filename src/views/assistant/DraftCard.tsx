import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceSheet } from '@components/fields';
import { PriorityBadge } from '@components/orders/badges';
import { SyncBadge } from '@components/sync/SyncBadge';
import { t } from '@i18n/translate';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  Chip,
  FactBox,
  FactGrid,
  palette,
  Row,
  Spacer,
  Text,
} from '@ui';
import { useDraft, type DraftProps } from '@viewmodels/assistant/useDraft';
import { useAssetChoices } from '@viewmodels/core/useSiteChoices';
import { CodeScanner } from '../scan/CodeScanner';

function AssetSearch(props: {
  value: string | null;
  onChange(id: string): void;
  onClose(): void;
}) {
  const choices = useAssetChoices();
  return (
    <ChoiceSheet
      label={t('orders.fields.asset')}
      choices={choices}
      {...props}
    />
  );
}

export function DraftCard(props: DraftProps) {
  const card = useDraft(props);
  const { state, shown, pick } = card;
  const [finding, setFinding] = useState<'search' | 'scan' | null>(null);
  const stopFinding = () => setFinding(null);
  const open = state === 'open';

  return (
    <>
      {open && (card.maySearch || card.candidates.length > 0) && (
        <Row wrap>
          {card.candidates.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              selected={id === shown.assetId}
              onPress={() => pick({ kind: 'asset', id })}
            />
          ))}
          <Chip
            icon="search"
            label={t('common.search')}
            onPress={() => setFinding('search')}
          />
          {card.mayScan && (
            <Chip
              icon="scan"
              label={t('assistant.draft.scan')}
              onPress={() => setFinding('scan')}
            />
          )}
        </Row>
      )}
      <Card style={open && styles.open}>
        <Row wrap>
          {state === 'sent' ? (
            <Badge
              tone="green"
              icon="confirm"
              label={t('assistant.draft.sent')}
            />
          ) : (
            <Text kind="overline">{t(`assistant.draft.${state}`)}</Text>
          )}
          <SyncBadge mark={card.mark} />
          <Spacer />
          <PriorityBadge priority={shown.priority} />
        </Row>
        <Text kind="heading">{shown.title}</Text>
        {card.details ? (
          <Text kind="note" lines={4}>
            {card.details}
          </Text>
        ) : null}
        <FactGrid>
          <FactBox
            label={t('orders.fields.asset')}
            value={shown.assetTag ?? t('assistant.draft.unchosen')}
          />
          <FactBox
            label={t('orders.fields.location')}
            value={shown.locationName ?? t('assistant.draft.unchosen')}
          />
        </FactGrid>
        {state === 'sent' && (
          <Button
            kind="soft"
            label={t('assistant.draft.follow')}
            onPress={card.open}
          />
        )}
        {open && !card.maySend && (
          <Text kind="note">{t('assistant.draft.notAllowed')}</Text>
        )}
        {open && card.maySend && (
          <ButtonRow
            actions={[
              { label: t('common.edit'), onPress: card.edit },
              {
                label: t('assistant.draft.confirm'),
                icon: 'confirm',
                onPress: card.confirm,
              },
            ]}
          />
        )}
      </Card>
      {finding === 'search' && (
        <AssetSearch
          value={shown.assetId}
          onChange={id => pick({ kind: 'asset', id })}
          onClose={stopFinding}
        />
      )}
      {finding === 'scan' && (
        <CodeScanner
          onFound={found => {
            pick(found);
            stopFinding();
          }}
          onClose={stopFinding}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  open: { borderWidth: 1, borderColor: palette.solid },
});
