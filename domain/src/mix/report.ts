import {groupBy} from '../lists';
import {matchKey} from '../menu/history';
import {roundNano, sumBy, toNano} from '../numbers/fixed';
import type {Nano} from '../numbers/fixed';
import type {Match, Product} from '../records/menu';
import type {MixFigures, ProductsReport, SoldProduct} from '../records/mix';
import {nameKey} from '../text';
import type {MixRow} from './rows';

type Sold = Pick<MixFigures, 'qty' | 'sales' | 'tax'>;

/** What a row sold in a period, and exactly what that cost. */
export interface SoldRow extends MixRow, Sold {
  cost: Nano;
}

/** Today's menu, by id, which gives the rows their meaning and their names. */
export interface MixMenu {
  products: ReadonlyMap<string, Pick<Product, 'name' | 'categoryId' | 'sizes'>>;
  options: ReadonlyMap<string, {name: string}>;
  categories: ReadonlyMap<string, {name: string}>;
  matches: readonly Match[];
}

/**
 * Rounds exact costs so that they add up to `total`. Those that rounding moved furthest give or
 * take the difference, a minor unit at a time. What cost nothing stays at nothing.
 */
export function roundToTotal(costs: readonly Nano[], total: number): number[] {
  const all = costs.map(exact => ({exact, amount: roundNano(exact)}));
  let gap = total - sumBy(all, one => one.amount);
  const step = Math.sign(gap);
  const owed = ({exact, amount}: (typeof all)[number]): number =>
    step * Number(exact - toNano(amount));
  while (gap !== 0) {
    const takers = all
      .filter(one => one.exact > 0n && one.amount + step >= 0)
      .sort((a, b) => owed(b) - owed(a))
      .slice(0, Math.abs(gap));
    if (takers.length === 0) break;
    for (const one of takers) one.amount += step;
    gap -= step * takers.length;
  }
  return all.map(one => one.amount);
}

const exactCost = (rows: readonly SoldRow[]): Nano =>
  rows.reduce((sum, row) => sum + row.cost, 0n);

function figuresOf(rows: readonly Sold[], cost: number): MixFigures {
  const sales = sumBy(rows, row => row.sales);
  const tax = sumBy(rows, row => row.tax);
  const margin = sales - tax - cost;
  return {
    qty: sumBy(rows, row => row.qty),
    sales,
    tax,
    cost,
    margin: cost > 0 ? margin : null,
    marginShare: cost > 0 && sales > tax ? margin / (sales - tax) : null,
  };
}

export function sumMix(rows: readonly MixFigures[]): MixFigures {
  const cost = sumBy(rows, row => row.cost);
  const costed = rows.filter(row => row.cost > 0);
  const {margin, marginShare} = figuresOf(costed, cost);
  return {...figuresOf(rows, cost), margin, marginShare};
}

const bySales = (a: Sold, b: Sold): number => b.sales - a.sales;
const isSize = (row: MixRow): boolean => row.kind === 'size';

/** A row as the menu understands it: a name that is not on the menu means what it is matched to. */
function readerOf(menu: MixMenu): (row: SoldRow) => SoldRow {
  const matches = new Map(menu.matches.map(one => [matchKey(one), one.to]));
  const meant = (match: Parameters<typeof matchKey>[0]): string =>
    matches.get(matchKey(match)) ?? match.sent;
  return row => {
    const {kind, part: sent} = row;
    const id = menu.products.has(row.id)
      ? row.id
      : meant({kind: 'product', sent: row.id});
    const nameOf = (part: string): string | undefined =>
      kind === 'option'
        ? menu.options.get(part)?.name
        : menu.products.get(id)?.sizes.find(one => nameKey(one.label) === part)
            ?.label;
    const part = nameOf(sent)
      ? sent
      : meant({kind, sent, productId: kind === 'size' ? id : ''});
    return {...row, id, part, partName: nameOf(part) ?? row.partName};
  };
}

function productOf(
  menu: MixMenu,
  rows: readonly SoldRow[],
  cost: number,
): SoldProduct {
  const {id, name} = rows[0] as SoldRow;
  const byPart = (some: SoldRow[]): [SoldRow, SoldRow[]][] =>
    [...groupBy(some, row => row.part).values()].map(own => [
      own[0] as SoldRow,
      own,
    ]);
  const lines = rows.filter(isSize);
  const sizes = byPart(lines);
  const costs = roundToTotal(
    sizes.map(([, own]) => exactCost(own)),
    cost,
  );
  const costWithin = (own: Nano): number =>
    roundToTotal([own, exactCost(lines) - own], cost)[0] ?? 0;
  const product = menu.products.get(id);
  return {
    productId: id || null,
    name: id ? (product?.name ?? (name || id)) : 'No product',
    categoryId: product?.categoryId ?? null,
    ...figuresOf(lines, cost),
    sizes: sizes
      .map(([{partName}, own], i) => ({
        label: partName || null,
        ...figuresOf(own, costs[i] ?? 0),
      }))
      .sort(bySales),
    options: byPart(rows.filter(row => !isSize(row)))
      .map(([{part, partName}, own]) => ({
        optionId: part,
        name: partName || part,
        ...figuresOf(own, costWithin(exactCost(own))),
      }))
      .sort(bySales),
    marginFall: null,
  };
}

/** The products behind some rows. Their costs add up to `used`, which the stock report rounds once per item. */
export function productsOf(
  sold: readonly SoldRow[],
  menu: MixMenu,
  used: number,
): SoldProduct[] {
  const products = [
    ...groupBy(sold.map(readerOf(menu)), row => row.id).values(),
  ];
  const costs = roundToTotal(
    products.map(rows => exactCost(rows.filter(isSize))),
    used,
  );
  return products
    .map((rows, i) => productOf(menu, rows, costs[i] ?? 0))
    .sort(bySales);
}

export const categoriesOf = (
  products: readonly SoldProduct[],
  {categories}: MixMenu,
): ProductsReport['categories'] =>
  [...groupBy(products, product => product.categoryId)]
    .map(([categoryId, own]) => ({
      categoryId,
      name: categories.get(categoryId ?? '')?.name ?? 'Not on the menu',
      ...sumMix(own),
    }))
    .sort(bySales);
