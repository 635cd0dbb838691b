import {
  DAY,
  groupBy,
  isBefore,
  mixRowsOf,
  NO_PRODUCT,
  packShares,
  Recipes,
  sharesOf,
  splitOrder,
} from '@coffee/domain';
import type {OrderLine, Usage} from '@coffee/domain';
import {insertRows} from '../../bulk';
import {codedItem, giveCodes} from '../../codes';
import type {Db} from '../../database';
import {MixCosts, SoldMix} from '../../mixTotals';
import type {MoveRow, ShopRow} from '../../tables';
import {createTables} from '../table';
import type {Migration, TableSpec} from '../table';
import type {OldRow} from './ledger';
import {PastPortions} from './pastPortions';

const TABLES: Record<string, TableSpec> = {
  codes: {
    columns: {
      shop: 'shop',
      id: 'text',
      kind: 'text',
      part: 'text',
      code: 'int',
      name: 'text',
      partName: 'text',
    },
    key: ['shop', 'id', 'kind', 'part'],
    clustered: true,
    indexes: {code: {on: ['shop', 'code'], unique: true}},
  },
  tallies: {
    columns: {shop: 'shop', kind: 'text', span: 'text', figures: 'blob'},
    key: ['shop', 'kind', 'span'],
  },
  writeOffs: {
    columns: {
      shop: 'shop',
      at: 'int',
      seq: 'int',
      item: 'int',
      date: 'text',
      refId: 'text',
      qty: 'int',
      shares: 'text?',
    },
    key: ['shop', 'at', 'seq'],
    clustered: true,
    indexes: {item: {on: ['shop', 'item', 'at', 'seq', 'qty']}},
  },
};

interface Scope {
  db: Db;
  shop: ShopRow;
}

type OldSale = Pick<OldRow, 'at' | 'seq' | 'itemId' | 'refId' | 'qty'> & {
  shares: string;
};

/** The instants that a date can cover, in any zone. */
const around = (date: string): [number, number] => [
  Date.parse(date) - DAY,
  Date.parse(date) + 2 * DAY,
];

/** Counts a date's orders by product, and stores their write-offs with each product's share. */
async function upgradeSalesOn(
  scope: Scope,
  date: string,
  portions: PastPortions,
): Promise<OldSale[]> {
  const {db} = scope;
  const shop = scope.shop.key;
  const rows = await db
    .selectFrom('orders')
    .select(['id', 'completedAt', 'total', 'tax', 'lines'])
    .where(eb => eb.and({shop, day: date}))
    .where('completedAt', 'is not', null)
    .orderBy('at')
    .execute();
  const orders = rows.map(row => ({
    ...row,
    lines: JSON.parse(row.lines) as OrderLine[],
  }));
  const sold = new SoldMix(scope);
  for (const order of orders)
    sold.count({order, date, split: splitOrder(order, () => 0)}, 1);
  await sold.save();

  const taken = await db
    .withTables<{movements: OldRow}>()
    .selectFrom('movements')
    .select(['at', 'seq', 'itemId', 'refId', 'qty'])
    .where(eb =>
      eb.and({shop, day: date, kind: 'sale_writeoff', state: 'live'}),
    )
    .where(eb => eb.between('at', ...around(date)))
    .orderBy('at')
    .orderBy('seq')
    .execute();
  const codeOf = await giveCodes(db, shop, [
    NO_PRODUCT,
    ...orders.flatMap(order => order.lines.flatMap(mixRowsOf)),
    ...taken.map(sale => codedItem(sale.itemId)),
  ]);
  const lines = new Map(orders.map(order => [order.id, order.lines]));
  const sales = [...groupBy(taken, sale => sale.refId)].flatMap(([id, own]) =>
    portions.withShares(own, lines.get(id) ?? [], codeOf),
  );
  await insertRows(
    db,
    'writeOffs',
    sales.map(({itemId, ...sale}) => ({
      ...sale,
      shop,
      date,
      item: codeOf(codedItem(itemId)),
    })),
  );
  return sales;
}

/** Gives a date's runs the shares of their sales, and counts what they cost. */
async function upgradeRunsOn(
  scope: Scope,
  date: string,
  sales: readonly OldSale[],
): Promise<void> {
  const {db, shop} = scope;
  const runs: MoveRow[] = await db
    .selectFrom('moves')
    .selectAll()
    .where(eb => eb.and({shop: shop.key, date, type: 'sale'}))
    .where(eb => eb.between('at', ...around(date)))
    .execute();
  const byItem = groupBy(sales, sale => sale.itemId);
  const costs = new MixCosts(scope);
  for (const run of runs) {
    const end = {at: run.lastAt, seq: run.lastSeq};
    const own = byItem
      .get(run.itemId)
      ?.filter(sale => !isBefore(sale, run) && !isBefore(end, sale));
    const shares = packShares(sharesOf(own ?? []), -run.qty);
    costs.count({next: {...run, avgCost: BigInt(run.avgCost), shares}});
    run.shares = shares;
  }
  await insertRows(db, 'moves', runs, {
    key: ['shop', 'at', 'seq', 'part'],
    set: ['shares'],
  });
  await costs.save();
}

async function upgradeShop(scope: Scope): Promise<void> {
  const {db, shop} = scope;
  const versions = await db
    .selectFrom('recipeVersions')
    .selectAll()
    .where('shop', '=', shop.key)
    .execute();
  const portions = new PastPortions(
    new Recipes({
      versions: versions.map(row => ({
        ...row,
        usage: JSON.parse(row.usage) as Usage,
      })),
      matches: [],
    }),
  );
  const dates = await db
    .selectFrom('orders')
    .select('day')
    .distinct()
    .where('shop', '=', shop.key)
    .orderBy('day')
    .execute();
  for (const {day} of dates)
    await upgradeRunsOn(scope, day, await upgradeSalesOn(scope, day, portions));
}

/** Gives every past sale its rows in the product mix, a date at a time. */
export const upgradeMix: Migration = async (db, engine) => {
  await createTables(db, engine, TABLES);
  for (const shop of await db.selectFrom('shops').selectAll().execute())
    await upgradeShop({db, shop});
  await db.schema.dropTable('movements').execute();
};
