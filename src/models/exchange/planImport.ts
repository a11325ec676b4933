import { memoize, omit, sortBy } from 'es-toolkit';
import type { Asset, Department, Location } from '../assets/records';
import { comparable } from '../changes/uniqueKeys';
import type { StockItem } from '../stock/records';
import type { ImportBatch, ImportRow, ImportValues } from './calls';
import { differences } from './differences';
import { keyFields } from './importFields';
import {
  isFromTheTop,
  namesDownTo,
  namesIn,
  placeIndex,
  placeKey,
  spellingsOf,
  type FoundPlace,
} from './placeIndex';
import type { Reading } from './readRows';
import { tidy } from './table';
import { unitSpeller } from './unitSpeller';

/** What the company holds before the import. */
export interface Holdings {
  records: readonly (Asset | StockItem)[];
  departments: Readonly<Record<string, Department>>;
  locations: Readonly<Record<string, Location>>;
  mayAddPlaces: boolean;
}

interface ImportPlan extends Pick<Reading, 'problems' | 'remarks'> {
  fresh: ImportRow[];
  /** Rows for records that are here already, with other values. */
  differing: ImportRow[];
  /** By field, how many of those records an update changes. */
  changing: Record<string, number>;
  same: number;
  newPlaces: Record<PlaceField, Map<string, string>>;
}

type PlaceField = 'department' | 'location';
type Row = Reading['rows'][number];

/** What a row says of an asset that only the asset's log may change. */
function keptByLog(
  asset: Asset,
  { line, values }: Row,
  { departments, locations }: Holdings,
) {
  const paths = spellingsOf(namesDownTo(locations, asset.locationId));
  const spellings = {
    department: [placeKey(departments[asset.departmentId]?.name ?? '')],
    location: isFromTheTop(values.location ?? '') ? paths.slice(0, 1) : paths,
    lifecycle: [asset.lifecycle === 'retired' ? 'retired' : 'active'],
  };
  return (['department', 'location', 'lifecycle'] as const).flatMap(
    (field): Reading['remarks'] => {
      const text = values[field];
      if (!text || spellings[field].includes(placeKey(text))) return [];
      const cause = field === 'lifecycle' ? 'lifecycleKept' : 'placeKept';
      return [{ line, field, text, cause }];
    },
  );
}

function noteMissing(names: Map<string, string>, { missing }: FoundPlace) {
  for (const name of missing)
    if (!names.has(comparable(name))) names.set(comparable(name), name);
}

/** Says what importing would do, without doing it. The server decides each row again. */
export function planImport(
  reading: Reading,
  { kind, defaults }: Pick<ImportBatch, 'kind' | 'defaults'>,
  holdings: Holdings,
): ImportPlan {
  const plan: ImportPlan = {
    fresh: [],
    differing: [],
    changing: {},
    same: 0,
    newPlaces: { department: new Map(), location: new Map() },
    problems: [...reading.problems],
    remarks: [...reading.remarks],
  };
  const key = keyFields[kind];
  const keyOf = (record: Asset | StockItem) =>
    'tag' in record ? record.tag : record.sku;
  const known = new Map(
    holdings.records.map(record => [comparable(tidy(keyOf(record))), record]),
  );
  const stickers = new Map(
    holdings.records.flatMap(record =>
      'tag' in record && record.stickerCode
        ? [[comparable(record.stickerCode), record] as const]
        : [],
    ),
  );
  const index = placeIndex(
    Object.values(holdings.departments),
    holdings.locations,
  );
  const places = {
    department: memoize(index.department),
    location: memoize(index.location),
  };

  const placeText = (field: PlaceField, values: ImportValues) =>
    values[field] ?? defaults[field] ?? '';

  function findPlace(field: PlaceField, { line, values }: Row) {
    const text = placeText(field, values);
    const found = text ? places[field](text) : { cause: 'required' as const };
    if ('value' in found && (holdings.mayAddPlaces || !found.value.missing[0]))
      return found.value;
    const cause = 'cause' in found ? found.cause : 'unknownPlace';
    plan.problems.push({ line, field, text, cause });
    return null;
  }

  function planNew(row: Row) {
    const { line, values } = row;
    const needed =
      kind === 'stock' ? (['name', 'unit'] as const) : (['name'] as const);
    const field = needed.find(name => !values[name] && !defaults[name]);
    if (field)
      return plan.problems.push({ line, field, text: '', cause: 'required' });
    if (kind === 'stock') return plan.fresh.push({ ...row, path: [] });

    const department = findPlace('department', row);
    const location = findPlace('location', row);
    if (!department || !location) return;
    noteMissing(plan.newPlaces.department, department);
    noteMissing(plan.newPlaces.location, location);
    index.addLocation(location);
    plan.fresh.push({
      line,
      values: { ...values, department: department.path[0] },
      path: location.path,
    });
  }

  function planKnown(row: Row, record: Asset | StockItem) {
    const { line } = row;
    const values: ImportValues = {
      ...omit(row.values, reading.onlyForNew),
      [key]: keyOf(record),
    };
    const changes = differences(record, values);
    if ('tag' in record) plan.remarks.push(...keptByLog(record, row, holdings));
    if ('sku' in record && record.everIssued && changes.unit)
      plan.problems.push({
        line,
        field: 'unit',
        text: record.unit,
        cause: 'unitFixed',
      });
    else if (Object.keys(changes).length === 0) plan.same++;
    else {
      plan.differing.push({ line, values, path: [] });
      for (const field of Object.keys(changes))
        plan.changing[field] = (plan.changing[field] ?? 0) + 1;
    }
  }

  const withUsualUnit = unitSpeller(holdings.records);
  // So that "Room 12" finds "Block A > Room 12" wherever the file has it.
  const depthOf = memoize((text: string) => namesIn(text).length);
  const deepestFirst = sortBy(reading.rows, [
    ({ values }) => -depthOf(placeText('location', values)),
  ]);
  for (const { line, values } of deepestFirst) {
    const record = known.get(comparable(values[key] ?? ''));
    const row = { line, values: withUsualUnit(values, record) };
    const text = row.values.stickerCode ?? '';
    const wearer = stickers.get(comparable(text));
    if (wearer && wearer !== record)
      plan.problems.push({
        line,
        field: 'stickerCode',
        text,
        cause: 'stickerTaken',
      });
    else if (record) planKnown(row, record);
    else planNew(row);
  }
  return {
    ...plan,
    fresh: sortBy(plan.fresh, ['line']),
    differing: sortBy(plan.differing, ['line']),
    problems: sortBy(plan.problems, ['line']),
    remarks: sortBy(plan.remarks, ['line']),
  };
}
