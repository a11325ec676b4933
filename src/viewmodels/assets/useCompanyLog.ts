import { useState } from 'react';
import { entryRows } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { byName } from '@models/assets/locationTree';
import { assetQueries } from '@models/assets/queries';
import { undoneIds } from '@models/assets/stays';
import { refused } from '@models/changes/refusal';
import { endOfDay, startOfDay, type Day } from '@models/core/time';
import { fetchLog } from '@services/assets/fetchLog';
import { announce } from '../core/announce';
import { usePagedQuery } from '../core/usePagedQuery';
import { useQuery, useSyncMarks, useTable } from '../core/useRecords';
import { useMember, useOnline, useWorkspace } from '../core/useWorkspace';
import { useSaveCsv } from '../exchange/useSaveCsv';
import { useEveryDepartment, usePlaceNames } from './usePlaceNames';

interface Filters {
  departmentId: string | null;
  userId: string | null;
  firstDay: Day | null;
  lastDay: Day | null;
}

const NO_FILTERS: Filters = {
  departmentId: null,
  userId: null,
  firstDay: null,
  lastDay: null,
};

function useLogFilters() {
  const format = useFormat();
  const colleagues = useTable('colleagues');
  const namesOf = usePlaceNames();
  const [values, setValues] = useState(NO_FILTERS);
  const { userId, firstDay, lastDay } = values;
  const field = (key: keyof Filters) => ({
    value: values[key],
    onChange: (value: string | null) => setValues({ ...values, [key]: value }),
    onClear: () => setValues({ ...values, [key]: null }),
  });
  const labels = [
    ['departmentId', namesOf(values).department],
    ['userId', colleagues[userId ?? '']?.name],
    [
      'firstDay',
      firstDay && t('assets.log.since', { day: format.day(firstDay) }),
    ],
    ['lastDay', lastDay && t('assets.log.until', { day: format.day(lastDay) })],
  ] as const;
  return {
    values,
    field,
    clear: () => setValues(NO_FILTERS),
    active: labels.flatMap(([key, label]) =>
      label ? { label, clear: field(key).onClear } : [],
    ),
    daysError:
      firstDay && lastDay && lastDay < firstDay
        ? t('assets.log.backwards')
        : undefined,
    departments: useEveryDepartment(),
    people: byName(Object.values(colleagues)).map(({ id, name }) => ({
      value: id,
      label: name,
    })),
  };
}

export type LogFiltering = ReturnType<typeof useLogFilters>;

export function useCompanyLog() {
  const { backend } = useWorkspace();
  const { company } = useMember();
  const format = useFormat();
  const online = useOnline();
  const marks = useSyncMarks();
  const saveCsv = useSaveCsv();
  const filters = useLogFilters();
  const [movesOnly, setMovesOnly] = useState(true);

  const { firstDay, lastDay, departmentId, userId } = filters.values;
  const query = assetQueries.companyLog({
    departmentId,
    userId,
    movesOnly,
    start: firstDay ? startOfDay(firstDay, company.timeZone) : null,
    end: lastDay ? endOfDay(lastDay, company.timeZone) + 1 : null,
  });
  const page = usePagedQuery(query);
  // Whoever undid a move, and whenever, it shows as undone.
  const oldest = page.records.at(-1);
  const undoings = useQuery(
    oldest ? assetQueries.undoingsSince(oldest.at) : null,
  );
  const undone = undoneIds(undoings.records);

  async function exportAll() {
    if (!online) return announce(refused('common.unreachable'));
    const entries = await fetchLog(backend, company.id, query);
    if (!entries.ok) return announce(entries);
    const since = assetQueries.undoingsSince(entries.value.at(-1)?.at ?? 0);
    const voids = await fetchLog(backend, company.id, since);
    if (!voids.ok) return announce(voids);
    return saveCsv(
      t('assets.log.fileName', { day: format.today }),
      entryRows(entries.value, undoneIds(voids.value), format),
    );
  }

  return {
    ...page,
    filters,
    exportAll,
    rows: page.records.map(entry => ({
      id: entry.id,
      entry,
      undone: undone.has(entry.id),
      mark: marks('transfers', entry.id),
    })),
    views: {
      value: movesOnly,
      onChange: setMovesOnly,
      choices: [
        { value: true, label: t('assets.log.moves') },
        { value: false, label: t('assets.log.everything') },
      ],
    },
  };
}
