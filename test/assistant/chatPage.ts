import { expect, type Page } from '@playwright/test';
import { button, field } from '../e2e/fixtures';

export const composer = (page: Page) => field(page, 'Describe a fault or ask');

export async function send(page: Page, words: string) {
  await composer(page).fill(words);
  await button(page, 'Send').click();
}

/** Sends a message and waits for its answer. */
export async function tell(page: Page, words: string) {
  await send(page, words);
  await expect(composer(page)).toHaveValue('');
  await expect(button(page, 'Send')).toBeEnabled({ timeout: 25_000 });
}
