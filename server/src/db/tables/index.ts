import type {Selectable} from 'kysely';
import type {AccountTables, ShopTable} from './accounts';
import type {SalesTables} from './sales';
import type {StockTables} from './stock';

export type * from './accounts';
export type * from './sales';
export type * from './stock';

/**
 * Instants are milliseconds since 1970, amounts are minor units, and flags are 0 or 1.
 * Quantities are thousandths. Costs and values are billionths of a minor unit,
 * as text, since they outgrow 64 bits. Lists are JSON.
 */
export interface Tables extends AccountTables, SalesTables, StockTables {
  meta: {name: string; value: string};
}

export type ShopRow = Selectable<ShopTable>;
