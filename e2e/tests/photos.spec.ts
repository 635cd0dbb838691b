import {button, checkScreen, expect, test, text, textbox} from '../support';
import {
  addLine,
  deliveriesOf,
  openDelivery,
  register,
} from '../support/deliveries';
import {chooseFile, choosePhoto, storedPhoto} from '../support/photos';

/** A test pattern in place of the camera. */
const FAKE_CAMERA = () => {
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 1600,
      height: 1200,
    });
    const pen = canvas.getContext('2d');
    setInterval(() => pen.fillRect(0, 0, 1600, 1200), 50);
    return canvas.captureStream();
  };
};

test('check 12: with access denied, a product saves without a photo and a hint says how to enable it', async ({
  page,
  shop,
  open,
}) => {
  await shop.create('createCategory', {name: 'Coffee'});
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await open('Menu');
  await button(page, 'Add product').click();
  await textbox(page, 'Name').fill('Latte');
  await textbox(page, 'Price').fill('3.50');
  await button(page, 'Take photo with camera').click();
  await expect(
    text(page, /access is off\. To enable it, allow Camera in your browser/),
  ).toBeVisible();
  await checkScreen(page, 'photo-denied');
  await button(page, 'Save').click();
  await expect(text(page, 'Product saved')).toBeVisible();
  expect((await shop.call('listProducts')).items).toMatchObject([
    {name: 'Latte', photoUrl: null},
  ]);
});

test('an invoice from the library becomes a 1280 px JPEG, and opens from its delivery', async ({
  page,
  shop,
  open,
}) => {
  await shop.addItem();
  await open('Stock');
  await register(page);
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '1000', '1.19');
  await chooseFile(page, Buffer.from('not a picture'));
  await expect(text(page, 'This file is not a picture')).toBeVisible();
  await choosePhoto(page, 1600, 2000);
  await button(page, 'Save').click();
  await expect(text(page, 'Delivery saved')).toBeVisible();
  const [{photoUrl}] = await deliveriesOf(shop);
  expect(await storedPhoto(shop.owner, photoUrl)).toMatchObject({
    format: 'jpeg',
    width: 1280,
    height: 1600,
  });

  await openDelivery(page, 'Dairy');
  await button(page, 'View invoice photo').click();
  const width = async () =>
    (await page.getByRole('img', {name: 'Invoice photo'}).last().boundingBox())
      .width;
  await expect.poll(width).toBeCloseTo(390, 0);
  await checkScreen(page, 'photo-viewer');
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeCloseTo(1170, 0);
});

test('a product is photographed with the camera', async ({
  page,
  shop,
  open,
}) => {
  await shop.addProduct();
  await page.addInitScript(FAKE_CAMERA);
  await open('Menu');
  await button(page, /^Latte/).click();
  await button(page, 'Take photo with camera').click();
  await expect
    .poll(() => page.locator('video').evaluate(video => video.readyState))
    .toBe(4);
  await checkScreen(page, 'photo-camera');
  await button(page, 'Capture').click();
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Product saved')).toBeVisible();
  const [{photoUrl}] = (await shop.call('listProducts')).items;
  expect(await storedPhoto(shop.owner, photoUrl)).toMatchObject({
    format: 'jpeg',
    width: 1280,
  });
});
