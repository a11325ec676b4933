import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { companyOf, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, instantField, limits } from '../core/fields';
import { costOn } from '../core/formerCosts';
import { costOfTime, sumOf } from '../core/numbers';
import { dayOf, HOUR } from '../core/time';
import type { Happening } from './events';
import type { LaborEntry } from './terms';

/** Finished entries only, unless `now` is given to count a running clock up to. */
export function laborTotals(labor: readonly LaborEntry[], now?: number) {
  const length = ({ start, end }: LaborEntry) =>
    Math.max(0, (end ?? now ?? start) - start);
  return {
    laborHours: sumOf(labor, length) / HOUR,
    laborCost: sumOf(labor, entry => costOfTime(length(entry), entry.rate)),
  };
}

/** A new entry at the person's rate on its day, else the company's. */
export function laborEntry(
  scene: Scene,
  span: Pick<LaborEntry, 'id' | 'userId' | 'start' | 'end'>,
): LaborEntry {
  const user = scene.find('users', span.userId);
  const { name } = user ?? scene.get('colleagues', span.userId);
  const { timeZone, laborRate, formerRates } = companyOf(scene);
  const day = dayOf(span.start, timeZone);
  return {
    ...span,
    userName: name,
    rate:
      costOn(day, user?.laborRate, user?.formerRates) ??
      costOn(day, laborRate, formerRates),
  };
}

const overlap = (a: LaborEntry, b: LaborEntry) =>
  a.id !== b.id &&
  a.userId === b.userId &&
  Math.max(a.start, b.start) < Math.min(a.end ?? Infinity, b.end ?? Infinity);

/** The parts of someone's time that none of these entries counts. */
export function uncounted(
  labor: readonly LaborEntry[],
  { userId, start, end }: { userId: string; start: number; end: number },
) {
  const parts = [];
  let from = start;
  for (const entry of sortBy(labor, ['start'])) {
    if (entry.userId !== userId || entry.start >= end) continue;
    parts.push({ userId, start: from, end: entry.start });
    from = Math.max(from, entry.end ?? end);
  }
  return [...parts, { userId, start: from, end }].filter(
    part => part.end > part.start,
  );
}

/** Unless it is about to be corrected, a clock that ran offline gives way to hours that were meanwhile entered for the same person. */
export const stopClock = (
  labor: readonly LaborEntry[],
  at: number,
  corrections: readonly { id: string }[] = [],
) =>
  labor.flatMap(entry => {
    if (entry.end !== null) return entry;
    const stopped = { ...entry, end: Math.max(at, entry.start) };
    const entered = labor.filter(other => overlap(stopped, other));
    if (entered.length === 0 || corrections.some(({ id }) => id === entry.id))
      return stopped;
    return uncounted(entered, stopped).map((part, index) => ({
      ...entry,
      ...part,
      id: index === 0 ? entry.id : `${entry.id}-${index}`,
    }));
  });

/** Adds an entry under a new id, or corrects or removes the one that has this id. */
export const laborEditsField = z
  .array(
    z.object({
      id: idField,
      userId: idField,
      start: instantField,
      end: instantField.nullable(),
      removed: z.boolean().default(false),
    }),
  )
  .max(limits.steps);

type LaborEdit = z.output<typeof laborEditsField>[number];

function editedEntry(
  scene: Scene,
  from: LaborEntry | null,
  { removed, ...span }: LaborEdit,
) {
  const about = { field: 'labor' };
  const running = from?.end === null;
  if (running ? removed || span.end !== null : !removed && span.end === null) {
    refuse(running ? 'orders.clockRunning' : 'orders.laborBackwards', about);
  }
  if (removed) return null;
  if (span.end !== null && span.end <= span.start)
    refuse('orders.laborBackwards', about);
  if ((span.end ?? span.start) > scene.now)
    refuse('orders.laborInFuture', about);
  return from?.userId === span.userId
    ? { ...from, ...span }
    : laborEntry(scene, span);
}

export function editLabor(
  scene: Scene,
  before: readonly LaborEntry[],
  edits: readonly LaborEdit[],
) {
  const entries = new Map(before.map(entry => [entry.id, entry]));
  const events: Happening[] = [];
  for (const edit of edits) {
    const from = entries.get(edit.id) ?? null;
    const to = editedEntry(scene, from, edit);
    if (to) entries.set(edit.id, to);
    else entries.delete(edit.id);
    if (JSON.stringify(from) !== JSON.stringify(to))
      events.push({ kind: 'labor', data: { from, to } });
  }

  const labor = [...entries.values()].sort((a, b) => a.start - b.start);
  if (edits.length > 0 && labor.length > limits.laborEntries)
    refuse('common.tooLarge');
  const clash = edits
    .map(({ id }) => entries.get(id))
    .find(entry => entry && labor.some(other => overlap(entry, other)));
  if (clash)
    refuse('orders.laborOverlaps', {
      field: 'labor',
      values: { name: clash.userName },
    });
  return { labor, events };
}
