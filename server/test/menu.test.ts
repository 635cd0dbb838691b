import sharp from 'sharp';
import {expect, test} from 'vitest';
import {serveForTests} from './serve';

const server = serveForTests();

test('the service sees a change at once, without recipes; past orders keep their lines', async () => {
  const shop = await server.addShop();
  const recipe = [{itemId: (await shop.addItem()).id, qtyPerPortion: 200}];
  const latte = await shop.addProduct({
    recipe,
    sizes: [{label: 'Large', price: 400, recipe}],
  });
  const order = await shop.sell(latte);
  await shop.call('updateProduct', {
    params: latte,
    body: {version: 1, available: false, name: 'Caffè latte', price: 390},
  });
  const menu = await shop.call('getServiceMenu');
  expect(menu.products).toMatchObject([
    {name: 'Caffè latte', available: false, sizes: [{price: 400}]},
  ]);
  expect(JSON.stringify(menu)).not.toMatch(/recipe|itemId/);
  expect((await shop.call('getOrder', {params: order})).lines).toMatchObject([
    {name: 'Latte', price: 350},
  ]);
});

test('categories are reordered, and deleted only when empty', async () => {
  const shop = await server.addShop();
  const latte = await shop.addProduct();
  const tea = await shop.create('createCategory', {name: 'Tea'});
  const {items} = await shop.call('orderCategories', {body: {ids: [tea.id]}});
  expect(items.map(category => category.name)).toEqual(['Tea', 'Coffee']);
  const remove = () =>
    shop.attempt('deleteCategory', {
      params: {id: latte.categoryId},
      query: {version: 1},
    });
  expect(await remove()).toMatchObject({
    status: 409,
    body: {message: expect.stringContaining('holds 1 product')},
  });
  await shop.call('deleteProduct', {params: latte, query: {version: 1}});
  expect((await remove()).status).toBe(200);
});

const picture = () =>
  sharp({create: {width: 2000, height: 1000, channels: 3, background: 'teal'}});
function upload(shop, bytes) {
  const body = new FormData();
  body.set('file', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return shop.attempt('uploadPhoto', {body});
}

test('a photo loses its location, and is private until a product uses it', async () => {
  const [shop, stranger] = [await server.addShop(), await server.addShop()];
  const located = await picture()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1'}})
    .jpeg()
    .toBuffer();
  expect((await sharp(located).metadata()).exif).toBeDefined();
  const {photoUrl} = (await upload(shop, located)).body;
  const params = {id: photoUrl.split('/').pop()};
  const stored = await sharp(await shop.call('getPhoto', {params})).metadata();
  expect([stored.format, stored.width, stored.exif]).toEqual([
    'jpeg',
    1280,
    undefined,
  ]);

  const anonymous = async () =>
    (await server.attempt('getPhoto', {params})).status;
  await expect(stranger.addProduct({photoUrl})).rejects.toThrow('photoUrl');
  expect([
    await anonymous(),
    (await stranger.attempt('getPhoto', {params})).status,
  ]).toEqual([401, 404]);
  const product = await shop.addProduct({photoUrl});
  expect(await anonymous()).toBe(200);
  await shop.call('updateProduct', {
    params: product,
    body: {version: 1, photoUrl: null},
  });
  expect(await anonymous()).toBe(401);
});

test('only a whole JPEG of at most 5 MB is taken', async () => {
  const shop = await server.addShop();
  const jpeg = await picture().jpeg().toBuffer();
  const statuses = [];
  for (const bytes of [
    await picture().png().toBuffer(),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    jpeg.subarray(0, 100),
    Buffer.concat([jpeg, Buffer.alloc(5 * 1024 * 1024)]),
  ]) {
    statuses.push((await upload(shop, bytes)).status);
  }
  expect(statuses).toEqual([400, 400, 400, 413]);
});
