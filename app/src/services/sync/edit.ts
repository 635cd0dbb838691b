import type {ErrorBody, ReplyOf, StockItem} from '@coffee/domain';
import {specOf} from '../api/routes';
import type {ArgsOf, EditRoute, RecordRoute} from '../api/routes';

export type SeenItem = Pick<
  StockItem,
  'name' | 'unit' | 'balance' | 'avgCost' | 'lastCountedAt'
>;

interface Queued {
  /** The idempotency key. */
  key: string;
  seq: number;
  shopId: string;
  /** When the owner saved it, on the server's clock. */
  at: number;
  /** The stock items that it names, as the owner saw them then. */
  items: Record<string, SeenItem>;
  /** It may have reached the server, so it must be sent again exactly as it is. */
  tried?: boolean;
  /** How often in a row the server has failed on it. */
  failures?: number;
  /** Why it waits for the owner. */
  problem?: ErrorBody;
  /** Set once the server has it. It stays a while, to be laid over reads cached before that. */
  done?: {revision: number; version?: number};
}

export type Edit<N extends EditRoute = EditRoute> = N extends unknown
  ? Queued & {
      route: N;
      args: ArgsOf<N>;
      /** The record as the owner saw it before the edit. */
      record: N extends RecordRoute ? ReplyOf<N> : undefined;
    }
  : never;

/** What an edit is about and the version it builds on, where it has them. */
export const targetOf = (edit: Edit): {id?: string; version?: number} =>
  edit.args as {id?: string; version?: number};

export const withArgs = <E extends Edit>(edit: E, args: object): E => ({
  ...edit,
  args: {...edit.args, ...args},
});

export const isCreate = (edit: Edit): boolean =>
  specOf(edit.route).status === 201;
export const isDelete = (edit: Edit): boolean =>
  specOf(edit.route).method === 'DELETE';

/** The fields that an edit sets. */
export function fieldsOf<E extends Edit>(
  edit: E,
): Omit<E['args'], 'id' | 'version' | 'shopId'> {
  return Object.fromEntries(
    Object.entries(edit.args).filter(
      ([name, value]) =>
        value !== undefined && !['id', 'version', 'shopId'].includes(name),
    ),
  ) as Omit<E['args'], 'id' | 'version' | 'shopId'>;
}

export const photoOf = (edit: Edit): string | undefined =>
  (edit.args as {photoUrl?: string | null}).photoUrl ?? undefined;

/** Whether `edit` makes sense only after `earlier`. */
export function dependsOn(edit: Edit, earlier: Edit): boolean {
  const {id} = targetOf(earlier);
  if (id === undefined) return false;
  if (targetOf(edit).id === id) return true;
  const changesUnit =
    earlier.route === 'updateStockItem' &&
    (earlier.args.unit ?? earlier.record.unit) !== earlier.record.unit;
  return (
    (isCreate(earlier) || changesUnit) && JSON.stringify(edit.args).includes(id)
  );
}

/** The keys of the edits that cannot go: those with a problem, and whatever depends on them. */
export function stuckKeys(edits: readonly Edit[]): Set<string> {
  const stuck: Edit[] = [];
  for (const edit of edits) {
    if (edit.done) continue;
    if (edit.problem || stuck.some(earlier => dependsOn(edit, earlier))) {
      stuck.push(edit);
    }
  }
  return new Set(stuck.map(edit => edit.key));
}

/** Moves an edit's version past this device's own earlier edits of the same record. */
export function withChainedVersion(edit: Edit, edits: readonly Edit[]): Edit {
  const {id, version: seen} = targetOf(edit);
  if (seen === undefined) return edit;
  let version = seen;
  for (const earlier of edits) {
    const target = targetOf(earlier);
    if (
      earlier.done?.version &&
      target.id === id &&
      target.version === version &&
      // A delivery and its expense share an id.
      collectionOf(earlier) === collectionOf(edit)
    ) {
      version = earlier.done.version;
    }
  }
  return withArgs(edit, {version});
}

export const collectionOf = (edit: Edit): string | undefined =>
  specOf(edit.route).path.split('/')[3];
