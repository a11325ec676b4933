// The keys that a browser gives its own controls, for those that react-native-web draws as plain boxes.
import { groupBy, sortBy } from 'es-toolkit';
import { ROW_ID } from '@ui';

const pressedBy: Record<string, string> = {
  Enter: '[role=link]',
  ' ': '[role=radio], [role=checkbox]',
};

const arrows: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

const TAB_STOPS =
  ':is(input, textarea, [tabindex="0"], :focus):not(:disabled, [inert] *)';

const all = (within: ParentNode | null, selector: string) => [
  ...(within?.querySelectorAll<HTMLElement>(selector) ?? []),
];

function nextChoice(from: HTMLElement, step: number) {
  const choices = all(from.parentElement, '[role=radio]');
  return choices.at((choices.indexOf(from) + step) % choices.length);
}

function rowOf(stop: HTMLElement | undefined) {
  const [, list, index] = stop?.closest(`[id^=${ROW_ID}]`)?.id.split('/') ?? [];
  return { list, index: Number(index) };
}

/** A long list recycles its rows, so the page has them out of order. It is entered at its open row. */
function nextInList(from: HTMLElement, step: number) {
  const stops = all(document, TAB_STOPS);
  const lists = groupBy(
    stops.filter(stop => rowOf(stop).list),
    stop => rowOf(stop).list ?? '',
  );
  const rows = Object.values(lists).flatMap(list =>
    sortBy(list, [stop => rowOf(stop).index]),
  );
  const asSeen = stops.map(stop => (rowOf(stop).list ? rows.shift() : stop));
  const next = asSeen[asSeen.indexOf(from) + step];
  const { list: left } = rowOf(from);
  const { list: entered } = rowOf(next);
  if (entered && entered !== left)
    return lists[entered]?.find(stop => stop.ariaCurrent === 'true') ?? next;
  return left ? next : undefined;
}

export function onKeyDown(event: KeyboardEvent) {
  const { key, target } = event;
  if (!(target instanceof HTMLElement)) return;
  if (event.altKey || event.ctrlKey || event.metaKey) return;

  const pressable = pressedBy[key];
  if (pressable && target.matches(pressable)) {
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) target.click();
    return;
  }

  const arrow = arrows[key];
  const next =
    key === 'Tab'
      ? nextInList(target, event.shiftKey ? -1 : 1)
      : arrow && target.role === 'radio' && nextChoice(target, arrow);
  if (next) {
    event.preventDefault();
    next.focus();
  }
}
