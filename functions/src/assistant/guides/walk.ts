import { t } from '@i18n/translate';
import { titledSource } from '../answers/sources';
import { anyOf } from '../language/lists';
import { paragraphs, type Outcome, type Turn } from '../turn';
import type { Guide } from './guide';
import { guides, guideTitled } from './library';

const GOES_ON = anyOf(
  `^(?:ok \\| |okay \\| |done \\| )?(?:next(?: step)?|done|ok|okay|yes|no|go on|continue|checked|(?:what|whats|what is) (?:the )?next(?: step)?|then what|and then)$,
  ^(?:its |it is )?still, ^no (?:change|luck|good), (?:didnt|did not|doesnt) (?:help|fix it), ^(?:that|it) (?:didnt work|is fine|looks fine), ^not fixed`,
);
const GOES_BACK = /^(?:go )?(?:back|previous(?: step)?)$/;
const IS_FIXED = anyOf(
  '(?:that|it) (?:fixed it|worked|did it), ^(?:its )?(?:fixed|solved|sorted), (?:works|working) now, ^stop$',
);
const NAMES_GUIDE = /^(guide|all steps) \| (.+)$/;

const citing = (guide: Guide) => ({
  intent: 'question' as const,
  sources: [titledSource('guide')(guide)],
});

export const guideReply = ({ title }: Guide) =>
  t('assistant.says.replies.guide', { title });

export function stepOfGuide(guide: Guide, step: number): Outcome {
  const text = guide.steps[step];
  const memory = { walk: { guideId: guide.id, step } };
  const endings = [
    t('assistant.says.replies.fixed'),
    t('assistant.says.replies.report'),
  ];
  if (!text)
    return { text: t('assistant.says.guides.end'), replies: endings, memory };
  const total = guide.steps.length;
  return {
    ...citing(guide),
    text: paragraphs(
      step === 0 && guide.safety,
      t('assistant.says.guides.step', { number: step + 1, total, text }),
    ),
    replies: [
      ...(step + 1 < total ? [t('assistant.says.replies.nextStep')] : []),
      ...endings,
    ],
    memory,
  };
}

const wholeGuide = (guide: Guide): Outcome => ({
  ...stepOfGuide(guide, guide.steps.length),
  ...citing(guide),
  text: paragraphs(
    guide.safety,
    ...guide.steps.map((text, at) => `${at + 1}. ${text}`),
  ),
});

export const guideInHand = ({ memory }: Turn) =>
  guides.find(({ id }) => id === memory.walk?.guideId);

/** Opens the guide that a message names by its title, if it does. */
export function openGuide({ text }: Turn) {
  const [, form, title = ''] = NAMES_GUIDE.exec(text) ?? [];
  const named = guideTitled(title);
  return (
    named && (form === 'guide' ? stepOfGuide(named, 0) : wholeGuide(named))
  );
}

/** Moves through the guide in hand. Null if the message does not. */
export function walk(turn: Turn): Outcome | null {
  const { text, memory } = turn;

  const guide = guideInHand(turn);
  const step = memory.walk?.step ?? 0;
  if (!guide) return null;
  if (GOES_ON.test(text))
    return stepOfGuide(guide, Math.min(step + 1, guide.steps.length));
  if (GOES_BACK.test(text)) return stepOfGuide(guide, Math.max(0, step - 1));
  return IS_FIXED.test(text)
    ? { text: t('assistant.says.guides.fixed') }
    : null;
}
