import { isKnownType, pick } from '@react-native-documents/picker';
import { uniq } from 'es-toolkit';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { accepted, refused } from '@models/changes/refusal';
import { fileLimits } from '@models/media/checkFile';
import { fileTypes } from '@models/media/fileTypes';
import { photoScale } from './photoScale';
import { backedOut, fetchDocument } from './pickedDocument';
import type { FileAt, FilePicker, FileSource } from './ports';

const scaling = {
  maxWidth: photoScale.longestSide,
  maxHeight: photoScale.longestSide,
  quality: photoScale.quality,
};

const meanings = {
  permission: 'media.cameraDenied',
  camera_unavailable: 'media.noCamera',
  others: 'media.notPicked',
} as const;

/** Android hands over every scaled photo but a PNG as a JPEG, under its old name. */
const nameOf = ({ fileName = '' }: Asset) =>
  Platform.OS === 'android'
    ? fileName.replace(/\.(hei[cf]|webp|gif)$/i, '.jpg')
    : fileName;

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
const browsableTypes = () =>
  fileTypes
    // The file browser cannot tell a video's length.
    .filter(({ kind }) => kind !== 'video')
    .flatMap(({ extension, mime }) => {
      const known = isKnownType({ kind: 'extension', value: extension });
      return known.UTType ?? uniq([mime, known.mimeType ?? mime]);
    });

async function pickFrom(source: FileSource) {
  if (source === 'gallery') {
    return filesIn(
      await launchImageLibrary({
        ...scaling,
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
        ...scaling,
        mediaType: source,
        durationLimit: fileLimits.seconds,
      }),
    );
  }
  const documents = await pick({
    type: browsableTypes(),
    allowMultiSelection: true,
  });
  return accepted(await Promise.all(documents.map(fetchDocument)));
}

export const filePicker: FilePicker = {
  sources: ['photo', 'video', 'gallery', 'file'],
  pick: source =>
    pickFrom(source).catch((error: unknown) =>
      backedOut(error) ? accepted([]) : refused('media.notPicked'),
    ),
};
