import { t, textsUnder } from '@i18n/translate';
import type { Hazard, Intake } from '@models/assistant/records';
import { hazardIn } from '../danger/hazards';
import type { Finding } from '../matching/findAssets';
import { sentences, type Outcome, type Turn } from '../turn';

const OFFERED = 3;

export const warningOf = (hazard: Hazard) =>
  t(`assistant.says.warnings.${hazard}`);

/** The best matches, without any that trail far behind. */
export const likeliest = ({ matches }: Finding) =>
  matches
    .slice(0, OFFERED)
    .filter(({ points }) => points >= (matches[0]?.points ?? 0) / 8)
    .map(({ asset }) => asset);

/** The user's own word for what all the offered assets are. */
function sharedNoun(finding: Finding) {
  const nouns = likeliest(finding).map(({ naming }) =>
    naming.readings[0]?.at(-1),
  );
  return nouns.length > 1 && nouns[0] === nouns[1]
    ? finding.tokens.find(({ term }) => term === nouns[0])?.word
    : undefined;
}

function askForAsset({ register }: Turn, { draft }: Intake, finding: Finding) {
  if (register.assets.length === 0)
    return t('assistant.says.intake.noRegister');
  const noun = sharedNoun(finding);
  return sentences(
    finding.unknownTag &&
      t('assistant.says.intake.unknownTag', { tag: finding.unknownTag }),
    noun
      ? t('assistant.says.intake.which', { noun })
      : t(
          `assistant.says.intake.${draft.candidates.length > 0 ? 'whichOfThese' : 'noMatch'}`,
        ),
  );
}

async function hasOpenWork({ lookUp }: Turn, assetId: string) {
  const [card] = await lookUp.read('assetCards', [assetId]);
  return card && card.openOrderIds.length + card.openRequestIds.length > 0;
}

/** Shows a draft and asks for what it still lacks. `before` is the same draft a turn ago. */
export async function present(
  turn: Turn,
  intake: Intake,
  { finding = turn.finding, before = null as Intake | null, remark = '' } = {},
): Promise<Outcome> {
  const { draft, hazard, unknown } = intake;
  const asset = draft.assetId && `${draft.assetTag} ${draft.assetName}`;
  const outcome = {
    intent: 'report' as const,
    warning:
      hazard && (hazard !== before?.hazard || hazardIn(turn.text))
        ? warningOf(hazard)
        : null,
    memory: {
      intake: { ...intake, cardId: turn.replyId },
      assetId: draft.assetId,
      symptom: draft.symptom || null,
      walk: null,
    },
  };
  if (!draft.symptom) {
    const context = draft.candidates.length > 0 ? 'named' : null;
    return {
      ...outcome,
      text: asset
        ? t('assistant.says.intake.whatIsWrongWith', { asset })
        : t('assistant.says.intake.whatIsWrong', { context }),
    };
  }

  const shownBefore = Boolean(before?.draft.symptom);
  const sameSite =
    shownBefore &&
    before?.draft.assetId === draft.assetId &&
    before.draft.candidates === draft.candidates;
  const site = asset ?? (draft.candidates.length === 0 && draft.locationName);
  let text = askForAsset(turn, intake, finding);
  if (sameSite) text = remark || t('assistant.says.intake.updated');
  else if (site) {
    text = sentences(
      t('assistant.says.intake.drafted', { site }),
      !hazard &&
        draft.assetId &&
        (await hasOpenWork(turn, draft.assetId)) &&
        t('assistant.says.intake.openWork'),
    );
  }
  return {
    ...outcome,
    text,
    draftRequest: draft,
    followUp: unknown && t(`assistant.says.intake.${unknown}`),
    replies: unknown ? textsUnder(`assistant.says.replies.${unknown}`) : [],
  };
}
