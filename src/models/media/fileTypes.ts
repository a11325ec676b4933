import type { FileKind } from './records';

const OPEN_XML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** Nothing that a browser would run is here: no HTML, SVG or XML. */
const mimesByKind: Record<FileKind, Record<string, string>> = {
  photo: {
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    png: 'image/png',
    webp: 'image/webp',
    gif: 'image/gif',
    heic: 'image/heic',
    heif: 'image/heif',
  },
  video: {
    mp4: 'video/mp4',
    m4v: 'video/mp4',
    mov: 'video/quicktime',
    webm: 'video/webm',
    '3gp': 'video/3gpp',
  },
  document: {
    pdf: 'application/pdf',
    doc: 'application/msword',
    docx: `${OPEN_XML}.wordprocessingml.document`,
    xls: 'application/vnd.ms-excel',
    xlsx: `${OPEN_XML}.spreadsheetml.sheet`,
    ppt: 'application/vnd.ms-powerpoint',
    pptx: `${OPEN_XML}.presentationml.presentation`,
    odt: `${OPEN_DOCUMENT}.text`,
    ods: `${OPEN_DOCUMENT}.spreadsheet`,
    odp: `${OPEN_DOCUMENT}.presentation`,
    rtf: 'application/rtf',
    csv: 'text/csv',
  },
};

export const fileTypes = (['photo', 'video', 'document'] as const).flatMap(
  kind =>
    Object.entries(mimesByKind[kind]).map(([extension, mime]) => ({
      kind,
      extension,
      mime,
    })),
);

export const extensionOf = (name: string) =>
  /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';

export const typeNamed = (name: string) =>
  fileTypes.find(({ extension }) => extension === extensionOf(name));
