import { accepted } from '@models/changes/refusal';
import { fileTypes, typeNamed } from '@models/media/fileTypes';
import type { FileKind } from '@models/media/records';
import { chooseFiles } from './chooseFiles.web';
import type { FileAt, FilePicker, FileSource } from './ports';

const LENGTH_TIMEOUT_MS = 10_000;

const endingsOf = (...kinds: FileKind[]) =>
  fileTypes
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ extension }) => `.${extension}`)
    .join();

const inputs: Record<FileSource, Partial<HTMLInputElement>> = {
  photo: { accept: 'image/*', capture: 'environment' },
  video: { accept: 'video/*', capture: 'environment' },
  gallery: { accept: 'image/*,video/*', multiple: true },
  document: { accept: endingsOf('document'), multiple: true },
  any: { accept: endingsOf('photo', 'video', 'document'), multiple: true },
};

const lengthOf = (uri: string) =>
  new Promise<number | null>(resolve => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.ondurationchange = () => {
      if (Number.isFinite(video.duration)) resolve(video.duration);
      // A browser's own recording states no length until its end has been sought.
      else video.currentTime = Number.MAX_SAFE_INTEGER;
    };
    video.onerror = () => resolve(null);
    setTimeout(() => resolve(null), LENGTH_TIMEOUT_MS);
    video.src = uri;
  });

async function describe(file: File): Promise<FileAt> {
  const { name, type: mime, size } = file;
  const uri = URL.createObjectURL(file);
  const isVideo = typeNamed(name)?.kind === 'video' || /^video/.test(mime);
  return {
    uri,
    name,
    mime,
    size,
    seconds: isVideo ? await lengthOf(uri) : null,
  };
}

export const filePicker: FilePicker = {
  sources: matchMedia('(pointer: coarse)').matches
    ? ['photo', 'video', 'gallery', 'document']
    : ['any'],
  pick: async source =>
    accepted(
      await Promise.all((await chooseFiles(inputs[source])).map(describe)),
    ),
};
