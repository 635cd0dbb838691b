import {describeFields, fieldErrors} from '@coffee/domain';
import type {ReplyOf} from '@coffee/domain';
import {sameValue} from '../../utils/sameValue';
import {ApiError} from '../api/ApiError';
import type {Clock} from '../api/clock';
import {specOf} from '../api/routes';
import type {Args, ArgsOf, EditRoute, RecordRoute} from '../api/routes';
import type {Surroundings} from './area';
import {rulesOf} from './areas';
import {deliveryAfter} from './areas/effects';
import {
  collectionOf,
  fieldsOf,
  isDelete,
  targetOf,
  withArgs,
  type Edit,
  type SeenItem,
} from './edit';
import {twinsOf} from './merging';
import type {Queue} from './queue';
import type {Sender} from './sender';

type Input<N extends EditRoute> = Omit<ArgsOf<N>, 'id' | 'version' | 'shopId'>;

/** A new record gets an id if it has none. An edit takes its id and version from the record. */
export type SaveArgs<N extends EditRoute> = N extends RecordRoute
  ? [input: Input<N>, record: ReplyOf<N>]
  : [input: Input<N> & {id?: string}];

export interface Saved<N extends EditRoute> {
  id: string;
  /** The server's answer; missing where the edit waits in the outbox. */
  reply: ReplyOf<N> | undefined;
}

export type Save = <N extends EditRoute>(
  route: N,
  ...args: SaveArgs<N>
) => Promise<Saved<N>>;

export interface SavingParts {
  queue: Queue;
  sender: Sender;
  clock: Clock;
  newId: () => string;
}

const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

export function itemsNamedIn(
  value: unknown,
  {items}: Surroundings,
): Record<string, SeenItem> {
  const seen: Record<string, SeenItem> = {};
  for (const id of JSON.stringify(value).match(ID) ?? []) {
    const item = items().get(id);
    if (!item) continue;
    const {name, unit, balance, avgCost, lastCountedAt} = item;
    seen[id] = {name, unit, balance, avgCost, lastCountedAt};
  }
  return seen;
}

/** What the server would refuse for its shape is refused now, while the form is still open. */
function check(edit: Edit): void {
  const result = specOf(edit.route).body?.safeParse(edit.args);
  if (!result || result.success) return;
  const fields = fieldErrors(result.error);
  const message = describeFields(fields);
  throw new ApiError({code: 'invalid', message, fields}, 400);
}

/** The record that an edit leaves, for a further edit from the same form to build on. */
const recordAfter = (edit: Edit): object =>
  edit.route === 'createDelivery' || edit.route === 'updateDelivery'
    ? deliveryAfter(edit)
    : {shopId: edit.shopId, version: 1, ...edit.record, ...edit.args};

function withEdit(
  edits: readonly Edit[],
  edit: Edit,
  correcting: string | undefined,
): {edits: Edit[]; key: string} {
  const refused = edits.find(one => one.key === correcting && one.problem);
  const last = edits.at(-1);
  let replacement: Edit | undefined;
  if (
    refused &&
    !refused.tried &&
    !isDelete(edit) &&
    targetOf(refused).id === targetOf(edit).id &&
    collectionOf(refused) === collectionOf(edit)
  ) {
    const items = {...refused.items, ...edit.items};
    const corrected = {...refused, items, problem: undefined};
    replacement = withArgs(corrected, fieldsOf(edit));
  } else if (last && !last.tried && !last.done && !last.problem) {
    replacement = rulesOf(edit).foldInto?.(edit, last);
  }
  const next = replacement ?? {...edit, seq: (last?.seq ?? 0) + 1};
  return {
    key: next.key,
    edits: replacement
      ? edits.map(one => (one.key === next.key ? next : one))
      : [...edits, next],
  };
}

/**
 * Gives one form its `save`. It remembers an attempt that failed, so that Retry, with the same
 * or with changed input, ends in one record whether or not that attempt reached the server.
 */
export function createSave(
  {queue, sender, clock, newId}: SavingParts,
  surroundings: () => Surroundings,
): Save {
  let failed: {route: EditRoute; input: Args; edit: Edit} | undefined;

  function draft(route: EditRoute, args: Args, record?: unknown): Edit {
    const around = surroundings();
    const bare = {
      key: newId(),
      shopId: around.shop.id,
      at: clock.stamp(),
      route,
      args,
      record,
    } as Edit;
    const edit = rulesOf(bare).prepare?.(bare, around.shop) ?? bare;
    check(edit);
    return {...edit, items: itemsNamedIn([edit.args, edit.record], around)};
  }

  /** The edits that turn a create which may have happened into what the form now holds. */
  function amend(earlier: Edit, edit: Edit): Edit[] {
    const {id} = targetOf(earlier);
    const record = recordAfter(earlier);
    const update = twinsOf(earlier)?.update;
    if (update) {
      const cleared = Object.keys(fieldsOf(earlier))
        .filter(name => ['note', 'category', 'photoUrl'].includes(name))
        .map(name => [name, null]);
      const fields = {...Object.fromEntries(cleared), ...fieldsOf(edit)};
      return [draft(update, {...fields, id, version: 1}, record)];
    }
    if (earlier.route !== 'createMovement') return [edit];
    return [draft('undoMovement', {id}, record), withArgs(edit, {id: newId()})];
  }

  async function add(...edits: Edit[]): Promise<Edit> {
    let key = '';
    await queue.change(all =>
      edits.reduce((list, edit) => {
        const result = withEdit(list, edit, queue.state.getState().correcting);
        key = result.key;
        return result.edits;
      }, all),
    );
    return queue.find(key) as Edit;
  }

  function enqueue(
    route: EditRoute,
    input: Args,
    record?: Args,
  ): Promise<Edit> {
    const id = record?.id ?? input.id;
    const before =
      failed?.route === route &&
      failed.input.itemId === input.itemId &&
      (id === undefined || id === targetOf(failed.edit).id)
        ? failed
        : undefined;
    const kept = queue.find(before?.edit.key);
    if (before && !kept?.problem && sameValue(before.input, input)) {
      return kept ? Promise.resolve(kept) : add({...before.edit, tried: false});
    }
    const target = record
      ? {id, ...(route !== 'undoMovement' && {version: record.version})}
      : specOf(route).status === 201 && {
          id: id ?? (before ? targetOf(before.edit).id : newId()),
        };
    const args = {...input, ...target};
    if (!kept || kept.problem) return add(draft(route, args, record));
    if (!record) return add(...amend(kept, draft(route, args)));
    return add(draft(route, args, twinsOf(kept) ? recordAfter(kept) : record));
  }

  return (async (route: EditRoute, input: Args, record?: Args) => {
    const edit = await enqueue(route, input, record);
    const {reply, error} = edit.done ? {} : await sender.outcomeOf(edit.key);
    failed = error && {route, input, edit};
    if (!error) return {id: targetOf(edit).id, reply};
    const kept = queue.find(edit.key);
    if (!kept || kept.problem) throw error;
    const message = `${error.message} This edit is kept on this device and will be sent once.`;
    throw new ApiError({...error.body, message}, error.status);
  }) as Save;
}
