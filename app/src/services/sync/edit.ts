import {recordsNamed, ROUTES} from '@coffee/domain';
import type {
  EditSpec,
  ErrorBody,
  Keeper,
  ReplyOf,
  StockItem,
} from '@coffee/domain';
import {routeThat} from '../api/routes';
import type {ArgsOf, EditRoute, RecordRoute} from '../api/routes';

/** An edit stored in format 1 has only the five fields named here. */
export type SeenItem = Pick<
  StockItem,
  'name' | 'unit' | 'balance' | 'avgCost' | 'lastCountedAt'
> &
  Partial<StockItem> & {keepers?: Keeper[]};

interface Entry {
  /** The idempotency key. */
  key: string;
  seq: number;
  shopId: string;
  /** When the owner saved it, on the server's clock. */
  at: number;
  /** The stock items that it or its record names, as the owner saw them then. */
  items: Record<string, SeenItem>;
  /** The currency that it was typed in. An edit stored in format 1 has none. */
  currency?: string;
  /** It may have reached the server, so it must be sent again exactly as it is. */
  tried?: boolean;
  /** How often in a row the server has failed on it. */
  failures?: number;
  /** Why it waits for the owner. */
  problem?: ErrorBody;
  /** Set once the server has it. It stays a while, to be laid over reads cached before that. */
  done?: {tick: number; version?: number};
}

export type Edit<N extends EditRoute = EditRoute> = N extends unknown
  ? Entry & {
      route: N;
      args: ArgsOf<N>;
      /** The record as the owner saw it before the edit. */
      record: N extends RecordRoute ? ReplyOf<N> : undefined;
    }
  : never;

export const editSpecOf = ({route}: Pick<Edit, 'route'>): EditSpec =>
  ROUTES[route].edit;

export const isCreate = (edit: Pick<Edit, 'route'>): boolean =>
  editSpecOf(edit).does === 'create';
export const isPatch = (edit: Pick<Edit, 'route'>): boolean =>
  editSpecOf(edit).does === 'patch';
export const isDelete = (edit: Pick<Edit, 'route'>): boolean =>
  editSpecOf(edit).does === 'delete';

/** The route that does something else to the same kind of record. */
export const siblingOf = (
  edit: Edit,
  does: EditSpec['does'],
): EditRoute | undefined => routeThat(does, editSpecOf(edit).record);

interface Target {
  id?: string;
  version?: number;
}

/** What an edit is about and the version it builds on, where it has them. */
export function targetOf({args, record}: Edit): Target {
  const {id = (record as Target | undefined)?.id, version} = args as Target;
  return {id, version};
}

/** The id alone does not say: a delivery and its expense share one. */
export const isSameRecord = (a: Edit, b: Edit): boolean =>
  targetOf(a).id !== undefined &&
  targetOf(a).id === targetOf(b).id &&
  editSpecOf(a).record === editSpecOf(b).record;

export const withArgs = <E extends Edit>(edit: E, args: object): E => ({
  ...edit,
  args: {...edit.args, ...args},
});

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
    (isCreate(earlier) || changesUnit) &&
    recordsNamed(editSpecOf(edit), edit.args).some(named => named.id === id)
  );
}

/** The unsent edits of the same record that were made after this one. */
export const followersOf = (edit: Edit, edits: readonly Edit[]): Edit[] =>
  edits.filter(
    other => !other.done && other.seq > edit.seq && isSameRecord(other, edit),
  );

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
  const {version: seen} = targetOf(edit);
  if (seen === undefined) return edit;
  let version = seen;
  for (const earlier of edits) {
    if (isSameRecord(earlier, edit) && targetOf(earlier).version === version) {
      version = earlier.done?.version ?? version;
    }
  }
  return withArgs(edit, {version});
}
