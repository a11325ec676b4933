import { Modal } from 'react-native';
import { t } from '@i18n/translate';
import { CodeReader, type ReaderProps } from './CodeReader';

export type { Scanned } from '@models/scan/lookUp';

/** The full-screen scanner over another screen. It is open while mounted. */
export function CodeScanner(props: ReaderProps) {
  return (
    <Modal
      statusBarTranslucent
      aria-label={t('scan.title')}
      onRequestClose={props.onClose}
    >
      <CodeReader {...props} />
    </Modal>
  );
}
