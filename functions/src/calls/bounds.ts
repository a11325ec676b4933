import { limits } from '@models/core/fields';

/** Checked before any schema, which would walk all of a huge input before it refused it. */
export function withinBounds(input: unknown) {
  let room: number = limits.valuesPerCall;
  function fits(value: unknown, depth: number): boolean {
    if (--room < 0) return false;
    if (typeof value !== 'object' || value === null) return true;
    const inside: unknown[] = Array.isArray(value)
      ? value
      : Object.values(value);
    return (
      depth <= limits.nesting &&
      inside.length <= limits.listLength &&
      inside.every(item => fits(item, depth + 1))
    );
  }
  return fits(input, 1);
}
