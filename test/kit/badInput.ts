import { set } from 'es-toolkit/compat';
import { z } from 'zod';

/** Every field of a schema, with those inside objects and in the first item of lists. */
export function fieldsOf(schema) {
  function under(described, path) {
    const shape = described.anyOf?.[0] ?? described;
    const inside = shape.items ? { 0: shape.items } : (shape.properties ?? {});
    return [
      { ...shape, path, isId: shape.pattern?.includes('(?!__)') ?? false },
      ...Object.entries(inside).flatMap(([key, field]) =>
        under(field, path ? `${path}.${key}` : key),
      ),
    ];
  }
  return under(z.toJSONSchema(schema, { io: 'input' }), '').slice(1);
}

export const withValue = (input, path, value) =>
  set(JSON.parse(JSON.stringify(input)), path, value);

/** By what is wrong with them, the values that no field of this type may take. */
export function unacceptable({ type, isId }, example) {
  const numbers = { text: '7', huge: 1e300, hugeBelowZero: -1e300 };
  const ids = { path: '../users/x', reserved: '__name__', empty: '' };
  return {
    string: {
      object: { length: 1 },
      long: 'x'.repeat(100_001),
      ...(isId && ids),
    },
    number: numbers,
    integer: { ...numbers, fraction: 1.5 },
    boolean: { text: 'yes' },
    array: { text: 'x', long: Array(501).fill(example?.[0] ?? 'x') },
    object: { text: 'x' },
  }[type];
}

/** Values that a field may take or refuse, but that must break nothing. */
export const awkward = ({
  type,
  minimum = 0,
  maximum = 0,
  maxLength = 200,
}) => [
  null,
  ...({
    string: [
      'constructor',
      '__proto__',
      'a/b',
      '..',
      '\ud83d',
      'x'.repeat(maxLength),
      '界'.repeat(maxLength),
    ],
    number: [minimum, maximum],
    integer: [minimum, maximum],
    array: [[]],
  }[type] ?? []),
];
