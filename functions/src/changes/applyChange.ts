import {
  actorOf,
  claimsHold,
  signInStands,
  type Claims,
} from '@models/access/membership';
import type { Actor } from '@models/access/permissions';
import { mayRead } from '@models/access/reads';
import { commandNamed } from '@models/changes/catalogue';
import { decideChange, subjectOf, versionOf } from '@models/changes/decide';
import type { Draft } from '@models/changes/draft';
import type { Change, Outcome } from '@models/changes/protocol';
import { refuse } from '@models/changes/refusal';
import { limits } from '@models/core/fields';
import { refKey, type Filed, type Ref } from '@models/records';
import { decideOn, type Transact } from '../data/decideOn';

export interface Arrival {
  transact: Transact;
  claims: Claims;
  signedInAt?: number;
  now: number;
}

const receiptId = (claims: Claims, changeId: string) =>
  `${claims.userId}_${changeId}`;

/** Everything that most changes need, so that they take one round of reads. */
function firstRound(
  claims: Claims,
  change: Change,
  subject: Ref | null,
  locks: boolean,
): Ref[] {
  const refs: Ref[] = [
    { collection: 'users', id: claims.userId },
    { collection: 'profiles', id: claims.profileId },
  ];
  if (locks)
    refs.push({ collection: 'receipts', id: receiptId(claims, change.id) });
  if (subject) refs.push(subject);
  if (change.after)
    refs.push({ collection: 'receipts', id: receiptId(claims, change.after) });
  if (commandNamed(change.name)?.readsCompany)
    refs.push({ collection: 'companies', id: claims.companyId });
  return refs;
}

/** A chained change builds on what its predecessor produced, never on a guess. */
function baseVersion(
  draft: Draft,
  claims: Claims,
  change: Change,
  subjectKey: string,
) {
  if (!change.after) return change.version;
  const predecessor = draft.find('receipts', receiptId(claims, change.after));
  return predecessor?.subject === subjectKey ? predecessor.version : null;
}

/** Notes the change on its subject, and gives the version that the subject now has. */
function markApplied(draft: Draft, subject: Ref | null, changeId: string) {
  const record = subject && draft.find(subject.collection, subject.id);
  if (!record) return null;
  const changeIds = [...(record.changeIds ?? []), changeId].slice(
    -limits.changesPerCall,
  );
  draft.save(subject.collection, { ...record, changeIds });
  return versionOf(record);
}

/** Decides one change, and commits its writes together with its receipt. */
export async function applyChange(
  { transact, claims, signedInAt, now }: Arrival,
  change: Change,
): Promise<Outcome> {
  const { id, name } = change;
  const command = commandNamed(name);
  const subject = subjectOf(change);
  const subjectKey = subject ? refKey(subject) : '';
  const found: { actor?: Actor; records: Filed[] } = { records: [] };

  function decide(draft: Draft, locks: boolean) {
    found.actor = undefined;
    draft.prefetch(firstRound(claims, change, subject, locks));
    const user = draft.find('users', claims.userId);
    if (!user || !claimsHold(claims, user)) refuse('common.notMember');
    if (!signInStands({ signedInAt }, user)) refuse('common.notMember');
    const actor = actorOf(user, draft.get('profiles', claims.profileId));
    const record = subject && draft.find(subject.collection, subject.id);
    found.actor = actor;
    found.records = record ? [{ collection: subject.collection, record }] : [];

    const receipt = locks && draft.find('receipts', receiptId(claims, id));
    if (receipt) return receipt.version;

    const base = baseVersion(draft, claims, change, subjectKey);
    decideChange(
      draft,
      change,
      { actor, changeId: id, at: change.at, now },
      base,
    );
    const reached = markApplied(draft, subject, id);
    // A change that checks no version must not vouch for one that someone else made.
    const version = command?.version || command?.creates ? reached : base;
    draft.save('receipts', {
      id: receiptId(claims, id),
      companyId: claims.companyId,
      userId: user.id,
      name,
      subject: subjectKey,
      version,
      at: now,
    });
    return version;
  }

  const settle = (locks: boolean) =>
    decideOn(
      work => transact(work, locks),
      claims.companyId,
      draft => decide(draft, locks),
    );
  // Without locks its own receipt goes unread, since a resend fails to create it. So only a success is final.
  const tried = command?.selfContained
    ? await settle(false).catch(() => null)
    : null;
  const settled = tried?.kind === 'accepted' ? tried : await settle(true);

  const { actor } = found;
  // The token may be a moment behind a change of profile, so the work waits rather than being held.
  if (!actor) return { id, status: 'skipped' };
  const readable = (records: Filed[]) =>
    records.filter(({ collection, record }) =>
      mayRead(actor, collection, record),
    );

  if (settled.kind === 'refused') {
    return {
      id,
      status: 'refused',
      refusal: settled.refusal,
      version: versionOf(found.records[0]?.record),
      records: readable(found.records),
    };
  }
  const written = settled.writes.flatMap(write =>
    'record' in write
      ? [{ collection: write.collection, record: write.record }]
      : [],
  );
  return {
    id,
    status: 'applied',
    version: settled.value,
    records: readable(written.length > 0 ? written : found.records),
  };
}
