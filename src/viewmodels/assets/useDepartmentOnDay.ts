import { unionBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { stayRows } from '@i18n/transferWords';
import { refusalText, t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { naturalKey, sortedBy } from '@models/assets/listing';
import { assetQueries } from '@models/assets/queries';
import type { Transfer } from '@models/assets/records';
import { staysIn } from '@models/assets/stays';
import type { Result } from '@models/changes/refusal';
import { fetchLog } from '@services/assets/fetchLog';
import { tableOf } from '@store/records';
import type { Load } from '@ui';
import {
  useMember,
  useOnline,
  useStored,
  useWorkspace,
} from '../core/useWorkspace';
import { useSaveCsv } from '../exchange/useSaveCsv';
import { useAskedPeriod } from './useAskedPeriod';
import { useEveryDepartment, usePlaceNames } from './usePlaceNames';

/** A department's whole log, read once, so that trying another date costs nothing. */
function useDepartmentLog(departmentId: string | undefined) {
  const { backend } = useWorkspace();
  const companyId = useMember().company.id;
  const online = useOnline();
  const [answer, setAnswer] = useState<{
    departmentId: string;
    result: Result<Transfer[]>;
  }>();
  const result = answer?.departmentId === departmentId ? answer?.result : null;
  const wanted = online && !result && departmentId;

  useEffect(() => {
    if (!wanted) return;
    let current = true;
    const query = assetQueries.companyLog({ departmentId: wanted });
    void fetchLog(backend, companyId, query).then(
      fetched =>
        current && setAnswer({ departmentId: wanted, result: fetched }),
    );
    return () => void (current = false);
  }, [backend, companyId, wanted]);

  // The user may go on from the answer to move an asset or undo a move, and then come back.
  const confirmed = useStored(state => tableOf(state.records, 'transfers'));
  const entries = useMemo(
    () =>
      result?.ok && departmentId
        ? unionBy(
            result.value,
            Object.values(confirmed).filter(({ deptIds }) =>
              deptIds.includes(departmentId),
            ),
            entry => entry.id,
          )
        : null,
    [confirmed, departmentId, result],
  );

  const unanswered = online ? 'loading' : 'offline';
  const load: Load = {
    status: result ? (result.ok ? 'ready' : 'failed') : unanswered,
    retry: () => setAnswer(undefined),
  };
  return {
    entries,
    problem: result && !result.ok ? refusalText(result.refusal) : null,
    load,
  };
}

export function useDepartmentOnDay(initialId: string | undefined) {
  const format = useFormat();
  const saveCsv = useSaveCsv();
  const [departmentId, setDepartmentId] = useState(initialId);
  const { department } = usePlaceNames()({ departmentId });
  const { period, fields } = useAskedPeriod();
  const { entries, load, problem } = useDepartmentLog(departmentId);

  const stays = useMemo(
    () =>
      departmentId && entries && period
        ? sortedBy(staysIn(departmentId, entries, period), ({ entry }) =>
            naturalKey(entry.assetTag),
          ).map(stay => ({ ...stay, id: stay.entry.id }))
        : [],
    [departmentId, entries, period],
  );

  return {
    fields,
    stays,
    problem,
    /** None until there is a question to answer. */
    load: departmentId && period ? load : undefined,
    assetCount: new Set(stays.map(({ entry }) => entry.assetId)).size,
    departments: {
      choices: useEveryDepartment(),
      value: departmentId,
      onChange: setDepartmentId,
    },
    exportAll: () =>
      saveCsv(
        t('assets.lookUp.fileName', { department, day: fields.day }),
        stayRows(stays, format),
      ),
  };
}
