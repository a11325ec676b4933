import type { Locator, Page } from '@playwright/test';
import { button, choice, dialog, expect, field, link, test } from './fixtures';

const holdsFocus = (within: Locator) =>
  within.evaluate(element => element.matches(':focus-within'));

/** Tabs until the control has the focus, and fails at any stop that is out of sight. */
async function tabTo(page: Page, control: Locator, key = 'Tab') {
  await control.waitFor();
  for (let stops = 0; stops < 40 && !(await holdsFocus(control)); stops++) {
    await page.keyboard.press(key);
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
  await expect(control).toBeFocused();
}

async function use(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

async function goTo(page: Page, section: string) {
  await tabTo(page, link(page, section), 'Shift+Tab');
  await expect(link(page, section)).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Enter');
}

test('a planner signs in, approves, schedules and comments with the keyboard alone', async ({
  plant,
  open,
}) => {
  await plant.request();
  const page = await open(null, { size: 'desk' });
  const { keyboard } = page;

  await tabTo(page, field(page, 'E-mail'));
  await keyboard.insertText(plant.planner.email);
  await keyboard.press('Tab');
  await keyboard.insertText(plant.planner.password);
  await keyboard.press('Enter');

  const approve = button(page.getByRole('main'), 'Approve');
  await approve.waitFor();
  await tabTo(page, button(page, 'Skip the menu'), 'Shift+Tab');
  await keyboard.press('Enter');
  expect(await holdsFocus(page.getByRole('main'))).toBe(true);

  // The dialog takes the focus, keeps it at both ends, and gives it back.
  await use(page, approve, 'Space');
  await expect(button(page, 'Dismiss')).toBeFocused();
  await keyboard.press('Shift+Tab');
  await expect(button(dialog(page), 'Approve')).toBeFocused();
  await keyboard.press('Tab');
  await expect(button(page, 'Dismiss')).toBeFocused();
  await keyboard.press('Escape');
  await expect(approve).toBeFocused();

  await keyboard.press('Enter');
  await tabTo(page, choice(page, 'High'));
  await keyboard.press('ArrowRight');
  await keyboard.press('Space');
  await tabTo(page, field(page, 'Estimate'), 'Shift+Tab');
  await keyboard.type('3');
  await keyboard.press('Enter');
  await expect(dialog(page)).toBeHidden();

  await goTo(page, 'Schedule');
  await use(page, button(page, /Seal is leaking/));
  await use(page, button(page, 'Someone else'));
  await use(
    page,
    choice(page.getByRole('dialog', { name: 'Assignee' }), plant.t2.name),
  );
  await expect(button(page, 'Someone else')).toBeFocused();
  await use(page, field(page, 'Start'));
  await expect
    .poll(() => plant.all('orders'))
    .toMatchObject([
      { priority: 'critical', estimatedHours: 3, assigneeId: plant.t2.id },
    ]);

  await goTo(page, 'Orders');
  const row = button(page, /^#1 .*Seal is leaking/);
  await use(page, row);
  await use(page, button(page, 'More actions'));
  await use(page, button(dialog(page), 'Comment'));
  await expect(page.getByRole('textbox', { name: 'Comment' })).toBeFocused();
  await keyboard.type('Bring a ladder');
  await keyboard.press('Escape');
  await use(page, button(page, 'Keep editing'));
  await use(page, button(page, 'Add comment'));
  await expect(dialog(page)).toBeHidden();
  await expect(page.getByRole('main')).toContainText('Bring a ladder');
  expect(await holdsFocus(page.getByRole('main'))).toBe(true);

  await page.goBack();
  await expect(row).toBeFocused();
});

test('Tab follows a long list as it is seen, down and up again', async ({
  plant,
  open,
}) => {
  const model = await plant.read('orders', await plant.order());
  const numbers = Array.from({ length: 24 }, (_, index) => index + 2);
  await plant.decide(draft =>
    numbers.forEach(number =>
      draft.save('orders', {
        ...model,
        id: plant.id(`copy ${number}`),
        number,
        stamp: [],
        deadline: model.deadline + number,
      }),
    ),
  );
  const page = await open(plant.planner, { size: 'desk', path: '/orders' });
  const row = number => button(page, new RegExp(`^#${number} `));

  await row(2).waitFor();
  await tabTo(page, row(1));
  for (const [key, expected] of [
    ['Tab', numbers],
    ['Shift+Tab', numbers.map(number => number - 1).reverse()],
  ]) {
    for (const number of expected) {
      await row(number).waitFor();
      await page.keyboard.press(key);
      await expect(row(number)).toBeFocused();
    }
  }
});
