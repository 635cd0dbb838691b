import {recordsNamed} from '@coffee/domain';
import type {EditSpec} from '@coffee/domain';
import {invalid, Refusal} from '../errors';
import {findRows} from './records';
import type {ShopScope} from './shop';

/**
 * Refuses an edit that names a stock item which is not this shop's, or whose figures were
 * typed in a unit or currency that has changed since.
 */
export async function checkEdit(
  scope: ShopScope,
  edit: EditSpec | undefined,
  body: unknown,
): Promise<void> {
  // A shop's own `currency` is the field being set.
  if (!edit || !body || edit.record === 'shop') return;
  const {currency} = body as {currency?: string};
  if (currency && currency !== scope.shop.currency) {
    throw new Refusal(
      'currency_changed',
      `This was typed in ${currency}, but the shop now uses ${scope.shop.currency}. Check the amounts and save it again.`,
    );
  }
  const named = recordsNamed(edit, body).filter(({kind}) => kind === 'item');
  const items = await findRows(
    scope,
    'stockItems',
    named.map(({id}) => id),
  );
  const fields: Record<string, string> = {};
  for (const {id, field, unit} of named) {
    const item = items.get(id);
    if (!item) throw invalid(field, 'This stock item does not exist');
    if (unit && unit !== item.unit) {
      fields[field] =
        `${item.name} was typed in ${unit}, but is now kept in ${item.unit}. Check the quantity and save it again.`;
    }
  }
  const [message] = Object.values(fields);
  if (message) throw new Refusal('unit_changed', message, {fields});
}
