export type AdminRefusal = never;
