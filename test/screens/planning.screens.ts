import { pickUp } from '../browser/dragging';
import { button, choice } from '../e2e/fixtures';
import { shots } from './shots';

const board = { as: 'planner', path: '/schedule' };
const plan =
  (key, tail = '') =>
  id =>
    `/plans/${id(`plan ${key}`)}${tail}`;
const otherSpan = page =>
  page.getByRole('radio', { name: /^(Week|Day)$/, checked: false }).click();

async function openTray(page, size) {
  if (size !== 'desk') await button(page, /^Unscheduled/).click();
}

shots([
  { name: 'schedule', ...board },
  { name: 'schedule-other-span', ...board, act: otherSpan },
  {
    name: 'schedule-next-week',
    ...board,
    async act(page, size) {
      await choice(page, /^Week$/).click();
      await button(page, 'Next week').click();
      await openTray(page, size);
    },
  },
  {
    name: 'schedule-drag',
    ...board,
    async act(page, size) {
      await openTray(page, size);
      const hand = await pickUp(
        page,
        button(page, /Van pulls left/),
        size === 'desk' ? 'mouse' : 'touch',
      );
      await hand.to(page.getByRole('group', { name: /^Ana Mendes/ }).last());
    },
  },
  {
    name: 'schedule-move',
    ...board,
    async act(page, size) {
      await openTray(page, size);
      await button(page, /Van pulls left/).click();
      await choice(page, 'Jon Okafor').click();
    },
  },
  { name: 'schedule-own', ...board, as: 'technician' },
  {
    name: 'schedule-own-other-span',
    ...board,
    as: 'technician',
    act: otherSpan,
  },
  { name: 'schedule-empty', ...board, empty: true, act: openTray },
  { name: 'plans', as: 'planner', path: '/plans' },
  { name: 'plans-empty', as: 'planner', path: '/plans', empty: true },
  { name: 'plan', as: 'manager', path: plan('boiler') },
  { name: 'plan-behind', as: 'planner', path: plan('generator') },
  { name: 'plan-edit', as: 'planner', path: plan('boiler', '/edit') },
  { name: 'plan-new', as: 'planner', path: '/plans/new' },
  {
    name: 'plan-new-assets',
    as: 'planner',
    path: '/plans/new',
    async act(page) {
      await button(page, /^Assets: /).click();
      await page.getByRole('textbox', { name: 'Search' }).fill('pump');
    },
  },
]);
