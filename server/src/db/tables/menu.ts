import type {Match, Span} from '@coffee/domain';

export interface CategoryRow {
  shop: number;
  id: string;
  name: string;
  position: number;
  version: number;
}

export interface ProductRow {
  shop: number;
  id: string;
  categoryId: string;
  name: string;
  sortKey: string;
  description: string;
  price: number;
  sizes: string;
  recipe: string;
  photoUrl: string | null;
  available: number;
  /** The latest of its rows in `taxRates`. */
  taxRate: number | null;
  version: number;
}

export interface OptionRow {
  shop: number;
  id: string;
  group: string;
  groupKey: string;
  name: string;
  sortKey: string;
  price: number;
  available: number;
  /** May still hold products that have been deleted. */
  productIds: string;
  /** JSON: what it adds and replaces. */
  usage: string;
  version: number;
}

/** A `RecipeVersion`. It outlives its product, size or option. */
export interface RecipeVersionRow {
  shop: number;
  id: string;
  size: string;
  seq: number;
  applyFrom: string | null;
  usage: string;
}

export interface MatchRow {
  shop: number;
  kind: Match['kind'];
  /** Empty unless it is a size's. */
  productId: string;
  sent: string;
  name: string;
  to: string | null;
}

/** What one product sold on one day without a recipe. */
export interface UnrecipedDayRow {
  shop: number;
  day: string;
  productId: string;
  name: string;
  qty: number;
  sales: number;
}

/** A `RateChange`, with its rate in millionths. It outlives its product. */
export interface TaxRateRow {
  shop: number;
  productId: string;
  date: string;
  rate: number | null;
}

/** What was sold and refunded on a date, or in a month or year, by one payment method at one rate. */
export interface TaxDayRow {
  shop: number;
  span: Span;
  paymentMethod: string;
  /** In millionths, or −1 where only the service knows it. */
  rate: number;
  sales: number;
  salesTax: number;
  refunds: number;
  refundTax: number;
  /** An order and its tip count under its highest rate. */
  orderCount: number;
  tips: number;
}

export interface MenuTables {
  taxRates: TaxRateRow;
  taxDays: TaxDayRow;
  categories: CategoryRow;
  products: ProductRow;
  options: OptionRow;
  recipeVersions: RecipeVersionRow;
  matches: MatchRow;
  unrecipedDays: UnrecipedDayRow;
}
