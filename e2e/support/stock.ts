import type {Page} from '@playwright/test';
import {button} from './screens';

/** A list row, by the title that its name starts with. */
export const row = (page: Page, title: string) =>
  button(page, new RegExp(`^${title}\\b`));

export const back = (page: Page) => button(page, 'Back').click();

/** Milk at 1.20 a litre: 10,000 ml unless another quantity is given. */
export async function stockMilk(shop, {qty = 10000, ...fields} = {}) {
  const milk = await shop.addItem(fields);
  await shop.deliver([{itemId: milk.id, qty, unitCost: 0.12}]);
  return milk;
}

export const addLatte = (shop, milk) =>
  shop.addProduct({recipe: [{itemId: milk.id, qtyPerPortion: 200}]});

export const balanceOf = (shop, item) => async () =>
  (await shop.item(item)).balance;

/** Waits until the app would start again without a network. */
export const offlineReady = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** Opens what the Stock tab keeps under More: Deliveries, Low stock, Counts, Report and the rest. */
export async function fromStock(page: Page, title: string) {
  await button(page, 'More').click();
  await row(page.getByRole('dialog'), title).click();
}
