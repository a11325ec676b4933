import { t } from '@i18n/translate';
import { Sheet } from '@ui';
import { useLabelPrint, type Labelled } from '@viewmodels/exchange/useLabels';
import { PaperFields } from './PaperFields';

/** Asks for the label paper, then saves the PDF. It is open while mounted. */
export function LabelSheet({
  onClose,
  ...chosen
}: Labelled & { onClose(): void }) {
  const print = useLabelPrint(chosen);
  return (
    <Sheet
      title={t('exchange.labels.title')}
      subtitle={print.summary}
      onClose={onClose}
      actions={[
        {
          label: t('exchange.labels.action'),
          icon: 'download',
          disabled: !print.ready,
          onPress: async () => (await print.save()) && onClose(),
        },
      ]}
    >
      <PaperFields print={print} />
    </Sheet>
  );
}
