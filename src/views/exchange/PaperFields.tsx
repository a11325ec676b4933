import { SheetPicture } from '@components/exchange/SheetPicture';
import { NumberField, SelectField } from '@components/fields';
import { t } from '@i18n/translate';
import { Column, Note, Row } from '@ui';
import type { LabelPrint } from '@viewmodels/exchange/useLabels';

export function PaperFields({ print }: { print: LabelPrint }) {
  return (
    <>
      <SelectField
        label={t('exchange.labels.paper')}
        icon="document"
        {...print.paper}
      />
      <Row gap="lg" align="flex-start">
        <SheetPicture {...print.layout} />
        <Column grow>
          <NumberField
            label={t('exchange.labels.first')}
            hint={t('exchange.labels.firstHint')}
            {...print.first}
          />
        </Column>
      </Row>
      <Note tone="blue" icon="print" text={t('exchange.labels.printHint')} />
      <Note text={print.problem} />
    </>
  );
}
