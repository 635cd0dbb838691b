import {ROUTES, toIso} from '@coffee/domain';
import sharp from 'sharp';

export async function jpegForm(width = 64, height = 48) {
  const create = {width, height, channels: 3, background: '#6f4e37'};
  const form = new FormData();
  form.set(
    'file',
    new Blob([await sharp({create}).jpeg().toBuffer()]),
    'photo.jpg',
  );
  return form;
}

/** A shop with a record of every kind. `mark` is in every text of it, so a leak can be searched for. */
export async function fullShop(server, mark = 'Sample') {
  const owner = await server.addOwner(`${mark.toLowerCase()}@example.com`);
  const shop = await owner.addShop({
    name: `${mark} Café`,
    address: `${mark} Street`,
  });
  const at = toIso(server.clock.now());
  const {photoUrl} = await owner.call('uploadPhoto', {body: await jpegForm()});
  await owner.call('registerPushToken', {
    body: {token: `${mark}-device`, platform: 'ios'},
  });
  const item = await shop.addItem({name: `${mark} milk`, minLevel: 9000});
  const delivery = await shop.deliver(
    [{itemId: item.id, qty: 12_000, total: 1428}],
    {
      supplier: `${mark} dairy`,
      photoUrl,
    },
  );
  await shop.count([{itemId: item.id, counted: 9500}]);
  const category = await shop.create('createCategory', {
    name: `${mark} drinks`,
  });
  const product = await shop.addProduct({
    name: `${mark} latte`,
    categoryId: category.id,
    recipe: [{itemId: item.id, qtyPerPortion: 200}],
  });
  const option = await shop.create('createOption', {
    group: `${mark} extras`,
    name: `${mark} foam`,
    price: 50,
    productIds: [product.id],
    add: [{itemId: item.id, qtyPerPortion: 20}],
  });
  const staff = await shop.create('createStaff', {
    displayName: `${mark} barista`,
  });
  const shift = {
    id: `${mark}-shift`,
    staffId: staff.id,
    openedAt: at,
    cashOpen: 10_000,
    closedAt: at,
    cashClose: 11_050,
  };
  await shop.call('sendShifts', {body: {shifts: [shift]}});
  const order = await shop.sell(product, 3, {
    paymentMethod: 'cash',
    shiftId: shift.id,
  });
  const rating = {
    id: `${mark}-rating`,
    orderId: order.id,
    rating: 2,
    comment: `${mark} was cold`,
    customerFirstName: mark,
    createdAt: at,
  };
  await shop.call('sendFeedback', {body: {feedback: [rating]}});
  await shop.create('createNote', {
    staffId: staff.id,
    date: shop.today(),
    text: `${mark} note`,
    feedbackIds: [rating.id],
  });
  await shop.create('createReview', {filter: {}});
  await shop.create('createExpense', {
    amount: 1250,
    date: shop.today(),
    category: `${mark} rent`,
    photoUrl,
  });
  const syrup = await shop.addItem({name: `${mark} syrup`});
  const invoice = await shop.deliver(
    [{itemId: syrup.id, qty: 1000, total: 500}],
    {
      supplier: `${mark} dairy`,
      invoiceNumber: `${mark} 1`,
      dueDate: shop.today(),
      tax: 100,
    },
  );
  await shop.create('createReturn', {
    deliveryId: invoice.id,
    date: shop.today(),
    lines: [{itemId: syrup.id, qty: 100, total: 50}],
    tax: 10,
    note: `${mark} sour`,
  });
  await shop.create('createSupplier', {
    name: `${mark} roaster`,
    deliveryDays: [1, 4],
  });
  await shop.create('createPurchaseOrder', {
    supplier: `${mark} dairy`,
    date: '2099-01-01',
    lines: [{itemId: item.id, qty: 1}],
  });
  await shop.create('createSeries', {
    amount: 900,
    category: `${mark} wages`,
    every: 'week',
    nextDate: '2099-01-01',
  });
  await shop.create('createStorageArea', {
    name: `${mark} fridge`,
    serving: true,
    itemIds: [item.id],
  });
  const made = await shop.addItem({
    name: `${mark} shake`,
    shelfLifeDays: 2,
    batchRecipe: {qty: 500, lines: [{itemId: syrup.id, qty: 400}]},
  });
  await shop.create('createBatch', {itemId: made.id, ...made.batchRecipe});
  // Last, since only a manual movement has an id that no other shop's can equal.
  await shop.create('createMovement', {
    itemId: item.id,
    qty: -100,
    reason: 'spilled',
    note: mark,
  });

  await shop.create('startCount', {});
  const ids = {
    itemId: item.id,
    itemIds: item.id,
    categoryId: category.id,
    productId: product.id,
    productIds: product.id,
    optionId: option.id,
    deliveryId: delivery.id,
    staffId: staff.id,
    shiftId: shift.id,
    orderId: order.id,
    photoUrl,
  };
  return Object.assign(shop, {
    ids,
    item: () => shop.call('getStockItem', {params: {id: item.id}}),
    product,
    made,
    records: await recordsOf(shop),
  });
}

/** The records of each collection that has routes by id, under the collection's path. */
async function recordsOf(shop) {
  const records = {};
  const paths = Object.values(ROUTES).map(route => route.path);
  for (const [name, {method, path}] of Object.entries(ROUTES)) {
    if (method !== 'GET' || !paths.includes(`${path}/:id`)) continue;
    records[path] = (await shop.call(name)).items;
    if (records[path].length === 0)
      throw new Error(`fullShop makes no record for ${path}`);
  }
  return records;
}
