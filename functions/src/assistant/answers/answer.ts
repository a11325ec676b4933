import { t } from '@i18n/translate';
import { guideFor, guides, guidesOn } from '../guides/library';
import { guideReply, stepOfGuide } from '../guides/walk';
import { likeliest } from '../intake/present';
import { assetInView } from '../intake/subject';
import { termsOf } from '../language/terms';
import type { Profile } from '../register/register';
import { sentences, type Outcome, type Turn } from '../turn';
import { lastService, nextService, stateOf, whereIs } from './assetFacts';
import { nextWork } from './nextWork';
import { pastRepairs, whatToBring } from './repairs';
import { orderStatus, requestStatus } from './requestStatus';
import { assetLabel, assetSource } from './sources';
import { stockLevel } from './stock';
import { topicOf } from './topics';

const ORDER_NUMBER = /(?:#|\b(?:order|wo|job) (?:number |no\.? )?)(\d{1,9})\b/i;
const ASKS_FOR_A_CURE = /\b(?:why|fix|repair|caus|wrong|troubleshoot|check)/;

const needingAsset = {
  where: whereIs,
  state: stateOf,
  lastService,
  nextService,
};

function askWhich({ finding, said }: Turn): Outcome {
  const replies = likeliest(finding).map(assetLabel);
  const { unknownTag: tag } = finding;
  return {
    text: sentences(
      tag && t('assistant.says.intake.unknownTag', { tag }),
      t(`assistant.says.${replies.length > 0 ? 'whichAsset' : 'nameAsset'}`),
    ),
    replies,
    memory: { question: said },
  };
}

async function advise(turn: Turn, asset: Profile | undefined) {
  const { finding, memory, order, text } = turn;
  const kindId = (asset?.naming.kind ?? finding.kind)?.id;
  const wantsCure = ASKS_FOR_A_CURE.test(text);
  const inHand = wantsCure ? (memory.symptom ?? order?.title ?? '') : '';
  const guide =
    guideFor(
      finding.tokens.map(({ term }) => term),
      kindId,
    ) ?? guideFor(termsOf(inHand), kindId);
  if (guide) return stepOfGuide(guide, 0);

  const replies = guidesOn(kindId).map(guideReply);
  const repairs = wantsCure ? await pastRepairs(turn, asset) : null;
  if (repairs?.sources) return { ...repairs, replies };
  return replies.length > 0
    ? { text: t('assistant.says.guides.near'), replies }
    : {
        text: t('assistant.says.unknown'),
        replies: [t('assistant.starters.guides')],
      };
}

async function answerOn(
  turn: Turn,
  asset: Profile | undefined,
): Promise<Outcome> {
  const { finding } = turn;
  const topic = topicOf(turn.text);
  const number = ORDER_NUMBER.exec(turn.said)?.[1];
  if (number && !finding.namesEquipment)
    return orderStatus(turn, Number(number));

  switch (topic) {
    case undefined:
      return advise(turn, asset);
    case 'figure':
      return {
        text: t('assistant.says.noFigures'),
        sources: asset && [assetSource(asset)],
      };
    case 'guides':
      return {
        text: t('assistant.says.guides.list'),
        replies: guides.map(guideReply),
        // A guide from the whole list is about its own fault.
        memory: { symptom: null },
      };
    case 'stock':
      return stockLevel(turn);
    case 'next':
      return nextWork(turn);
    case 'bring':
      return whatToBring(turn, asset);
    case 'repairs':
      return pastRepairs(turn, asset);
    case 'requests':
      return (
        (await requestStatus(turn)) ??
        (asset
          ? stateOf(turn, asset)
          : { text: t('assistant.says.requests.noneAbout') })
      );
    default:
      return asset ? needingAsset[topic](turn, asset) : askWhich(turn);
  }
}

/** Answers a question about the asset that it names or, failing that, the one in view. */
export async function answer(turn: Turn, told?: Profile): Promise<Outcome> {
  const asset =
    told ??
    assetInView(turn, turn.memory.assetId ?? turn.assetId) ??
    turn.finding.clear ??
    undefined;
  const changed = asset !== undefined && asset.id !== turn.memory.assetId;
  const memory = changed ? { assetId: asset.id, symptom: null } : {};
  const outcome = await answerOn(
    { ...turn, memory: { ...turn.memory, ...memory } },
    asset,
  );
  return {
    ...outcome,
    intent: 'question',
    memory: { ...memory, ...outcome.memory },
  };
}
