import { stemmer } from '@orama/stemmers/english';
import { fold } from '@models/core/words';
import {
  commonPartWords,
  faultWords,
  fillerWords,
  hollowWords,
  vagueWords,
  workWords,
} from './commonWords';
import { phrasesIn, wordsIn } from './lists';
import { sameMeaning } from './spellings';

const SHORTHAND: [RegExp, string][] = [
  [/\bl[/\\.] ?h(?:and|[/.]?s|[fr])?\b/g, 'left'],
  [/\br[/\\.] ?h(?:and|[/.]?s|[fr])?\b/g, 'right'],
  [/\ba[/\\]c(?:on\w*)?\b/g, 'aircon'],
  [/\bu[/\\]s\b/g, 'unserviceable'],
  [/\bc[/\\]o(?:ut)?\b/g, 'change out'],
  [/\bo[/\\]h(?:aul)?\b/g, 'overhaul'],
  [/\bo[/\\]heat/g, 'overheat'],
  [/\bt[/\\]c(?:onv\w*)?\b/g, 'torque converter'],
  [/\bw[/\\]screen\b/g, 'windscreen'],
  [/(?<=\b(?:do|can|could|would|will|thank) )u\b/g, 'you'],
  [/\bpl[sz]\b/g, 'please'],
  [/\bthru\b/g, 'through'],
  [/\b(?:wat|wot|wht|waht)(?=s?\b)/g, 'what'],
  [/\b(?:wen|whn|wehn)(?=s?\b)/g, 'when'],
  [/\b(?:wher|whre|whr)(?=s?\b)|^wer\b/g, 'where'],
  [/\b(?:wich|whcih)\b/g, 'which'],
  [/\b(?:hw|hwo)(?= (?:do|to|can|many|much|long|often)\b)/g, 'how'],
  [/\b(any|some)1\b/g, '$1one'],
  [/\be[- ]?stop/g, 'emergency stop'],
];

/** Lower case, with shorthand spelled out, no apostrophes, and ` | ` between clauses. */
export const plain = (text: string) =>
  SHORTHAND.reduce(
    (spelled, [short, long]) => spelled.replace(short, long),
    fold(text.normalize('NFKC')),
  )
    .replace(/(?<=\d)['’]s\b|['’`]/g, '')
    .replace(/[,;:!?()\n]|\.(?=\s|$)|\s[-–—]+\s|\bbut\b/g, '|')
    .replace(/[^\p{L}\p{N}|]+/gu, ' ')
    .split('|')
    .map(clause => clause.trim())
    .filter(Boolean)
    .join(' | ');

/** The stemmer would confuse "generator" with "general", and "engineer" with "engine". */
const AGENT_NOUN = /^(.+(?:ator|eer|ller|iser))s?$/;
export const stem = (word: string) =>
  AGENT_NOUN.exec(word)?.[1] ?? (word.length > 3 ? stemmer(word) : word);

export interface Token {
  word: string;
  /** The stem of its usual wording. */
  term: string;
  clause: number;
  /** Written against the token before it, as the 101 of "p101" is. */
  glued: boolean;
}

export const isNumber = (word: string) => /^\d+$/.test(word);

/** The words as typed, with letters and digits apart. */
export const typedTokens = (text: string): Token[] =>
  plain(text)
    .split(' | ')
    .flatMap((words, clause) =>
      wordsIn(words).flatMap(whole =>
        (whole.match(/\d+|\D+/g) ?? []).map((word, piece) => ({
          word,
          term: isNumber(word) ? word.replace(/^0+(?=\d)/, '') : stem(word),
          clause,
          glued: piece > 0,
        })),
      ),
    );

const keyOf = (tokens: Token[]) => tokens.map(({ term }) => term).join(' ');
const LONGEST_WORDING = 3;

const usualWordings = new Map(
  sameMeaning
    .trim()
    .split('\n')
    .flatMap(line => {
      const [usual = '', others = ''] = line.split(':');
      return phrasesIn(others).map(
        other => [keyOf(typedTokens(other)), typedTokens(usual)] as const,
      );
    }),
);

/** Puts each abbreviation or other spelling into its usual wording. */
export function reworded(typed: Token[]) {
  const tokens: Token[] = [];
  let resume = 0;
  typed.forEach((token, at) => {
    if (at < resume) return;
    for (let length = LONGEST_WORDING; length > 0; length--) {
      const phrase = typed.slice(at, at + length);
      const usual = usualWordings.get(keyOf(phrase));
      if (!usual || phrase.at(-1)?.clause !== token.clause) continue;
      tokens.push(...usual.map(one => ({ ...one, clause: token.clause })));
      resume = at + phrase.length;
      return;
    }
    tokens.push(token);
  });
  return tokens;
}

export const tokensOf = (text: string) => reworded(typedTokens(text));

const fillers = new Set(wordsIn(fillerWords));
export const isFiller = ({ word }: Pick<Token, 'word'>) => fillers.has(word);

/** The terms of a text that carry its subject. */
export const termsOf = (text: string) =>
  tokensOf(text)
    .filter(token => !isFiller(token))
    .map(({ term }) => term);

const termSet = (list: string) => new Set(wordsIn(list).map(stem));
export const faultTerms = termSet(faultWords);
export const workTerms = termSet(workWords);
export const hollowTerms = termSet(hollowWords);
export const commonParts = termSet(commonPartWords);
export const vagueTerms = termSet(vagueWords);

export const isSide = (term: string) => term === 'left' || term === 'right';
