import type {MixRow} from '@coffee/domain';

/** A `MixRow`, or a stock item, with the small number that stands for it in the largest tables. */
export interface CodeRow extends Omit<MixRow, 'kind'> {
  shop: number;
  code: number;
  kind: MixRow['kind'] | 'item';
}

/** The totals of one date, month or year, in one row so that a write or a read touches few. */
export interface TallyRow {
  shop: number;
  /**
   * `sold` holds portions, sales and tax, and `cost` a value, each by the code of a `MixRow`.
   * `hours` holds orders and sales by the hour of the week.
   */
  kind: 'sold' | 'cost' | 'hours';
  span: string;
  /** A `PackedTally`. */
  figures: Buffer;
}

export interface MixTables {
  codes: CodeRow;
  tallies: TallyRow;
}
