import { expect, type Locator, type Page } from '@playwright/test';

const STEPS = 6;

export async function centreOf(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const mouseOn = (page: Page) => ({
  async down({ x, y }) {
    await page.mouse.move(x, y);
    await page.mouse.down();
  },
  move: ({ x, y }) => page.mouse.move(x, y),
  up: () => page.mouse.up(),
});

/** Touches that go through the browser's own input pipeline, and so can scroll. */
async function fingerOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: point => send('touchStart', point),
    move: point => send('touchMove', point),
    up: () => send('touchEnd'),
  };
}

/** Puts the mouse or a finger down. `to` takes a point or a locator. */
export async function pressAt(page: Page, start, by: 'mouse' | 'touch') {
  const pointer = by === 'mouse' ? mouseOn(page) : await fingerOn(page);
  let at = start;
  await pointer.down(at);
  return {
    letGo: pointer.up,
    async to(target) {
      const from = at;
      at = 'x' in target ? target : await centreOf(target);
      for (let step = 1; step <= STEPS; step++) {
        const share = step / STEPS;
        await pointer.move({
          x: from.x + (at.x - from.x) * share,
          y: from.y + (at.y - from.y) * share,
        });
      }
      return at;
    },
  };
}

export const carried = (page: Page) => page.getByTestId('carried');

/** A finger put down while the board is still gliding only stops it, and a sliding tray moves the card away. */
async function atRest(page: Page, card: Locator) {
  const positions = async () => [
    await card.boundingBox(),
    await page.evaluate(
      `[...document.querySelectorAll('div')].reduce((sum, box) => sum + box.scrollTop, 0)`,
    ),
  ];
  await expect(async () => {
    const before = await positions();
    await page.waitForTimeout(500);
    expect(await positions()).toEqual(before);
  }).toPass();
}

/** Lifts a card of the schedule: a mouse by pulling it a little, a finger by holding it. */
export async function pickUp(page: Page, card: Locator, by: 'mouse' | 'touch') {
  await expect(carried(page)).toBeHidden();
  await card.click({ trial: true });
  await atRest(page, card);
  const start = await centreOf(card);
  const hand = await pressAt(page, start, by);
  if (by === 'mouse') await hand.to({ x: start.x + 8, y: start.y });
  await expect(carried(page)).toBeVisible();
  return hand;
}

export async function drag(
  page: Page,
  card: Locator,
  target: Locator,
  by: 'mouse' | 'touch',
) {
  const hand = await pickUp(page, card, by);
  await hand.to(target);
  await hand.letGo();
}
