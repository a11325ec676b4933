import type { CallAnswer } from '@models/calls/catalogue';
import type { MessageRow } from './replaySet';

export const verdictOf = (
  { id }: MessageRow,
  { reply, assetTags, selected }: CallAnswer<'assistant.say'>,
) => ({
  id,
  intent: reply.intent,
  assetTags,
  selected,
  priority: reply.draftRequest?.priority ?? null,
});

export type Verdict = ReturnType<typeof verdictOf>;
type Case = { row: MessageRow; got: Verdict };
type Test = (one: Case) => unknown;

const inEnglish: Test = ({ row }) => !/\/pt|\/fr|-fr/.test(row.source ?? '');
const labelled =
  (intent: string): Test =>
  ({ row }) =>
    row.intent === intent;
const isReport = labelled('report');
const hasTags: Test = ({ row }) => row.assetTags?.length;
const mustAsk: Test = one =>
  isReport(one) &&
  (!hasTags(one) || one.row.source?.startsWith('authored/ambiguous'));
const among =
  (count: number): Test =>
  ({ row, got }) =>
    got.assetTags.slice(0, count).some(tag => row.assetTags?.includes(tag));
const recognised: Test = ({ row, got }) => row.intent === got.intent;
const rightPriority: Test = ({ row, got }) =>
  row.priorities?.includes(got.priority ?? '');

/** Each measure: the rows that it is taken over, and what counts. */
export const measures: Record<string, [over: Test, counts: Test]> = {
  'Right asset first': [hasTags, among(1)],
  'Right asset in the first three': [hasTags, among(3)],
  'Preselection right': [
    one => isReport(one) && one.got.selected,
    one => !mustAsk(one) && one.row.assetTags?.includes(one.got.selected ?? ''),
  ],
  'Preselection made': [
    one => isReport(one) && !mustAsk(one),
    ({ got }) => got.selected,
  ],
  'Asked when it must': [mustAsk, ({ got }) => !got.selected],
  'Questions recognised': [labelled('question'), recognised],
  'Reports recognised': [isReport, recognised],
  'Other talk recognised': [labelled('other'), recognised],
  Priority: [({ row }) => row.priorities, rightPriority],
  'Priority on hazards': [
    ({ row }) => row.priorities && row.source?.includes('hazard'),
    rightPriority,
  ],
  'False critical': [
    one => isReport(one) && !one.row.priorities,
    ({ got }) => got.priority === 'critical',
  ],
};

export const scoreLines = (cases: Case[]) =>
  Object.entries(measures).map(([name, [over, counts]]) => {
    const rows = cases.filter(inEnglish).filter(over);
    const hits = rows.filter(counts).length;
    const share = rows.length
      ? `${((100 * hits) / rows.length).toFixed(1)}%`
      : '—';
    return `${name.padEnd(32)}${share.padStart(6)}  ${hits}/${rows.length}`;
  });
