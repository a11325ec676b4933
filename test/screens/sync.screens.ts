import { addDays, dayOf, instantAt } from '@models/core/time';
import { chooseFiles, photo } from '../browser/chooseFiles';
import { signIn } from '../browser/visit';
import { button, choice, field, text } from '../e2e/fixtures';
import { emulatedPlant } from '../kit/emulatedPlant';
import { shots } from './shots';

const inDays = (plant, days) =>
  addDays(dayOf(Date.now(), plant.timeZone), days);

/** These shots change records, so each has a company of its own, with an order in progress. */
const inOwnCompany = (name, who, act) => ({
  name,
  path: '/',
  async act(page) {
    const plant = await emulatedPlant();
    const orderId = await plant.order('inProgress', {
      steps: ['Fit the new seal'],
    });
    await plant.order('scheduled', { title: 'Alarm sounds with no fault' });
    await page.goto(`/orders/${orderId}`);
    await signIn(page, plant[who]);
    await button(page, /^History.*Started/).waitFor();
    await act(page, plant, orderId);
  },
});

async function typeDeadline(page, plant) {
  await button(page, /^Deadline: /).click();
  await field(page, 'New deadline').fill(inDays(plant, 2));
  await field(page, 'New deadline time').fill('10:00');
  await field(page, 'Details').fill('Line runs until the night shift');
}

const otherDeadline = (plant, orderId) =>
  plant.planner2.does('order.deadline', {
    orderId,
    deadline: instantAt(inDays(plant, 3), '16:00', plant.timeZone),
    reason: 'Seal kit comes from the north store',
  });

async function workOffline(page) {
  await page.context().setOffline(true);
  await button(page, /^Checklist/).click();
  await page.getByRole('checkbox').last().click();
  await button(page, 'Done').click();
  await chooseFiles(page, [photo('Worn seal.png')]);
  await button(page, 'Attachments: 1').waitFor();
  await button(page, 'Pause').click();
  await choice(page, 'End of shift').click();
  await button(page, 'Pause order').click();
  await text(page, /3 changes will be sent/).click();
  await text(page, '#1 paused').waitFor({ state: 'hidden' });
}

shots([
  inOwnCompany('conflict', 'planner', async (page, plant, orderId) => {
    await typeDeadline(page, plant);
    await otherDeadline(plant, orderId);
    await text(page, /^Currently .*16:00/).waitFor();
    await button(page, 'Save deadline').click();
    await text(page, /^Omar Diaz, /).waitFor();
  }),
  inOwnCompany('conflict-choice', 'planner', async (page, plant, orderId) => {
    await page.context().setOffline(true);
    await typeDeadline(page, plant);
    await button(page, 'Save deadline').click();
    await text(page, '#1 saved').waitFor();
    await otherDeadline(plant, orderId);
    await text(page, '#1 saved').waitFor({ state: 'hidden' });
    await page.context().setOffline(false);
    await text(page, /^Omar Diaz, /).waitFor();
    await button(page, 'Use mine').waitFor();
  }),
  inOwnCompany('sync-waiting', 't1', workOffline),
  inOwnCompany('sync-held', 't1', async (page, plant, orderId) => {
    await workOffline(page);
    await plant.planner.does('order.cancel', {
      orderId,
      reason: 'Given to a contractor',
    });
    await page.context().setOffline(false);
    await button(page, 'Review').last().click();
    await text(page, 'This order was cancelled').waitFor();
  }),
]);
