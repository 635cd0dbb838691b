import {expect, type Page} from '@playwright/test';
import {button, heading, text, textbox} from './screens';

export const OFFLINE = /^Offline – last updated \d\d:\d\d/;

/** Airplane mode, once the app has stored its own files and the last of what it fetches ahead. */
export async function goOffline(page: Page) {
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      ['/transactions?type=expense', '/reports/baristas'].every(part =>
        performance
          .getEntriesByType('resource')
          .some(({name}) => name.includes(part)),
      ),
  );
  await page.context().setOffline(true);
  await expect(text(page, OFFLINE)).toBeVisible({timeout: 30_000});
}

export async function addExpense(page: Page, amount: string, category: string) {
  await button(page, 'Add expense').click();
  await textbox(page, /^Amount/).fill(amount);
  await textbox(page, 'Category').fill(category);
  await button(page, 'Save').click();
  await expect(heading(page, 'Add expense')).toBeHidden();
}
