import type { Hazard } from '@models/assistant/records';
import { anyOf } from '../language/lists';

/** Things that are harmless apart and dangerous together. A scene counts when all its parts appear, in any order. */
export type Scene = [Hazard, ...RegExp[]];

export const PERSON =
  '(?:someone|somebody|anyone|people|persons?|man|men|woman|lady|guys?|lads?|child|kids?|colleagues?|workers?|operators?|drivers?|pedestrians?|visitors?|guests?|patients?(?! monitor)|passengers?(?! lift| elevator)|residents?|nurses?|doctors?|porters?|the cleaners?|staff(?! kitchen)|customers?|contractors?|apprentices?|fitters?|chefs?|cyclists?|blokes?|chap|boy|girl|mate|students?|mrs?|ms|dr|he|she|hes|shes|him|her|im|i am|we are|us|me)';

export const body = anyOf(
  '(?:his|her|my|your|their|(?!\\w*ss |is |was |has |its )\\w+s) (?:hand|arm|foot|feet|leg|hair|glove|face|eye|skin|wrist|ankle|sleeve|thumb|scarf|tie|lanyard|apron|jacket|overall|clothe|boot|ponytail)s?, (?:his|her|my|someones) head, fingers?, (?:his|her|my|a) sleeve',
);

export const safetyDevice =
  anyOf(`guard~, interlock~, light (?:curtain|beam|barrier), safety \\w+, emergency (?:stop|button|cord|switch)~, (?:red|stop|mushroom|kill) (?:button|switch),
  pull~ (?:the )?(?:cord|wire|rope), the mushroom, trip ?wire, dead ?man~, (?:door|gate|lid|seat) (?:switch|sensor), photo ?(?:eye|cell)`);
