import {describeFields, fieldErrors, recordsNamed} from '@coffee/domain';
import {changedFields} from '../../utils/changedFields';
import {sameValue} from '../../utils/sameValue';
import {ApiError} from '../api/ApiError';
import {specOf, takes, type Args, type EditRoute} from '../api/routes';
import {fieldsIn} from '../api/schemas';
import type {Surroundings} from './area';
import {rulesOf} from './areas';
import {editSpecOf, fieldsOf, isPatch, targetOf, withArgs} from './edit';
import type {Edit} from './edit';
import {recordAfter} from './view';

/** What a form hands over. */
export interface Typed {
  route: EditRoute;
  input: Args;
  /** The record that the form was opened with. */
  record?: Args;
}

const only = (fields: Args, names: string[]): Args =>
  Object.fromEntries(
    names.filter(n => fields[n] !== undefined).map(n => [n, fields[n]]),
  );

function argsOf({route, input, record}: Typed): Args {
  if (!record) return input;
  // A field that is no part of the record, such as `applyFrom`, is always sent.
  const held = only(record, fieldsIn(specOf(route).response));
  const target = ['id', 'version'].filter(name => takes(route, name));
  return {
    ...(isPatch({route}) ? changedFields(input, held) : input),
    ...only(record, target),
  };
}

function itemsSeen(edit: Edit, {items, keepers}: Surroundings): Edit['items'] {
  const spec = editSpecOf(edit);
  const named = [
    {kind: spec.record, id: targetOf(edit).id ?? ''},
    ...recordsNamed(spec, edit.args),
    ...recordsNamed(spec, edit.record),
  ];
  return Object.fromEntries(
    named.flatMap(({kind, id}) => {
      const item = kind === 'item' && items().get(id);
      return item ? [[id, {...item, keepers: keepers().get(id)}]] : [];
    }),
  );
}

/** What the server would refuse for its shape is refused now, while the form is still open. */
function check(edit: Edit): void {
  const result = specOf(edit.route).body?.safeParse(edit.args);
  if (!result || result.success) return;
  const fields = fieldErrors(result.error);
  const message = describeFields(fields);
  throw new ApiError({code: 'invalid', message, fields}, 400);
}

/** Makes a form's input into an edit. A patch gets only the fields that the owner changed. */
export function draftEdit(
  typed: Typed,
  stamp: Pick<Edit, 'key' | 'at'>,
  around: Surroundings,
): Edit {
  const {route, input, record} = typed;
  const {id: shopId, currency} = around.shop;
  const args = argsOf(typed);
  const bare = {...stamp, shopId, currency, route, args, record} as Edit;
  const prepared = rulesOf(bare).prepare?.(bare, around.shop) ?? bare;
  // Where an unchanged field is needed after all, the form's value stands, not a default.
  const filledIn = Object.keys(prepared.args).filter(name => !(name in args));
  const edit = withArgs(prepared, only(input, filledIn));
  check(edit);
  return {...edit, items: itemsSeen(edit, around)};
}

/** Even a patch without fields can have an effect: a delivery's replaces its expense. */
export const changesNothing = (edit: Edit, around: Surroundings): boolean =>
  isPatch(edit) &&
  Object.keys(fieldsOf(edit)).length === 0 &&
  sameValue(
    {...recordAfter(edit, around), waiting: null},
    {...edit.record, waiting: null},
  );
