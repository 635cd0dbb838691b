import type {ReplyOf} from '@coffee/domain';
import {sameValue} from '../../utils/sameValue';
import {KeptError} from '../api/ApiError';
import type {Clock} from '../api/clock';
import {specOf} from '../api/routes';
import type {Args, ArgsOf, EditRoute, RecordRoute} from '../api/routes';
import type {Surroundings} from './area';
import {rulesOf} from './areas';
import {changesNothing, draftEdit, type Typed} from './drafting';
import {
  fieldsOf,
  isCreate,
  isPatch,
  isSameRecord,
  siblingOf,
  targetOf,
  withArgs,
  type Edit,
} from './edit';
import type {Outbox} from './outbox';
import {inCurrency} from './request';
import type {Sender} from './sender';
import {recordAfter} from './view';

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
  outbox: Outbox;
  sender: Sender;
  clock: Clock;
  newId: () => string;
}

/** A save that ended in an error, and the edit that it made. */
interface Attempt extends Typed {
  edit: Edit;
}

/** The refused edit with the owner's correction in it, if `edit` is that. */
function corrected(refused: Edit | undefined, edit: Edit): Edit | undefined {
  if (!refused?.problem || refused.tried || !isSameRecord(refused, edit))
    return;
  if (!isPatch(edit) && edit.route !== refused.route) return;
  return {
    ...withArgs(inCurrency(refused, edit.currency ?? ''), fieldsOf(edit)),
    items: {...refused.items, ...edit.items},
    problem: undefined,
  };
}

function folded(last: Edit | undefined, edit: Edit): Edit | undefined {
  if (!last || last.tried || last.done || last.problem) return;
  return rulesOf(edit).foldInto?.(edit, last);
}

/** Null for each field of an earlier edit that a patch can empty. */
const emptied = (earlier: Edit, patch: EditRoute): Args =>
  Object.fromEntries(
    Object.keys(fieldsOf(earlier))
      .filter(
        name =>
          specOf(patch).body?.safeParse({version: 1, [name]: null}).success,
      )
      .map(name => [name, null]),
  );

/**
 * Gives one form its `save`. It remembers the attempts that failed, so that Retry, with the same
 * or with changed input, ends in one record whether or not they reached the server.
 */
export function createSave(
  {outbox, sender, clock, newId}: SavingParts,
  surroundings: () => Surroundings,
): Save {
  let attempts: Attempt[] = [];

  const draft = (typed: Typed): Edit =>
    draftEdit(typed, {key: newId(), at: clock.stamp()}, surroundings());
  const beingCorrected = (): Edit | undefined =>
    outbox.find(outbox.state.getState().correcting);

  /** The edits that turn an attempt which may have happened into what the form now holds. */
  function amend(earlier: Edit, typed: Typed): Edit[] {
    const record = recordAfter(earlier, surroundings());
    if (isPatch(typed)) return [draft({...typed, record})];
    if (!isCreate(typed)) return [draft(typed)];
    const patch = siblingOf(earlier, 'patch');
    if (patch) {
      const input = {...emptied(earlier, patch), ...fieldsOf(draft(typed))};
      return [draft({route: patch, input, record})];
    }
    const undo = siblingOf(earlier, 'delete');
    const anew = draft({...typed, input: {...typed.input, id: newId()}});
    return undo ? [draft({route: undo, input: {}, record}), anew] : [anew];
  }

  /** Stores edits in place of any that are `replaced`, and gives the last as it is stored. */
  async function add(
    edits: Edit[],
    replaced: Edit[] = [],
  ): Promise<Edit | undefined> {
    let key = '';
    await outbox.change(all => {
      const list = all.filter(edit => !replaced.includes(edit));
      for (const edit of edits) {
        const last = list.at(-1);
        const merged = corrected(beingCorrected(), edit) ?? folded(last, edit);
        key = (merged ?? edit).key;
        if (merged) list[list.findIndex(one => one.key === key)] = merged;
        else list.push({...edit, seq: (last?.seq ?? 0) + 1});
      }
      return list;
    });
    return outbox.find(key);
  }

  /** Gives the edit to wait for, or none where the form changes nothing. */
  async function store(typed: Typed): Promise<Edit | undefined> {
    const last = attempts.at(-1);
    const held = attempts.flatMap(({edit}) => outbox.find(edit.key) ?? []);
    // The form still has the input of an attempt that has been refused since.
    const refused = held.filter(
      edit => edit.problem && !edit.tried && edit !== beingCorrected(),
    );
    const kept = held.findLast(edit => !refused.includes(edit));
    if (
      last &&
      sameValue(last.input, typed.input) &&
      !held.some(edit => edit.problem)
    ) {
      return outbox.find(last.edit.key) ?? add([{...last.edit, tried: false}]);
    }
    const id = typed.input.id ?? (last ? targetOf(last.edit).id : newId());
    const whole = isCreate(typed)
      ? {...typed, input: {...typed.input, id}}
      : typed;
    const edits = (kept ? amend(kept, whole) : [draft(whole)]).filter(
      edit =>
        corrected(beingCorrected(), edit) ||
        !changesNothing(edit, surroundings()),
    );
    return (await add(edits, refused)) ?? kept;
  }

  return (async (route: EditRoute, input: Args, record?: Args) => {
    const id = record?.id ?? input.id;
    attempts = attempts.filter(
      earlier =>
        earlier.route === route &&
        earlier.record?.version === record?.version &&
        (earlier.record?.id ?? earlier.input.id) === id,
    );
    const edit = await store({route, input, record});
    if (!edit) return {id, reply: record};
    const {reply, error} = edit.done ? {} : await sender.outcomeOf(edit.key);
    attempts = error ? [...attempts, {route, input, record, edit}] : [];
    if (!error) return {id: targetOf(edit).id, reply};
    const isKept = (): boolean => {
      const stored = outbox.find(edit.key);
      return !!stored && (!stored.problem || !!stored.tried);
    };
    throw isKept() ? new KeptError(error, isKept) : error;
  }) as Save;
}
