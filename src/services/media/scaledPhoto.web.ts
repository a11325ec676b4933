import { photoScale } from './photoScale';

const JPEG = 'image/jpeg';

/** A camera's photo, scaled as the phone apps' picker scales it. Any other file comes back as it is. */
export async function scaledPhoto(file: File) {
  const photo =
    file.type === JPEG && (await createImageBitmap(file).catch(() => null));
  if (!photo) return file;
  try {
    const scale = photoScale.longestSide / Math.max(photo.width, photo.height);
    if (scale >= 1) return file;
    const canvas = new OffscreenCanvas(
      Math.round(photo.width * scale),
      Math.round(photo.height * scale),
    );
    const pen = canvas.getContext('2d');
    if (!pen) return file;
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(photo, 0, 0, canvas.width, canvas.height);
    const { quality } = photoScale;
    const bytes = await canvas.convertToBlob({ type: JPEG, quality });
    return new File([bytes], file.name, { type: JPEG });
  } finally {
    photo.close();
  }
}
