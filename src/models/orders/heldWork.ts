import type { Change } from '../changes/protocol';
import type { HeldSpan } from '../requests/handingBack';
import type { OrderEvent } from './events';
import { laborEditsField } from './labor';

type Held = Pick<Change, 'name' | 'input'>;

const laborEditsIn = ({ input }: Held) =>
  laborEditsField.safeParse(input.labor).data ?? [];

type HeldWork = Held & Pick<Change, 'id' | 'at'> & { clockId?: string | null };

const STOPS_CLOCK = [
  'order.pause',
  'order.close',
  'order.cancel',
  'order.schedule',
];

/** The hours, ticks and ended stop in a chain of changes that the server would not take. */
export function workIn(
  chain: readonly HeldWork[],
  userId: string,
  now: number,
) {
  const spans = new Map<HeldSpan['id'], HeldSpan>();
  const book = (span: HeldSpan) => spans.set(span.id, span);
  const ticked = new Set<string>();
  // With no word on the clock, the server looks for one if the chain stops it.
  const clockId = chain[0]?.clockId;
  let clock: Pick<HeldSpan, 'id' | 'start'> | null =
    clockId === null ? null : { id: clockId, start: null };

  for (const change of chain) {
    const { id, name, input, at } = change;
    if (name === 'order.start' || name === 'order.resume')
      clock = { id, start: at };
    if (clock && STOPS_CLOCK.includes(name)) {
      book({ userId, ...clock, end: at });
      clock = null;
    }
    if (name === 'order.tick')
      ticked[input.done ? 'add' : 'delete'](String(input.stepId));
    for (const edit of laborEditsIn(change)) {
      if (clock && edit.end === null) clock = edit;
      else book({ ...edit, end: edit.end ?? at });
    }
  }
  if (clock?.id) book({ userId, ...clock, end: now, running: true });
  return {
    labor: [...spans.values()],
    tickedStepIds: [...ticked],
    runningAgainAt: chain.find(({ input }) => input.runningAgain)?.at,
  };
}

function fieldsSetBy(change: Held) {
  const { name, input } = change;
  if (name === 'order.deadline') return ['deadline'];
  if (name === 'order.schedule' || name === 'order.unschedule') return ['slot'];
  if (name === 'order.edit') return Object.keys(input);
  if (name === 'order.tick') return [`step ${String(input.stepId)}`];
  return laborEditsIn(change).map(({ id }) => `labor ${id}`);
}

function fieldsChangedIn({ kind, data }: OrderEvent): string[] {
  if (kind === 'deadlineChanged') return ['deadline'];
  if (kind === 'scheduled' || kind === 'moved' || kind === 'unscheduled')
    return ['slot'];
  if (kind === 'edited') return data.edits.map(({ field }) => field);
  if (kind === 'checklist') return [`step ${data.stepId}`];
  return kind === 'labor' ? [`labor ${(data.to ?? data.from)?.id}`] : [];
}

/**
 * The changes that would overwrite a field that someone else has set, which the user must see
 * before retrying. While the events are not all known, any change that sets a field counts.
 */
export function contested<Mine extends Held>(
  chain: readonly Mine[],
  theirs: readonly OrderEvent[] | null,
) {
  const taken = theirs && new Set(theirs.flatMap(fieldsChangedIn));
  return chain.filter(change =>
    fieldsSetBy(change).some(field => !taken || taken.has(field)),
  );
}
