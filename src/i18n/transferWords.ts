import type { AssetCard, Transfer } from '@models/assets/records';
import type { Stay } from '@models/assets/stays';
import { capitalised, type Format } from './format';
import { t, textsUnder } from './translate';

const SHEET_TIME = 'YYYY-MM-DD HH:mm:ss';

export const taggedName = ({ tag, name }: Pick<AssetCard, 'tag' | 'name'>) =>
  `${tag} ${name}`;

export const entryAsset = ({ assetTag: tag, assetName: name }: Transfer) =>
  taggedName({ tag, name });

export const entryTitle = ({ kind, fromDeptName, toDeptName }: Transfer) =>
  t(`assets.log.titles.${kind}`, { from: fromDeptName, to: toDeptName });

export const entryLocations = (entry: Transfer) =>
  entry.fromLocationId && entry.fromLocationId !== entry.toLocationId
    ? t('assets.log.fromTo', {
        from: entry.fromLocationName,
        to: entry.toLocationName,
      })
    : entry.toLocationName;

/** An entry that was back-dated, or waited offline, shows both its times. */
export const recordedText = ({ at, recordedAt }: Transfer, format: Format) =>
  recordedAt - at > 2 * 60_000 &&
  t('assets.log.recorded', {
    when:
      format.date(at) === format.date(recordedAt)
        ? format.time(recordedAt)
        : format.dateTime(recordedAt),
  });

export const stayText = ({ start, end }: Stay, format: Format) =>
  capitalised(
    t(end === null ? 'assets.lookUp.since' : 'assets.lookUp.between', {
      start: format.dateTime(start),
      end: end && format.dateTime(end),
    }),
  );

export const entryRows = (
  entries: readonly Transfer[],
  undoneIds: ReadonlySet<string>,
  format: Format,
) => [
  textsUnder('assets.log.columns'),
  ...entries.map(entry => [
    format.pattern(entry.at, SHEET_TIME),
    format.pattern(entry.recordedAt, SHEET_TIME),
    format.timeZone,
    entry.assetTag,
    entry.assetName,
    entry.seq,
    t(`assets.log.kinds.${entry.kind}`),
    entry.fromDeptName,
    entry.fromLocationName,
    entry.toDeptName,
    entry.toLocationName,
    entry.userName,
    entry.note,
    undoneIds.has(entry.id) ? t('common.yes') : null,
    entry.voidsSeq,
  ]),
];

export const stayRows = (stays: readonly Stay[], format: Format) => [
  textsUnder('assets.lookUp.columns'),
  ...stays.map(({ entry, start, end }) => [
    entry.assetTag,
    entry.assetName,
    entry.toDeptName,
    entry.toLocationName,
    format.pattern(start, SHEET_TIME),
    end && format.pattern(end, SHEET_TIME),
    format.timeZone,
  ]),
];
