export type MediaRefusal = never;
