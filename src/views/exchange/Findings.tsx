import { findingPlace, type WordedFinding } from '@i18n/importWords';
import { t } from '@i18n/translate';
import type { ImportKind } from '@models/exchange/calls';
import { Button, Card, Column, Divider, Text } from '@ui';
import { useSaveFindings } from '@viewmodels/exchange/useImport';

const MOST_SHOWN = 12;

export const rowsIn = (findings: WordedFinding[]) =>
  new Set(findings.map(({ line }) => line)).size;

export function Findings({
  kind,
  of: context,
  findings,
}: {
  kind: 'problems' | 'remarks';
  of: ImportKind;
  findings: WordedFinding[];
}) {
  const save = useSaveFindings();
  const title = t(`exchange.import.${kind}`);
  if (findings.length === 0) return null;
  return (
    <Card stripe={kind === 'problems' ? 'red' : 'amber'}>
      <Column gap="none">
        <Text role="heading" aria-level={2} kind="heading">
          {title}
        </Text>
        <Text kind="caption">
          {t(`exchange.import.${kind}Hint`, { context })}
        </Text>
      </Column>
      <Divider />
      {findings.slice(0, MOST_SHOWN).map((finding, index) => (
        <Column key={index} gap="none">
          <Text kind="strong" lines={1}>
            {findingPlace(finding)}
          </Text>
          <Text kind="note">{finding.cause}</Text>
        </Column>
      ))}
      {findings.length > MOST_SHOWN && (
        <Button
          kind="soft"
          icon="download"
          label={t('exchange.import.saveFindings', { count: findings.length })}
          onPress={() => save(title, findings)}
        />
      )}
    </Card>
  );
}
