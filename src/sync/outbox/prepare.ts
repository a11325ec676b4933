import { commands, type CommandName } from '@models/changes/catalogue';
import type { Command } from '@models/changes/command';
import { checkedInput, subjectOf, versionOf } from '@models/changes/decide';
import { attempt } from '@models/changes/draft';
import type { Change } from '@models/changes/protocol';
import { accepted, refused, type Result } from '@models/changes/refusal';
import { FORMAT_VERSION, refKey, type Ref } from '@models/records';
import type { Entry } from '@store/outbox';
import { recordAt, tableOf } from '@store/records';
import type { State } from '@store/store';
import {
  decideOnDevice,
  selectMember,
  selectQueue,
  selectView,
} from '@store/view';

interface Wish extends Pick<Change, 'id' | 'input' | 'at'> {
  name: CommandName;
  /** The version that a form was opened with. A button acts on the current one. */
  seenVersion?: number | null;
}

/** Names a version that this device's own change produced. */
export const versionKey = (subject: Ref, version: number) =>
  `${refKey(subject)}@${version}`;

/** A version, moved on past those that this device made from it. */
export function pastOwnChanges(
  subject: Ref,
  seen: number | null,
  ownVersions: ReadonlySet<string>,
) {
  let version = seen;
  while (version !== null && ownVersions.has(versionKey(subject, version + 1)))
    version++;
  return version;
}

function nameOf(subject: object) {
  const field = (key: string): unknown => Reflect.get(subject, key);
  const number = field('number') ?? field('orderNumber');
  const words = [
    typeof number === 'number' && `#${number}`,
    field('tag'),
    field('title') ?? field('name') ?? field('itemName'),
  ];
  return words.filter(word => typeof word === 'string').join(' ');
}

/** Decides a change on the device and, unless that refuses it, gives the entry to queue. */
export function prepareEntry(
  state: State,
  { seenVersion, ...change }: Wish,
  ownVersions: ReadonlySet<string>,
): Result<Entry> {
  const command: Command = commands[change.name];
  const member = selectMember(state);
  const subject = subjectOf(change);
  if (!member) return refused('common.notMember');
  if (!subject) return refused('common.invalid');

  const { waiting, held } = selectQueue(state);
  const onSubject = (entry: Entry) => refKey(entry.subject) === refKey(subject);
  // A close that was refused for a new step can go through only once that step is ticked.
  const inTheWay = held.some(
    ([first]) =>
      onSubject(first) && first.held?.refusal.code !== 'orders.stepsLeft',
  );
  if (command.version && inTheWay) return refused('common.heldChanges');

  const chain = waiting.filter(onSubject);
  const confirmed = versionOf(recordAt(state.records, subject));
  const version = pastOwnChanges(
    subject,
    seenVersion ?? confirmed,
    ownVersions,
  );
  const base = chain[0]?.version ?? confirmed;
  if (command.version && version !== null && base !== null && version < base) {
    return {
      ok: false,
      refusal: {
        code: 'common.conflict',
        values: { context: subject.collection },
      },
    };
  }

  const { tables } = selectView(state);
  const lookup = (ref: Ref) => recordAt(tables, ref);
  let verdict = decideOnDevice(lookup, member, change);
  if (verdict.kind === 'lacking') {
    verdict = attempt(
      { lookup, partial: true },
      () => void checkedInput(command.input, change.input),
    );
  }
  if (verdict.kind === 'refused')
    return { ok: false, refusal: verdict.refusal };

  return accepted({
    ...change,
    version,
    after: chain.at(-1)?.id ?? null,
    format: FORMAT_VERSION,
    // Later than every entry, even if the clock has been set back.
    position: Math.max(change.at, (state.outbox.at(-1)?.position ?? 0) + 1),
    subject,
    about: nameOf(lookup(subject) ?? change.input),
    clockId:
      tableOf(tables, 'orders')[subject.id]?.labor.find(
        ({ userId, end }) => userId === member.actor.id && end === null,
      )?.id ?? null,
    failures: 0,
    held: null,
  });
}
