import { isEqual, pickBy } from 'es-toolkit';

/** Saving only these leaves alone whatever someone else has edited meanwhile. */
export const changedFields = <Values extends object>(
  values: Values,
  before: object,
) =>
  pickBy(values, (value, key) => {
    const former: unknown = Reflect.get(before, key);
    return value !== former && !isEqual(value, former);
  });
