import {recordsNamed, retyped} from '@coffee/domain';
import {holds} from '../../utils/holds';
import {specOf, takes, type Args} from '../api/routes';
import {fieldsIn} from '../api/schemas';
import {editSpecOf, fieldsOf, type Edit} from './edit';

/** The currency that an edit's figures depend on. A new name or a switch depends on none. */
export const currencyOf = (edit: Edit): string | undefined =>
  editSpecOf(edit).record !== 'shop' &&
  takes(edit.route, 'currency') &&
  holds(fieldsOf(edit), value => typeof value === 'number')
    ? edit.currency
    : undefined;

/** An edit as it reads in the shop's present currency: 500.00 becomes 500, not 50,000. */
export function inCurrency(edit: Edit, currency: string): Edit {
  const {currency: typed = currency} = edit;
  if (typed === currency) return edit;
  return {...edit, args: retyped(edit.args, typed, currency), currency} as Edit;
}

function withUnitAt(value: unknown, path: string[], unit: string): unknown {
  const [step, ...rest] = path;
  const holder = value as Args;
  if (step === undefined) return {...holder, unit};
  return Object.assign(Array.isArray(value) ? [...value] : {...holder}, {
    [step]: withUnitAt(holder[step], rest, unit),
  });
}

/** What is sent for an edit: its fields, and the currency and units that they were typed in. */
export function requestOf(edit: Edit): Args {
  let request: unknown = {...edit.args, shopId: edit.shopId};
  // An edit stored in format 1 may have been sent already, and must be repeated as it was.
  if (!edit.currency) return request as Args;
  const {body} = specOf(edit.route);
  for (const named of recordsNamed(editSpecOf(edit), edit.args)) {
    const unit = named.unit ?? edit.items[named.id]?.unit;
    const path = named.field.split('.').slice(0, -1);
    if (unit && fieldsIn(body, path).includes('unit')) {
      request = withUnitAt(request, path, unit);
    }
  }
  const currency = currencyOf(edit);
  return {...(request as Args), ...(currency && {currency})};
}
