import { pickBy } from 'es-toolkit';

/** Sending only these leaves alone whatever someone else has edited meanwhile. */
export const changedFields = <Values extends Record<string, unknown>>(
  values: Values,
  initial: object,
) => pickBy(values, (value, key) => value !== Reflect.get(initial, key));
