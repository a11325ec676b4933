import type { z } from 'zod';
import { t } from './translate';

/** Words a schema's complaint about one field, for the person who typed it. */
export const fieldError: z.core.$ZodErrorMap = issue => {
  const { input } = issue;
  if (input === null || input === undefined || input === '')
    return t('common.field.required');
  if (issue.code === 'too_small') {
    return t('common.field.tooSmall', {
      limit: Number(issue.minimum),
      context: issue.inclusive === false ? 'above' : issue.origin,
    });
  }
  if (issue.code === 'too_big')
    return t('common.field.tooBig', {
      limit: Number(issue.maximum),
      context: issue.origin,
    });
  if (issue.code === 'invalid_format')
    return t('common.field.invalid', { context: issue.format });
  if (issue.code === 'invalid_type')
    return t('common.field.invalid', { context: issue.expected });
  return t('common.field.invalid');
};
