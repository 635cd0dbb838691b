import type {SoldLine} from '../menu/writeOffs';
import {nameKey} from '../text';

/**
 * A row of the product mix: a product's lines in one size, or those with one option. It is named
 * as the service named it, so that a later match or rename changes no stored total.
 */
export interface MixRow {
  kind: 'size' | 'option';
  /** The product's, or empty for sales with no product. */
  id: string;
  /** The size's `nameKey`, empty for none, or the option's id. */
  part: string;
  /** What the service first called them, for use where the menu does not have them. */
  name: string;
  partName: string;
}

export const NO_PRODUCT: MixRow = {
  kind: 'size',
  id: '',
  part: '',
  name: '',
  partName: '',
};

/** The rows that a line counts in: its size's first, then one for each option. */
export function mixRowsOf({
  productId: id,
  name,
  size,
  options,
}: SoldLine): MixRow[] {
  const own: MixRow = id
    ? {
        kind: 'size',
        id,
        part: size ? nameKey(size) : '',
        name,
        partName: size ?? '',
      }
    : NO_PRODUCT;
  const rows = [own];
  for (const {optionId: part, name: partName} of options ?? []) {
    if (!rows.some(row => row.kind === 'option' && row.part === part))
      rows.push({...own, kind: 'option', part, partName});
  }
  return rows;
}
