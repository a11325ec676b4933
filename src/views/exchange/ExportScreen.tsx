import { StyleSheet } from 'react-native';
import { FieldRow } from '@ui/Halves';
import { DayField } from '@components/fields';
import { t } from '@i18n/translate';
import type { ImportKind } from '@models/exchange/calls';
import {
  Button,
  ChipsField,
  Column,
  DeadEnd,
  FormCard,
  Note,
  Row,
  Screen,
  Text,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useOnline } from '@viewmodels/core/useWorkspace';
import {
  useCatalogueExport,
  useOrderExport,
} from '@viewmodels/exchange/useExport';
import { useExchangeRights } from '@viewmodels/exchange/useHoldings';

const LAYOUTS = ['orders', 'labor', 'parts'] as const;

export function ExportScreen() {
  const { exports, exportsOrders } = useExchangeRights();
  const online = useOnline();
  return (
    <Screen title={t('exchange.export.title')}>
      <Note tone="amber" text={online ? null : t('exchange.export.offline')} />
      {!exportsOrders && exports.length === 0 && <DeadEnd kind="denied" />}
      <Row wrap gap="lg" align="flex-start">
        {exportsOrders && (
          <Column style={styles.wide}>
            <OrdersCard online={online} />
          </Column>
        )}
        {exports.length > 0 && (
          <Column gap="lg" style={styles.narrow}>
            {exports.map(kind => (
              <CatalogueCard key={kind} kind={kind} online={online} />
            ))}
          </Column>
        )}
      </Row>
    </Screen>
  );
}

function OrdersCard({ online }: { online: boolean }) {
  const { from, until, layout, backwards, news, choose, save } =
    useOrderExport();
  return (
    <FormCard
      icon="order"
      title={t('exchange.export.orders')}
      hint={t('exchange.export.ordersHint')}
    >
      <Column gap="xs">
        <FieldRow>
          <DayField
            label={t('exchange.export.from')}
            value={from}
            onChange={day => choose({ from: day })}
          />

          <DayField
            label={t('exchange.export.until')}
            value={until}
            error={backwards ? t('exchange.export.backwards') : undefined}
            onChange={day => choose({ until: day })}
          />
        </FieldRow>
        <Text kind="caption">{t('exchange.export.rangeHint')}</Text>
      </Column>
      <ChipsField
        label={t('exchange.export.layout')}
        choices={LAYOUTS.map(value => ({
          value,
          label: t(`exchange.export.layouts.${value}`),
        }))}
        value={layout}
        onChange={chosen => choose({ layout: chosen })}
      />
      {news && <Note {...news} />}
      <Button
        icon="download"
        label={t('exchange.export.action', { context: 'orders' })}
        disabled={!online || backwards}
        onPress={save}
      />
    </FormCard>
  );
}

function CatalogueCard({
  kind,
  online,
}: {
  kind: ImportKind;
  online: boolean;
}) {
  const { count, save } = useCatalogueExport(kind);
  const { imports } = useExchangeRights();
  const navigate = useNavigate();
  const waiting = t(online ? 'common.loading' : 'common.states.offline.title');
  return (
    <FormCard
      icon={kind === 'assets' ? 'asset' : 'stock'}
      title={t(`exchange.export.${kind}`)}
      hint={
        count === null
          ? waiting
          : t('exchange.export.count', { context: kind, count })
      }
    >
      {count === 0 && imports.includes(kind) ? (
        <Button
          kind="soft"
          icon="upload"
          label={t('exchange.import.title', { context: kind })}
          onPress={() => navigate.to('Import', { kind })}
        />
      ) : (
        <Button
          kind="soft"
          icon="download"
          label={t('exchange.export.action', { context: kind })}
          disabled={!online || !count}
          onPress={save}
        />
      )}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 3, flexShrink: 1, flexBasis: 400 },
  narrow: { flexGrow: 2, flexShrink: 1, flexBasis: 300, maxWidth: 680 },
});
