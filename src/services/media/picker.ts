import { isKnownType, pick } from '@react-native-documents/picker';
import { uniq } from 'es-toolkit';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { Camera } from 'react-native-vision-camera';
import { accepted, refused } from '@models/changes/refusal';
import { fileLimits } from '@models/media/checkFile';
import { fileTypes } from '@models/media/fileTypes';
import { backedOut, fetchDocument } from './pickedDocument';
import type { FileAt, FilePicker, FileSource } from './ports';

/** Sharp enough to read a nameplate, and small enough for a weak signal. */
const CAMERA_PHOTO = { maxWidth: 2560, maxHeight: 2560, quality: 0.8 } as const;

const meanings = {
  permission: 'media.cameraDenied',
  camera_unavailable: 'media.noCamera',
  others: 'media.notPicked',
} as const;

/** Android hands over a HEIC photo as a JPEG, under its old name. */
const nameOf = ({ fileName, type }: Asset) =>
  (type === 'image/jpeg'
    ? fileName?.replace(/\.hei[cf]$/i, '.jpg')
    : fileName) ?? '';

const filesIn = ({ errorCode, assets = [] }: ImagePickerResponse) =>
  errorCode
    ? refused(meanings[errorCode])
    : accepted(
        assets.map((asset): FileAt => ({
          uri: asset.uri ?? '',
          name: nameOf(asset),
          mime: asset.type ?? '',
          size: asset.fileSize ?? 0,
          seconds: asset.duration ?? null,
        })),
      );

/** iOS names types by its own identifiers. Android goes by MIME type, where its table and a cloud drive may differ. */
const documentTypes = () =>
  fileTypes
    .filter(({ kind }) => kind === 'document')
    .flatMap(({ extension, mime }) => {
      const known = isKnownType({ kind: 'extension', value: extension });
      return known.UTType ?? uniq([mime, known.mimeType ?? mime]);
    });

async function pickFrom(source: FileSource) {
  if (source === 'gallery') {
    return filesIn(
      await launchImageLibrary({
        mediaType: 'mixed',
        selectionLimit: 0,
        assetRepresentationMode: 'compatible',
      }),
    );
  }
  if (source === 'photo' || source === 'video') {
    // Android keeps its camera app from an app that declares the permission and has not been granted it.
    if ((await Camera.requestCameraPermission()) !== 'granted')
      return refused('media.cameraDenied');
    return filesIn(
      await launchCamera({
        ...CAMERA_PHOTO,
        mediaType: source,
        durationLimit: fileLimits.seconds,
      }),
    );
  }
  const documents = await pick({
    type: documentTypes(),
    allowMultiSelection: true,
  });
  return accepted(await Promise.all(documents.map(fetchDocument)));
}

export const filePicker: FilePicker = {
  sources: ['photo', 'video', 'gallery', 'document'],
  pick: source =>
    pickFrom(source).catch((error: unknown) =>
      backedOut(error) ? accepted([]) : refused('media.notPicked'),
    ),
};
