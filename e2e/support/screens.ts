import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

const byRole =
  (role: Parameters<Page['getByRole']>[0]) => (scope: Scope, name: Name) =>
    scope.getByRole(role, {name, exact: true});

// A string must be the whole name; use a pattern for a part.
export const button = byRole('button');
export const tab = byRole('tab');
export const radio = byRole('radio');
export const textbox = byRole('textbox');
export const toggle = byRole('switch');
export const heading = byRole('heading');
export const dialog = byRole('dialog');

/** Text on the current screen, leaving out the screens behind it. */
export const text = (scope: Scope, words: Name) =>
  scope.getByText(words).filter({visible: true});

/** A figure card, key-value row or bar, by its "Label: value". */
export const figure = (scope: Scope, label: Name) =>
  scope.getByLabel(label).filter({visible: true});

/** Picks an option in a picker field, through its search if it has one. */
export async function pick(page: Page, field: string, option: string) {
  await page.getByRole('button', {name: `${field}:`}).click();
  const sheet = page.getByRole('dialog').last();
  await expect(button(sheet, 'Close')).toBeVisible();
  const search = sheet.getByRole('searchbox');
  if (await search.count()) await search.fill(option);
  await sheet.getByRole('radio', {name: option}).first().click();
}

const PHONES = {
  large: {width: 390, height: 844},
  small: {width: 320, height: 568},
};

const settle = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 12; frame++)
      await new Promise(requestAnimationFrame);
  });

/** Text that runs off the side of the window, and controls smaller than a thumb. */
const misfits = (page: Page) =>
  page.evaluate(() => {
    const shown = (selector: string) =>
      [...document.querySelectorAll(selector)].filter(element =>
        element.checkVisibility({visibilityProperty: true}),
      );
    const name = (element: Element) =>
      element.getAttribute('aria-label') ?? element.textContent;
    const scrollsSideways = (element: Element | null) =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    return [
      ...shown('[dir=auto], input')
        .filter(element => {
          const {left, right} = element.getBoundingClientRect();
          return (
            (left < -1 || right > innerWidth + 1) &&
            !scrollsSideways(element.parentElement)
          );
        })
        .map(element => `off screen: ${name(element)}`),
      ...shown(
        'button, [role=tab], [role=radio], [role=switch], [role=checkbox]',
      )
        .filter(element => {
          const {offsetWidth, offsetHeight} = element as HTMLElement;
          return Math.min(offsetWidth, offsetHeight) < 44;
        })
        .map(element => `small target: ${name(element)}`),
    ];
  });

/** Doubles the text as a phone's setting would: icons and the tab bar keep their size. */
const doubleText = (page: Page) =>
  page.addStyleTag({
    content:
      ':is([role=main], main, [role=dialog]) :is([dir=auto]:not([aria-hidden]):not([dir=auto] *), input) {zoom: 2}',
  });

/**
 * Checks the current screen: no serious axe finding, and on both phones, also with text at 200%, nothing
 * off screen or too small to tap. With SCREENSHOTS set to a folder, it saves a picture of each.
 */
export async function checkScreen(page: Page, name: string) {
  const viewport = page.viewportSize();
  async function look(variant: string) {
    await settle(page);
    if (process.env.SCREENSHOTS) {
      await page.screenshot({
        path: path.join(process.env.SCREENSHOTS, `${name}-${variant}.png`),
      });
    }
    await expect
      .poll(() => misfits(page), {
        message: `${name}, ${variant}`,
        timeout: 5000,
      })
      .toEqual([]);
  }

  await page.setViewportSize(PHONES.large);
  await look('large');
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect(serious, `axe on ${name}`).toEqual([]);

  await page.setViewportSize(PHONES.small);
  await look('small');
  const style = await doubleText(page);
  await look('text200');
  await style.evaluate(tag => (tag as Element).remove());
  await page.setViewportSize(viewport);
}
