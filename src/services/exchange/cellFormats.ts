import { XMLParser } from 'fast-xml-parser';
import { format, getFormatFromId, getFormatInfo, isValidFormat } from 'numfmt';

interface Styles {
  styleSheet?: {
    numFmts?: { numFmt?: { numFmtId: string; formatCode: string }[] };
    cellXfs?: { xf?: { numFmtId?: string }[] };
  };
}

/** Excel draws these two by the settings of whoever opens the file. */
const REGIONAL_DATES = [
  ['14', 'yyyy-mm-dd'],
  ['22', 'yyyy-mm-dd hh:mm'],
] as const;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  trimValues: false,
  htmlEntities: true,
  isArray: name => name === 'numFmt' || name === 'xf',
});

/** General and scientific formats would cut a long barcode down to 4.01E+12. */
const changesText = (code: string) =>
  !/^(?:general|@|)$/i.test(code) &&
  isValidFormat(code) &&
  getFormatInfo(code).type !== 'scientific';

/** For each cell style of a workbook, its number format, if that changes how a value reads. */
export function formatsIn(stylesXml: string) {
  const { styleSheet } = parser.parse(stylesXml) as Styles;
  const codes = new Map<string, string>(REGIONAL_DATES);
  for (const { numFmtId, formatCode } of styleSheet?.numFmts?.numFmt ?? [])
    codes.set(numFmtId, formatCode);
  return (styleSheet?.cellXfs?.xf ?? []).map(({ numFmtId = '0' }) => {
    const code = codes.get(numFmtId) ?? getFormatFromId(Number(numFmtId));
    return changesText(code) ? code : null;
  });
}

export const shownAs = (code: string, value: unknown) =>
  format(code, value, {
    ignoreTimezone: true,
    bigintErrorNumber: true,
    // Room for every digit where General is part of a longer format, such as "P-"General.
    generalWidth: 16,
  });
