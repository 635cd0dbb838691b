import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {button} from './screens';

/** Attaches a plain PNG of this size through the library button. */
export async function choosePhoto(page: Page, width: number, height: number) {
  const buffer = await sharp({
    create: {width, height, channels: 3, background: '#b07a4a'},
  })
    .png()
    .toBuffer();
  await chooseFile(page, buffer);
  await button(page, 'Remove photo').waitFor();
}

export async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo from library').click();
  await (
    await chooser
  ).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
}

/** The format and size of a photo as the server holds it. */
export async function storedPhoto(owner, photoUrl: string) {
  const id = photoUrl.replace('/photos/', '');
  return sharp(await owner.call('getPhoto', {params: {id}})).metadata();
}
