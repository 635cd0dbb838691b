import type {Selectable} from 'kysely';
import type {AccountTables, ShopTable} from './accounts';
import type {AreaTables} from './areas';
import type {FeedbackTables} from './feedback';
import type {ImportTables} from './imports';
import type {MenuTables} from './menu';
import type {MixTables} from './mix';
import type {OrderingTables} from './ordering';
import type {SalesTables} from './sales';
import type {StockTables} from './stock';
import type {TeamTables} from './team';

export type * from './accounts';
export type * from './areas';
export type * from './feedback';
export type * from './imports';
export type * from './menu';
export type * from './mix';
export type * from './ordering';
export type * from './returns';
export type * from './sales';
export type * from './stock';
export type * from './team';

/**
 * Instants are milliseconds since 1970, amounts are minor units, and flags are 0 or 1.
 * Quantities are thousandths. Costs and values are billionths of a minor unit,
 * as text, since they outgrow 64 bits. Lists are JSON.
 */
export interface Tables
  extends
    AccountTables,
    FeedbackTables,
    ImportTables,
    MenuTables,
    MixTables,
    OrderingTables,
    SalesTables,
    StockTables,
    AreaTables,
    TeamTables {
  meta: {name: string; value: string};
}

export type ShopRow = Selectable<ShopTable>;
