import { useState } from 'react';
import { dotted } from '@i18n/format';
import { kpiWords, unitOf } from '@i18n/kpiWords';
import { orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { mayList } from '@models/kpi/access';
import { MOST_ENTRIES, type Entry } from '@models/kpi/evidence';
import { measuresBehind, type Figure } from '@models/kpi/figures';
import { toast } from '@ui/overlays/toast';
import { announce } from '../core/announce';
import { useCall } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useMember } from '../core/useWorkspace';
import { useSaveCsv } from '../exchange/useSaveCsv';
import { sheetsFor } from './sheets';
import { useAnswer } from './useAnswer';
import type { Filters } from './useScope';

const FIRST_SHOWN = 10;
/** Beyond this the export is the better way to read them. */
const MOST_SHOWN = 250;

/** The records behind each measure of a figure, as of the moment that it was worked out. */
export function useEvidence(
  figure: Figure,
  filters: Filters,
  asOf: number | undefined,
) {
  const { actor } = useMember();
  const navigate = useNavigate();
  const format = useFormat();
  const call = useCall();
  const saveCsv = useSaveCsv();
  const words = kpiWords(format);
  const [{ measure, limit }, show] = useState({
    measure: measuresBehind[figure][0],
    limit: FIRST_SHOWN,
  });
  const allowed = mayList(actor, measure);
  const subject = { ...filters.scope, measure };
  const { answer, load } = useAnswer(
    'kpi.records',
    asOf && allowed ? { ...subject, asOf, limit } : null,
    subject,
  );

  function opener({ kind, id, orderId, assetId }: Entry) {
    if (kind === 'request')
      return () => navigate.to('Request', { requestId: id });
    if (orderId)
      return (
        navigate.mayOpen('Order') && (() => navigate.to('Order', { orderId }))
      );
    const tab = kind === 'stop' && { tab: 'downtime' };
    return (
      assetId !== null &&
      navigate.mayOpen('Asset') &&
      (() => navigate.to('Asset', { assetId, ...tab }))
    );
  }

  function timesOf({ kind, start, end }: Entry) {
    if (kind === 'service') return null;
    const time = format.pattern(start, 'D MMM YYYY, HH:mm');
    if (end === null) return t('kpi.records.since', { time });
    return end === start ? time : words.span({ from: start, to: end });
  }

  async function save(count: number): Promise<unknown> {
    if (count > MOST_ENTRIES) {
      const most = format.number(MOST_ENTRIES);
      return toast(t('kpi.records.tooMany', { most }), { tone: 'red' });
    }
    const all = await call('kpi.records', {
      ...subject,
      asOf,
      limit: MOST_ENTRIES,
    });
    if (!all.ok) return announce(all);
    if (!all.value || all.value.count > MOST_ENTRIES)
      return save(all.value?.count ?? count);
    const sheets = sheetsFor(format, filters);
    return saveCsv(
      sheets.fileName(t(`kpi.measures.${measure}`)),
      sheets.evidence(measure, all.value),
    );
  }

  const unlisted = answer ? answer.count - answer.entries.length : 0;
  const full = answer?.entries.length === MOST_SHOWN;
  return {
    allowed,
    load,
    measure,
    choices: measuresBehind[figure].map(value => ({
      value,
      label: t(`kpi.measures.${value}`),
    })),
    choose: (chosen: typeof measure) =>
      show({ measure: chosen, limit: FIRST_SHOWN }),
    count: t('kpi.records.count', {
      count: answer?.count,
      records: format.number(answer?.count ?? 0),
    }),
    total:
      unitOf[measure] === 'count'
        ? null
        : words.exact(measure, answer?.total ?? 0),
    rows: (answer?.entries ?? []).map(entry => ({
      id: entry.id,
      title: dotted(
        entry.orderNumber !== null &&
          orderNumber({ number: entry.orderNumber }),
        entry.assetTag,
        entry.title,
      ),
      detail: timesOf(entry),
      amount:
        unitOf[measure] === 'count' ? null : words.exact(measure, entry.amount),
      onPress: opener(entry),
    })),
    hasMore: unlisted > 0 && !full,
    loadMore: () => show({ measure, limit: Math.min(limit * 5, MOST_SHOWN) }),
    rest:
      unlisted > 0 && full
        ? t('kpi.records.rest', { records: format.number(unlisted) })
        : null,
    save: answer !== null && answer.count > 0 && (() => save(answer.count)),
  };
}

export type EvidenceList = ReturnType<typeof useEvidence>;
