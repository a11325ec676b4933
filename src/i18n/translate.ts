import { createInstance } from 'i18next';
import type { Refusal } from '@models/changes/refusal';
import type { NoticeKind } from '@models/notifications/records';
import { adminText } from './text/admin';
import { assetText } from './text/assets';
import { assistantText } from './text/assistant';
import { commonText } from './text/common';
import { exchangeText } from './text/exchange';
import { homeText } from './text/home';
import { kpiText } from './text/kpi';
import { mediaText } from './text/media';
import { notificationText } from './text/notifications';
import { orderText } from './text/orders';
import { planningText } from './text/planning';
import { requestText } from './text/requests';
import { scanText } from './text/scan';
import { sessionText } from './text/session';
import { stockText } from './text/stock';
import { supportText } from './text/support';
import { syncText } from './text/sync';

const english = {
  admin: adminText,
  assets: assetText,
  assistant: assistantText,
  common: commonText,
  exchange: exchangeText,
  home: homeText,
  kpi: kpiText,
  media: mediaText,
  notifications: notificationText,
  orders: orderText,
  planning: planningText,
  requests: requestText,
  scan: scanText,
  session: sessionText,
  stock: stockText,
  support: supportText,
  sync: syncText,
};

/** A key without its plural or context ending. */
type Stem<Key extends string> = Key extends `${infer Start}_${string}`
  ? Start
  : Key;
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Stem<Key>
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = Paths<typeof english>;
type Values = Record<string, string | number | null | undefined>;

const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React renders text as text, so escaping here would show the entities.
  interpolation: { escapeValue: false },
});
void i18n.init();

export const t = (key: TextKey, values?: Values): string =>
  i18n.t(key, values ?? {});

type Groups<Key> = Key extends `${infer Head}.${infer Rest}`
  ? Head | `${Head}.${Groups<Rest>}`
  : never;

/** Every text in a group, such as the usual reasons for something. */
export const textsUnder = (group: Groups<TextKey>) =>
  Object.values<string>(
    i18n.t(group, { returnObjects: true }) as Record<string, string>,
  );

/** Turns 'orders.closed' into the key 'orders.refusals.closed'. */
const keyUnder = (group: string, code: string) =>
  code.replace('.', `.${group}.`);

export const refusalText = ({ code, values }: Refusal) =>
  i18n.t(keyUnder('refusals', code), values ?? {});

export const noticeWords = (kind: NoticeKind, values: Values) => ({
  text: i18n.t(`${keyUnder('notices', kind)}.text`, values),
  detail: i18n.t(`${keyUnder('notices', kind)}.detail`, values),
});

const commandNames = new Map<string, string>(
  Object.values(english).flatMap(area =>
    'commands' in area ? Object.entries<string>(area.commands) : [],
  ),
);

/** What a queued change is called. Each area lists its own under `commands`. */
export const commandText = (name: string) => commandNames.get(name);
