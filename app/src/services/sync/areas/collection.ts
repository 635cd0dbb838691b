import type {Page} from '@coffee/domain';
import type {
  Args,
  ArgsOf,
  ItemOf,
  ListRoute,
  ReadRoute,
} from '../../api/routes';
import type {Area, StandIn, Surroundings} from '../area';
import {fieldsOf, type Edit} from '../edit';

/** What one edit does to one record. */
export interface Change<R> {
  id: string;
  /** The record to start from where the read does not hold it; a new record, for one. */
  seen?: R;
  /** Null removes the record. */
  to: (record: R) => R | null;
}

interface Collection<L extends ListRoute, R> {
  list: L;
  get: ReadRoute;
  /** `held` is the records of the read that the edit is laid over. */
  changes: (
    edit: Edit,
    around: Surroundings,
    held: readonly R[],
  ) => Change<R>[];
  /** Whether a list read with these arguments holds the record. */
  matches?: (record: R, args: ArgsOf<L>) => boolean;
  /** The server's order. */
  order: (a: R, b: R) => number;
  /** Whether a listed record is all that `get` would give. */
  isWhole?: (record: R) => boolean;
}

export const added = <R extends {id: string}>(record: R): Change<R> => ({
  id: record.id,
  seen: record,
  to: () => record,
});

export const removed = <R>(id: string): Change<R> => ({id, to: () => null});

/** A record with the version that the server gave it for this edit. */
export const versioned = <R extends {version: number}>(
  record: R,
  edit: Edit,
): R => ({...record, version: edit.done?.version ?? record.version});

/** The change of an edit that only sets fields. */
export const patched = <R extends {id: string; version: number}>(
  edit: Edit & {record: R},
): Change<R> => ({
  id: edit.record.id,
  seen: edit.record,
  to: record => versioned({...record, ...fieldsOf(edit)}, edit),
});

/** The fields that every new record starts with. */
export const newRecord = (
  edit: Edit & {args: {id: string}},
): {id: string; shopId: string; version: number} => ({
  id: edit.args.id,
  shopId: edit.shopId,
  version: 1,
});

export const inRange = (
  date: string,
  {from = date, to = date}: {from?: string; to?: string},
): boolean => from <= date && date <= to;

export const ascending = (a: string, b: string): number =>
  Number(a > b) - Number(a < b);

export const emptyPage = (): Page<never> => ({items: [], nextCursor: null});

/** Whether a cached first page holds every record of the narrower list that is wanted. */
function covers(page: Page<object>, cached: Args, wanted: Args): boolean {
  const {from, to, limit: _, ...filters} = cached;
  const {date: oldest} = (page.items.at(-1) ?? {}) as {date?: string};
  return (
    Object.entries(filters).every(([name, value]) => wanted[name] === value) &&
    (!from || (!!wanted.from && from <= wanted.from)) &&
    (!to || (!!wanted.to && to >= wanted.to)) &&
    (page.nextCursor === null ||
      (!!oldest && !!wanted.from && oldest < wanted.from))
  );
}

/** The overlays of a list and of its single records, from what each edit does to a record. */
export function collection<
  L extends ListRoute,
  R extends {id: string} = ItemOf<L> & {id: string},
>(spec: Collection<L, R>): Area {
  const {changes, order, matches = () => true, isWhole = () => true} = spec;

  function changed(record: R, change: Change<R>, edit: Edit): R | null {
    const next = change.to(record);
    const isNews = next !== record || record === change.seen;
    return next && isNews && !edit.done ? {...next, waiting: true} : next;
  }

  function overList(
    page: Page<R>,
    edit: Edit,
    context: Surroundings & {args: ArgsOf<L>},
  ): Page<R> {
    let {items} = page;
    const last = page.nextCursor === null ? undefined : items.at(-1);
    for (const change of changes(edit, context, page.items)) {
      const index = items.findIndex(({id}) => id === change.id);
      const held = items[index];
      const before = held ?? change.seen;
      const after = before && changed(before, change, edit);
      const stays = after && matches(after, context.args);
      if (held ? after === held : !stays) continue;
      if (items === page.items) items = [...items];
      if (held && stays && order(held, after) === 0) {
        items[index] = after;
        continue;
      }
      if (held) items.splice(index, 1);
      if (!stays || (!held && last && order(after, last) > 0)) continue;
      const place = items.findIndex(other => order(after, other) <= 0);
      items.splice(place < 0 ? items.length : place, 0, after);
    }
    return items === page.items ? page : {...page, items};
  }

  // A deleted record stays, so that its screen does not turn into an error as it closes.
  const overOne = (
    held: R | undefined,
    edit: Edit,
    context: Surroundings & {args: Args},
  ): R | undefined =>
    changes(edit, context, held ? [held] : [])
      .filter(({id}) => id === context.args.id)
      .reduce((record, change) => {
        const before = record ?? change.seen;
        return (before && changed(before, change, edit)) ?? record;
      }, held);

  const narrower: StandIn['pick'] = ({data, args, isFirstPage}, wanted) => {
    const page = data as Page<R>;
    if (!isFirstPage || !covers(page, args, wanted)) return undefined;
    const items = page.items.filter(one => matches(one, wanted as ArgsOf<L>));
    return {items, nextCursor: null};
  };
  const listed: StandIn['pick'] = ({data}, {id}) =>
    (data as Page<R>).items.find(one => one.id === id && isWhole(one));

  return {
    overlays: {[spec.list]: overList, [spec.get]: overOne},
    standIns: {
      [spec.list]: {from: spec.list, pick: narrower},
      [spec.get]: {from: spec.list, pick: listed},
    },
    blanks: {[spec.list]: emptyPage, [spec.get]: () => undefined},
  };
}
