import type { Intake } from '@models/assistant/records';
import { wordsOf } from '@models/core/words';
import { anyOf } from '../language/lists';
import { findAssets, type Finding } from '../matching/findAssets';
import type { Profile } from '../register/register';
import type { Turn } from '../turn';

const OTHER_ONE = anyOf(
  '(?:the|an) ?other, (?:a )?different \\w+$, wrong (?:one|asset|\\w+$), not (?:that|this) \\w+$',
);
const NONE_OFFERED = anyOf('none of (?:them|these|those), neither');
const ORDINAL =
  /^(?:no \| )?(?:its |it is )?(?:the )?(first|second|third)(?: one)?$/;
const PADDING = /\b(?:no|its|it|is|the|one|i|mean|meant|sorry)\b|\|/g;

export interface Correction {
  finding: Finding;
  ruledOutIds: string[];
}

/** Reads a message as saying which asset the draft is about: "the one on line 2", "no, the other pump". */
export function correctionIn(turn: Turn, intake: Intake): Correction | null {
  const { text, register } = turn;
  const { assetId, assetName, candidates, description } = intake.draft;
  const refused = [
    ...turn.finding.clearedIds,
    ...(OTHER_ONE.test(text) && assetId ? [assetId] : []),
    ...(NONE_OFFERED.test(text)
      ? candidates.flatMap(site => site.assetId ?? [])
      : []),
  ];
  const ruledOutIds = [...new Set([...intake.ruledOutIds, ...refused])];
  const open = ({ id }: Profile) => !ruledOutIds.includes(id);
  // After a tag alone, only the asset's name says what "the other one" is another of.
  const sort = wordsOf(assetName ?? candidates[0]?.assetName ?? '')
    .filter(word => /^\D{3}/.test(word))
    .at(-1);
  const told =
    assetId || ruledOutIds.length > 0
      ? `${description}, ${sort ?? ''}`
      : description;
  const original = findAssets(told, register, open);
  const alone = findAssets(
    turn.said,
    register,
    ({ id }) => !refused.includes(id),
  );

  const ordinal = ['first', 'second', 'third'].indexOf(
    ORDINAL.exec(text)?.[1] ?? '',
  );
  const picked = register.byId.get(candidates[ordinal]?.assetId ?? '');
  if (picked) return { ruledOutIds, finding: { ...original, clear: picked } };
  if (alone.byTag || alone.unknownTag) return { ruledOutIds, finding: alone };

  const noun = original.tokens
    .filter((_, at) => original.matches[0]?.explains.has(at))
    .filter(({ term }) => register.namesUsing.has(term))
    .at(-1);
  const contenders = new Set(original.matches.map(({ asset }) => asset));
  const narrowed = findAssets(
    `${noun?.word ?? ''} ${text.replace(PADDING, '')}`,
    register,
    asset => contenders.has(asset),
  );
  const elsewhere =
    alone.namesEquipment &&
    !/\bone\b/.test(text) &&
    !alone.locationId &&
    !contenders.has(alone.matches[0]?.asset as Profile);
  if (elsewhere) return { ruledOutIds, finding: alone };

  const tellsApart =
    narrowed.clear !== null && narrowed.clear !== original.clear;
  if (
    !tellsApart &&
    refused.length === 0 &&
    alone.matches.length === 0 &&
    !alone.locationId
  )
    return null;
  return { ruledOutIds, finding: original.namesEquipment ? narrowed : alone };
}
