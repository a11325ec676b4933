import { accepted, type Result } from '../changes/refusal';
import type { MediaRefusal } from './codes';
import { fileTypes, typeNamed } from './fileTypes';
import type { FileFacts, FileKind } from './records';

export const MEGABYTE = 1_048_576;
export const fileLimits = {
  megabytes: { photo: 25, document: 25, video: 100 },
  seconds: 60,
} as const;

const LONGEST_STEM = 90;
/** What no file system takes, and the marks that could disguise an extension. */
const UNSAFE = /[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|]+/gu;

export interface CheckedFile extends FileFacts {
  kind: FileKind;
}

/**
 * Holds a file to the limits, at picking and again on the server. Its name and type come out in
 * agreement, so it is never saved or served as anything but one of the accepted types.
 */
export function checkFile(file: FileFacts): Result<CheckedFile> {
  const given = file.name.replace(UNSAFE, ' ').trim();
  const fault = (code: MediaRefusal, limit = 0): Result<never> => ({
    ok: false,
    refusal: { code: `media.${code}`, values: { name: given, limit } },
  });

  const named = typeNamed(given);
  const type = named ?? fileTypes.find(({ mime }) => mime === file.mime);
  if (!type) return fault('wrongType');
  const { kind, mime, extension } = type;
  const megabytes = fileLimits.megabytes[kind];
  if (file.size === 0) return fault('empty');
  if (file.size > megabytes * MEGABYTE) return fault('tooBig', megabytes);

  let seconds = null;
  if (kind === 'video') {
    if (file.seconds === null) return fault('unknownLength');
    // A camera that is told to stop at the limit runs a few frames over.
    seconds = Math.round(file.seconds);
    if (seconds > fileLimits.seconds)
      return fault('tooLong', fileLimits.seconds);
  }

  const stem = named ? given.slice(0, given.lastIndexOf('.')) : given;
  const name = `${[...stem].slice(0, LONGEST_STEM).join('') || kind}.${extension}`;
  return accepted({ kind, name, mime, size: file.size, seconds });
}
