import { accepted, refused } from '@models/changes/refusal';
import { fileTypes, typeNamed } from '@models/media/fileTypes';
import { chooseFiles } from './chooseFiles.web';
import type { FileAt, FilePicker, FileSource } from './ports';
import { scaledPhoto } from './scaledPhoto.web';

const LENGTH_TIMEOUT_MS = 10_000;

const inputs: Record<FileSource, Partial<HTMLInputElement>> = {
  photo: { accept: 'image/*', capture: 'environment' },
  video: { accept: 'video/*', capture: 'environment' },
  gallery: { accept: 'image/*,video/*', multiple: true },
  file: {
    accept: fileTypes.map(({ extension }) => `.${extension}`).join(),
    multiple: true,
  },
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

async function pickFrom(source: FileSource) {
  const files = [];
  // One at a time: a photo takes up to 200 MB while it is being scaled.
  for (const file of await chooseFiles(inputs[source]))
    files.push(
      await describe(source === 'file' ? file : await scaledPhoto(file)),
    );
  return accepted(files);
}

export const filePicker: FilePicker = {
  sources: matchMedia('(pointer: coarse)').matches
    ? ['photo', 'video', 'gallery', 'file']
    : ['file'],
  pick: source => pickFrom(source).catch(() => refused('media.notPicked')),
};
