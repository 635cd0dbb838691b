import {
  categoriesOf,
  dearerItems,
  localDate,
  marginFallOf,
  periodBefore,
  productsOf,
  Recipes,
  roundNano,
  salesByTime,
  sumBy,
  sumMix,
  valueOfFigures,
} from '@coffee/domain';
import type {
  CostRise,
  ItemUse,
  MixMenu,
  Period,
  Product,
  ProductsReport,
  SoldProduct,
} from '@coffee/domain';
import {usedIn} from '../../books/ledger/days';
import {loadHistory, toMatch} from '../../books/recipes/history';
import {salesByMethod} from '../../books/sales/taxDays';
import type {CodeRow} from '../../db/tables';
import {Tallies} from '../../db/tallies';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

const NO_USES = new Map<string, ItemUse>();

interface Catalogue extends MixMenu {
  rows: CodeRow[];
}

async function loadCatalogue({db, shop}: ShopScope): Promise<Catalogue> {
  const namesIn = async (
    table: 'options' | 'categories',
  ): Promise<Map<string, {name: string}>> => {
    const rows = await db
      .selectFrom(table)
      .select(['id', 'name'])
      .where('shop', '=', shop.key)
      .execute();
    return new Map(rows.map(row => [row.id, row]));
  };
  const products = await db
    .selectFrom('products')
    .select(['id', 'name', 'categoryId', 'sizes'])
    .where('shop', '=', shop.key)
    .execute();
  const matches = await db
    .selectFrom('matches')
    .selectAll()
    .where('shop', '=', shop.key)
    .execute();
  return {
    products: new Map(
      products.map(row => [
        row.id,
        {...row, sizes: JSON.parse(row.sizes) as Product['sizes']},
      ]),
    ),
    options: await namesIn('options'),
    categories: await namesIn('categories'),
    matches: matches.map(toMatch),
    rows: await db
      .selectFrom('codes')
      .selectAll()
      .where('shop', '=', shop.key)
      .where('kind', '<>', 'item')
      .orderBy('id')
      .orderBy('kind')
      .orderBy('part')
      .execute(),
  };
}

async function productsIn(
  {db, shop}: ShopScope,
  period: Period,
  catalogue: Catalogue,
  uses: ReadonlyMap<string, ItemUse>,
): Promise<SoldProduct[]> {
  const sold = await new Tallies(db, shop.key, 'sold').totalFor(period);
  const costs = await new Tallies(db, shop.key, 'cost').totalFor(period);
  const rows = catalogue.rows.flatMap(
    ({code, kind, id, part, name, partName}) => {
      const [qty = 0, sales = 0, tax = 0] = sold.get(code) ?? [];
      const cost = valueOfFigures(costs.get(code));
      return kind !== 'item' && (qty || sales || cost)
        ? {kind, id, part, name, partName, qty, sales, tax, cost}
        : [];
    },
  );
  const used = sumBy([...uses.values()], use => roundNano(use.cost));
  return productsOf(rows, catalogue, used);
}

async function costRises(
  scope: ShopScope,
  ...uses: Parameters<typeof dearerItems>
): Promise<Map<string, CostRise>> {
  const dearer = dearerItems(...uses);
  const ids = dearer.map(rise => rise.itemId);
  const items = await findRows(scope, 'stockItems', ids);
  const rises = new Map<string, CostRise>();
  for (const rise of dearer) {
    const item = items.get(rise.itemId);
    if (item)
      rises.set(item.id, {...rise, itemName: item.name, unit: item.unit});
  }
  return rises;
}

export async function productsReport(
  scope: ShopScope,
  period: Period,
): Promise<ProductsReport> {
  const {db, shop, now} = scope;
  const catalogue = await loadCatalogue(scope);

  const earlier = periodBefore(period, localDate(now, shop.timeZone));
  const [uses = NO_USES, usesBefore = NO_USES] = await usedIn(scope, [
    period,
    earlier,
  ]);
  const products = await productsIn(scope, period, catalogue, uses);
  const rises = await costRises(scope, uses, usesBefore);
  if (rises.size > 0) {
    const before = await productsIn(scope, earlier, catalogue, usesBefore);
    const shares = new Map(before.map(one => [one.productId, one.marginShare]));
    const ids = [...catalogue.products.keys(), ...catalogue.options.keys()];
    const recipes = new Recipes(await loadHistory(scope, ids));
    for (const product of products) {
      const share = shares.get(product.productId) ?? null;
      product.marginFall = marginFallOf(product, share, rises, recipes);
    }
  }

  const hours = await new Tallies(db, shop.key, 'hours').totalFor(period);
  const methods = await salesByMethod(scope, period);
  return {
    ...sumMix(products),
    products,
    categories: categoriesOf(products, catalogue),
    ...salesByTime(hours),
    paymentMethods: methods.flatMap(({paymentMethod, orderCount, sales}) =>
      orderCount > 0 ? {paymentMethod, orderCount, sales} : [],
    ),
  };
}
