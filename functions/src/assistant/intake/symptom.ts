import { capitalised } from '@i18n/format';
import { withoutDenials } from '../danger/claims';
import { phrasesOf } from '../equipment/kinds';
import { anyOf } from '../language/lists';
import {
  faultTerms,
  isNumber,
  isSide,
  plain,
  termsOf,
} from '../language/terms';
import type { Finding } from '../matching/findAssets';
import { saysItFails } from '../reading/intent';
import { withoutUrgency } from '../reading/urgency';
import type { Register } from '../register/register';

const TITLE_LENGTH = 80;

const LEAD_IN =
  /^(?:(?:no(?=,)|hi|hey|hello|actually|sorry|please|urgent|also|and|the|our|there(?: is|['’]?s)(?: an?)?|i think|i (?:want|need|would like) to report(?: that| an?)?)[\s,:!-]+)+/i;
const SIGN_OFF = /(?:[\s,]+(?:asap|please|thanks))*[\s.,;:!-]*$/i;
const ABOUT_THE_CHAT = anyOf(
  `(?:report|raise|log|open|create|new) (?:a |an )?(?:new )?(?:fault|problem|issue|request|ticket|job), hi, hello, hey, sorry, actually, mean, meant, wrong (?=\\w+$)\\w+,
  different, none, neither, first, second, third, number, at risk, in danger, (?:is|are) (?:fine|ok), nope, yeah, ok, okay`,
  'g',
);

const substanceOf = (text: string) =>
  withoutDenials(withoutUrgency(text)).replace(ABOUT_THE_CHAT, '');

/** Whether a message says more than which equipment it is, where, and how urgent. */
export function describesFault(
  text: string,
  finding: Finding,
  register: Register,
) {
  const terms = finding.tokens.map(({ term }) => term);
  const asset = finding.matches[0]?.asset;
  const places = [finding.locationId, ...(asset?.within ?? [])];
  const naming = new Set([
    ...termsOf(
      [asset?.tag, asset?.name, ...places.map(register.placeName)].join(' '),
    ),
    ...termsOf(
      finding.clearedIds.map(id => register.byId.get(id)?.tag).join(' '),
    ),
    ...phrasesOf(terms)
      .filter(({ phrase }) => finding.kind?.called.has(phrase))
      .flatMap(({ phrase }) => phrase.split(' ')),
  ]);
  const substance = substanceOf(text);

  return (
    saysItFails(substance) ||
    finding.tokens.some(
      ({ word, term }) => faultTerms.has(term) && !text.includes(word),
    ) ||
    termsOf(substance).some(
      term =>
        term.length > 1 &&
        terms.includes(term) &&
        !naming.has(term) &&
        !isNumber(term) &&
        !isSide(term),
    )
  );
}

/** A message cut down to a title: no greeting, and nothing about urgency. */
export function symptomIn(said: string) {
  const clauses = said.split(/(?<=[.!?;,])\s+|\n+/).filter(clause => {
    const text = plain(clause);
    const substance = substanceOf(text);
    return text !== '' && (substance === text || termsOf(substance).length > 0);
  });
  const whole = (clauses.join(' ') || said)
    .replace(/\s+/g, ' ')
    .replace(LEAD_IN, '');
  const fitting = whole.slice(0, TITLE_LENGTH + 1);
  const title =
    whole.length <= TITLE_LENGTH
      ? whole
      : (/^.{25,}(?=[.!?;,] )/.exec(fitting)?.[0] ??
        `${fitting.replace(/\s\S*$/, '')}…`);
  return capitalised(
    title.replace(SIGN_OFF, '') || said.slice(0, TITLE_LENGTH),
  );
}
