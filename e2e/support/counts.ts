import type {Page} from '@playwright/test';
import {button} from './screens';

/** An item's row in the draft count. */
export const line = (page: Page, name: string) =>
  page.getByRole('group', {name, exact: true});

export const drafts = async shop =>
  (await shop.call('listCounts', {query: {status: 'draft'}})).items;

export const countedOnServer = shop => async () =>
  (await drafts(shop))[0]?.countedCount;

export async function finish(page: Page, label = 'Finish') {
  await button(page, 'Finish').click();
  await button(page.getByRole('dialog'), label).click();
}
