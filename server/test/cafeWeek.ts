import {existsSync, readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {parseMoney} from '@coffee/domain';
import Papa from 'papaparse';

/** "Coffee Shop Data" by Vira Mtvchk, which lies beside the repository where it is available. */
const FOLDER = fileURLToPath(
  new URL('../../../shared/data/cafe-week/', import.meta.url),
);
export const hasCafeWeek = existsSync(FOLDER);
export const CAFE_WEEK = {from: '2024-02-12', to: '2024-02-17'};

const read = name =>
  Papa.parse(readFileSync(`${FOLDER}${name}.csv`, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;
const cents = text => parseMoney(text, 'EUR', '.').value;
const UNITS = {grams: 'g', ml: 'ml', units: 'pcs'};

function groupBy(rows, column) {
  const groups = new Map();
  for (const row of rows)
    groups.set(row[column], [...(groups.get(row[column]) ?? []), row]);
  return groups;
}

/** Sends the café's week to a shop in EUR and Europe/Berlin through the public API. Returns its delivery. */
export async function loadCafeWeek(shop) {
  const packsHeld = new Map(
    read('inventory').map(row => [row.ing_id, Number(row.quantity)]),
  );
  const itemIds = new Map();
  const lines = [];
  for (const row of read('ingredients')) {
    const {id} = await shop.addItem({
      name: row.ing_name,
      unit: UNITS[row.ing_meas],
    });
    const packs = packsHeld.get(row.ing_id);
    itemIds.set(row.ing_id, id);
    lines.push({
      itemId: id,
      qty: packs * row.ing_weight,
      total: packs * cents(row.ing_price),
    });
  }
  const delivery = await shop.deliver(lines, {
    date: '2024-02-11',
    supplier: 'Wholesaler',
  });

  const recipes = groupBy(read('recipe'), 'recipe_id');
  const recipeOf = ({sku}) =>
    (recipes.get(sku) ?? []).map(row => ({
      itemId: itemIds.get(row.ing_id),
      qtyPerPortion: Number(row.quantity),
    }));
  const portions = new Map();
  for (const [name, rows] of groupBy(read('items'), 'item_name')) {
    const sized = rows[0].item_size !== 'N/A';
    const {id} = await shop.addProduct({
      name,
      price: cents(rows[0].item_price),
      recipe: sized ? [] : recipeOf(rows[0]),
      sizes: sized
        ? rows.map(row => ({
            label: row.item_size,
            price: cents(row.item_price),
            recipe: recipeOf(row),
          }))
        : [],
    });
    for (const row of rows) {
      portions.set(row.item_id, {
        productId: id,
        name,
        size: sized ? row.item_size : null,
        price: cents(row.item_price),
      });
    }
  }

  const sold = read('orders').filter(row => portions.has(row.item_id));
  const orders = [...groupBy(sold, 'order_id')].map(([id, rows]) => {
    const orderLines = rows.map(row => ({
      ...portions.get(row.item_id),
      qty: Number(row.quantity),
    }));
    return {
      id,
      status: 'completed',
      placedAt: `${rows[0].created_at.replace(' ', 'T')}+01:00`,
      total: orderLines.reduce((sum, line) => sum + line.qty * line.price, 0),
      lines: orderLines,
    };
  });
  const {rejected} = await shop.call('sendOrders', {body: {orders}});
  if (rejected.length > 0) throw new Error(JSON.stringify(rejected));
  return delivery;
}
