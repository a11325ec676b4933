/** Text for every code, plus any plural or context forms of them. */
export type Wording<Code extends string> = Record<Code, string> &
  Partial<Record<`${Code}_${string}`, string>>;

export type NoticeWording<Kind extends string> = Record<
  Kind,
  { text: string; detail: string }
>;
