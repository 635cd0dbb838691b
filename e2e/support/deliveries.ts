import type {Page} from '@playwright/test';
import {button, dialog, radio, textbox} from './screens';
import {fromStock} from './stock';

export const CASE = {name: 'case', qty: 12000};

export const deliveriesOf = async shop =>
  (await shop.call('listDeliveries')).items;

export const expensesOf = async shop =>
  (await shop.call('listTransactions', {query: {type: 'expense'}})).items;

export const register = (page: Page) =>
  button(page, 'Register delivery').first().click();

export const openLine = (page: Page, item: string) =>
  button(page, new RegExp(`^${item} ·`)).click();

export async function pickUnit(page: Page, item: string, unit: string) {
  await button(page, new RegExp(`^Unit of ${item}:`)).click();
  await radio(page.getByRole('dialog'), new RegExp(`^${unit}\\b`)).click();
}

/** `qty` is a number of whatever the form offers, or names its unit: "500 ml". */
export async function addLine(page: Page, item: string, qty: string, total?) {
  const [number, unit] = qty.split(' ');
  await button(page, 'Add item').click();
  await radio(dialog(page, 'Add item'), new RegExp(`^${item}`)).click();
  await textbox(page, `Quantity of ${item}`).fill(number);
  if (unit) await pickUnit(page, item, unit);
  if (total) await textbox(page, `Line total of ${item}`).fill(total);
}

/** From the Stock tab. */
export async function openDelivery(page: Page, supplier: string) {
  await fromStock(page, 'Deliveries');
  await button(page, new RegExp(`^${supplier}`))
    .first()
    .click();
}

/** Waits until the draft is on the disk, which is when the page stops objecting to a reload. */
export const draftKept = (page: Page) =>
  page.waitForFunction(() =>
    dispatchEvent(new Event('beforeunload', {cancelable: true})),
  );
