export type SupportNotice = never;
