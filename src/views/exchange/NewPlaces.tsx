import { useState } from 'react';
import { t } from '@i18n/translate';
import { Column, ListRow, Sheet, Text } from '@ui';

const IN_THE_ROW = 30;
const IN_THE_SHEET = 500;

/** The departments or locations that an import would add, where a misspelt one stands out. */
export function NewPlaces({
  kind,
  names,
}: {
  kind: 'department' | 'location';
  names: string[];
}) {
  const [open, setOpen] = useState(false);
  const title = t(`exchange.import.newPlaces.${kind}`, { count: names.length });
  if (names.length === 0) return null;
  return (
    <>
      <ListRow
        icon={kind}
        title={title}
        detail={names.slice(0, IN_THE_ROW).join(', ')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Column gap="sm" tabIndex={0}>
            {names.slice(0, IN_THE_SHEET).map(name => (
              <Text key={name}>{name}</Text>
            ))}
          </Column>
          {names.length > IN_THE_SHEET && (
            <Text kind="caption">
              {t('exchange.import.newPlaces.more', {
                count: names.length - IN_THE_SHEET,
              })}
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
