import { isEqual, pickBy } from 'es-toolkit';

/** Saving only these leaves alone whatever someone else has edited meanwhile. */
export const changedFields = <Values extends object>(
  values: Values,
  before: object,
  alike: (value: unknown, former: unknown) => boolean = isEqual,
) => pickBy(values, (value, key) => !alike(value, Reflect.get(before, key)));
