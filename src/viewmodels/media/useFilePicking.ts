import { useRef, useState } from 'react';
import { refusalText, t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Refusal } from '@models/changes/refusal';
import { extensionOf } from '@models/media/fileTypes';
import { filePicker } from '@services/media/picker';
import type { FileAt, FileSource } from '@services/media/ports';
import type { KeptFile } from '@sync/media/copies';
import { toast } from '@ui/overlays/toast';
import { useUploads } from './useUploads';

const sourceIcons = {
  photo: 'camera',
  video: 'video',
  gallery: 'photo',
  file: 'document',
} as const;

function report(refusals: Refusal[]) {
  const reasons = [...new Set(refusals.map(refusalText))];
  if (reasons.length > 0) toast(reasons.join('\n'), { tone: 'red' });
}

/** Asks where from, picks, checks and copies. A refused file is named, and stops none of the others. */
export function useFilePicking(onKept: (files: KeptFile[]) => unknown) {
  const { keep } = useUploads();
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const copying = useRef(Promise.resolve());

  /** Cameras name their files with long random strings. */
  function named(file: FileAt, source: FileSource) {
    if (source !== 'photo' && source !== 'video') return file;
    const when = format.pattern(Date.now(), 'D MMM HH.mm.ss');
    const name = `${t(`media.taken.${source}`, { when })}.${extensionOf(file.name)}`;
    return { ...file, name };
  }

  async function takeIn(files: FileAt[]) {
    const kept: KeptFile[] = [];
    const refusals: Refusal[] = [];
    for (const file of files) {
      const copy = await keep(file);
      if (copy.ok) kept.push(copy.value);
      else refusals.push(copy.refusal);
    }
    if (kept.length > 0) await onKept(kept);
    report(refusals);
  }

  function pickFrom(source: FileSource) {
    const picking = filePicker.pick(source);
    copying.current = copying.current.then(async () => {
      const picked = await picking;
      if (picked.ok)
        await takeIn(picked.value.map(file => named(file, source)));
      else report([picked.refusal]);
    });
  }

  const [only, another] = filePicker.sources;
  return {
    start: () => (only && !another ? pickFrom(only) : setAsking(true)),
    /** Resolves when all that was picked has been fetched, scaled and copied, which can take a while. */
    settled: () => copying.current,
    menu: asking && {
      title: t('media.add'),
      onClose: () => setAsking(false),
      actions: filePicker.sources.map(source => ({
        label: t(`media.sources.${source}`),
        icon: sourceIcons[source],
        onPress: () => pickFrom(source),
      })),
    },
  };
}
