import { t } from '@i18n/translate';
import { fold } from '@models/core/words';
import { toast } from '@ui/overlays/toast';

const mimes = { csv: 'text/csv', pdf: 'application/pdf' };
const LONGEST_NAME = 80;

function fileName(title: string, ending: string) {
  const words = fold(title)
    .replace(new RegExp(`\\.${ending}$`), '')
    .match(/[a-z0-9]+/g);
  return `${(words?.join('-') ?? ending).slice(0, LONGEST_NAME)}.${ending}`;
}

/** Makes a file and hands it to the user. Gives whether they took it. */
export async function saveAs(
  title: string,
  ending: keyof typeof mimes,
  make: () => Promise<Uint8Array>,
) {
  const name = fileName(title, ending);
  try {
    const [bytes, { saveFile }] = await Promise.all([
      make(),
      import('@services/exchange/saveFile'),
    ]);
    const fate = await saveFile({ name, mime: mimes[ending], bytes });
    if (fate === 'downloaded') toast(t('exchange.file.downloaded', { name }));
    return fate !== 'dismissed';
  } catch {
    toast(t('exchange.file.failed'), { tone: 'red' });
    return false;
  }
}
