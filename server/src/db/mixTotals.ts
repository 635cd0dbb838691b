import {
  hourOfWeek,
  mixRowsOf,
  NO_PRODUCT,
  sharesOf,
  valueAsFigures,
  valueAt,
} from '@coffee/domain';
import type {Milli, MixRow, Nano, OrderState, Shares} from '@coffee/domain';
import {codeKey, findCodes, giveCodes} from './codes';
import type {Db} from './database';
import type {ShopRow} from './tables';
import {Tallies} from './tallies';

interface Scope {
  db: Db;
  shop: Pick<ShopRow, 'key' | 'timeZone'>;
}

/** A booked order, with its total and its tax shared among its lines. */
interface SplitSale {
  order: Pick<OrderState, 'completedAt' | 'total' | 'lines'>;
  date: string;
  split: {tax: number; lines: readonly {sales: number; tax: number}[]};
}

/** The totals of what was sold, by product and by hour. */
export class SoldMix {
  readonly sold: Tallies<MixRow>;
  readonly hours: Tallies;
  private readonly rows = new Map<string, MixRow>();

  constructor(private readonly scope: Scope) {
    this.sold = new Tallies(scope.db, scope.shop.key, 'sold');
    this.hours = new Tallies(scope.db, scope.shop.key, 'hours');
  }

  count({order, date, split}: SplitSale, sign: 1 | -1): void {
    const {completedAt, total, lines} = order;
    if (completedAt === null) return;
    const hour = hourOfWeek(date, completedAt, this.scope.shop.timeZone);
    this.hours.add(date, hour, [1, total], sign);
    const add = (row: MixRow, figures: number[]): void => {
      const key = codeKey(row);
      const known = this.rows.get(key);
      if (!known) this.rows.set(key, row);
      this.sold.add(date, known ?? row, figures, sign);
    };
    if (lines.length === 0) add(NO_PRODUCT, [0, total, split.tax]);
    lines.forEach((line, i) => {
      const {sales = 0, tax = 0} = split.lines[i] ?? {};
      for (const row of mixRowsOf(line)) add(row, [line.qty, sales, tax]);
    });
  }

  async save(): Promise<void> {
    const {db, shop} = this.scope;
    const rows = [...this.rows.values()];
    await this.sold.save(await giveCodes(db, shop.key, rows));
    await this.hours.save();
  }

  /** Once every order has been counted, names the stored totals that differ. */
  async differences(): Promise<string[]> {
    const {db, shop} = this.scope;
    const codeOf = await findCodes(db, shop.key, [...this.rows.values()]);
    const sold = await this.sold.differingSpans(codeOf);
    // A sale keeps its hour when the shop's zone changes, so only the sum of the hours is known.
    const hours = await this.hours.differingSpans(Number, () => 0);
    return [
      ...sold.map(span => `Sales by product in ${span} differ from the orders`),
      ...hours.map(span => `Sales by hour in ${span} differ from the orders`),
    ];
  }
}

interface Valued {
  date: string;
  qty: Milli;
  avgCost: Nano;
  shares?: string;
}

/** The totals of what each product's lines wrote off. They follow the ledger's runs of sales. */
export class MixCosts extends Tallies {
  constructor({db, shop}: Scope) {
    super(db, shop.key, 'cost');
  }

  /** Counts an entry that comes, goes, or changes on its date. Only a run has shares, and so a cost. */
  count({old, next}: {old?: Valued; next?: Valued}): void {
    const {date} = (next ?? old) as Valued;
    const taken = sharesOf(old ? [old] : []);
    const isSameUse = old?.shares === next?.shares && old?.qty === next?.qty;
    const takes = isSameUse ? taken : sharesOf(next ? [next] : []);
    const isSameCost = old?.avgCost === next?.avgCost;
    const add = (shares: Shares, unitCost: Nano, sign: 1 | -1): void => {
      for (const [code, qty] of shares) {
        if (isSameCost && taken.get(code) === takes.get(code)) continue;
        this.add(date, code, valueAsFigures(valueAt(qty, unitCost)), sign);
      }
    };
    if (old) add(taken, old.avgCost, -1);
    if (next) add(takes, next.avgCost, 1);
  }
}
