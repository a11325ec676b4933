/** What spreadsheets save plain text in, the commonest first. */
export const encodings = [
  'windows-1252',
  'windows-1250',
  'windows-1254',
  'windows-1251',
  'windows-1257',
  'windows-1253',
  'windows-1255',
  'windows-1256',
  'windows-1258',
  'windows-874',
  'shift-jis',
  'gbk',
  'big5',
  'euc-kr',
  'macintosh',
  'iso-8859-2',
  'iso-8859-15',
  'koi8-r',
  'ibm866',
  'utf-8',
] as const;

export type Encoding = (typeof encodings)[number];

/** A few words of a file, as they read in one encoding. */
export interface Spelling {
  encoding: Encoding;
  sample: string;
}
