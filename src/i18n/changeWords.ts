import type { Change } from '@models/changes/protocol';
import type { Priority } from '@models/orders/terms';
import { dotted, type Format } from './format';
import { hoursText } from './orderWords';
import { commandText, t } from './translate';

/** Inputs that hold what someone typed, whatever the command. */
const TYPED = [
  'title',
  'name',
  'description',
  'reason',
  'cause',
  'notes',
  'note',
  'text',
  'seenText',
];

/** Inputs that hold the id of something with a name. */
const NAMED = ['assigneeId', 'toDeptId', 'toLocationId', 'itemId'];

/** A queued change in plain words. */
export function changeWords(
  { name, input }: Pick<Change, 'name' | 'input'>,
  format: Format,
  nameOf: (id: string) => string | undefined,
) {
  const { deadline, scheduledStart, priority, estimatedHours, steps } = input;
  const quantity = input.qty ?? input.counted;
  const moment = scheduledStart ?? deadline;
  const value = dotted(
    typeof quantity === 'number' && format.number(quantity / 1000),
    ...NAMED.map(key => nameOf(String(input[key]))),
    typeof moment === 'number' && format.dateTime(moment),
  );
  const stepTexts = Array.isArray(steps)
    ? steps.map((step: string | { text: string }) =>
        typeof step === 'string' ? step : step.text,
      )
    : [];
  const title =
    name === 'order.tick'
      ? t('orders.events.checklist', {
          context: input.done ? 'done' : 'undone',
        })
      : (commandText(name) ?? t('sync.change'));
  return {
    title: value ? `${title}: ${value}` : title,
    detail: dotted(
      ...TYPED.map(key => input[key]).filter(text => typeof text === 'string'),
      typeof priority === 'string' &&
        t(`orders.priority.${priority as Priority}`),
      typeof estimatedHours === 'number' && hoursText(estimatedHours),
      stepTexts.join('; '),
    ),
  };
}
