import { useState } from 'react';
import { ReasonField } from '@components/fields';
import { taggedName } from '@i18n/transferWords';
import { t, textsUnder } from '@i18n/translate';
import type { Transfer } from '@models/assets/records';
import { Button, Note, Sheet, Text, TextField } from '@ui';
import {
  useReasonForm,
  useStickerForm,
  type AssetTask,
  type Reasoned,
} from '@viewmodels/assets/useAssetForms';
import { CodeScanner } from '../scan/CodeScanner';

const submitLooks = {
  undoMove: { icon: 'undo' },
  retire: { icon: 'archive', kind: 'danger' },
  reinstate: { icon: 'restore' },
} as const;

export function ReasonSheet({
  action,
  undone,
  ...task
}: AssetTask & { action: Reasoned; undone?: Transfer }) {
  const { form, obstacle } = useReasonForm(action, task);
  const frame = {
    title: t(`assets.reasons.${action}.title`),
    subtitle: taggedName(task.asset),
    onClose: task.onClose,
  };
  if (obstacle) {
    return (
      <Sheet
        {...frame}
        actions={[
          { label: t('common.close'), kind: 'soft', onPress: task.onClose },
        ]}
      >
        <Note tone="amber" text={obstacle} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...frame}
      form={form}
      submit={{
        ...submitLooks[action],
        label: t(`assets.reasons.${action}.submit`),
      }}
    >
      <Text kind="note">
        {t(`assets.reasons.${action}.hint`, {
          department: undone?.fromDeptName,
          location: undone?.fromLocationName,
        })}
      </Text>
      <ReasonField
        reasons={textsUnder(`assets.reasons.${action}.usual`)}
        {...form.field('reason')}
      />
    </Sheet>
  );
}

export function StickerSheet(task: AssetTask) {
  const { form, remove } = useStickerForm(task);
  const [scanning, setScanning] = useState(false);
  return (
    <Sheet
      title={t('assets.sticker.title')}
      subtitle={taggedName(task.asset)}
      form={form}
      actions={[
        remove && {
          label: t('common.remove'),
          icon: 'remove',
          onPress: remove,
        },
      ]}
      submit={{ label: t('common.save'), icon: 'confirm' }}
      onClose={task.onClose}
    >
      <Button
        kind="soft"
        icon="scan"
        label={t('assets.sticker.scan')}
        onPress={() => setScanning(true)}
      />
      <TextField
        required
        icon="qr"
        label={t('assets.sticker.code')}
        hint={t('assets.sticker.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={form.submit}
        {...form.field('code')}
      />
      {scanning && (
        <CodeScanner
          onCode={code => {
            setScanning(false);
            form.set('code', code);
          }}
          onClose={() => setScanning(false)}
        />
      )}
    </Sheet>
  );
}
