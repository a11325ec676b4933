import { z } from 'zod';
import { idField, limits, moneyField, requiredText } from '../core/fields';
import { isTimeZone } from '../core/time';

export const MOST_PROFILES = 200;
const MOST_DEPARTMENTS = 100;

export const nameField = requiredText(limits.name);
export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email().max(254));
export const newPasswordField = z.string().min(8).max(128);

export const regionFields = {
  timeZone: z.string().refine(isTimeZone),
  currency: z.string().regex(/^[A-Z]{3}$/),
  laborRate: moneyField,
};

export const postSchema = z.object({
  name: nameField,
  profileId: idField,
  departmentIds: z.array(idField).max(MOST_DEPARTMENTS),
  laborRate: moneyField.nullable(),
});
