import type {Keeper, ReplyOf, Shop, StockItem} from '@coffee/domain';
import type {Args, ArgsOf, EditRoute, ReadRoute} from '../api/routes';
import type {Edit} from './edit';

export interface Surroundings {
  shop: Shop;
  /** Every stock item, with all waiting edits laid over it. */
  items: () => ReadonlyMap<string, StockItem>;
  /** The storage areas that keep each item, likewise. */
  keepers: () => ReadonlyMap<string, Keeper[]>;
}

/** Lays one edit over a read that does not reflect it yet. It returns `data` itself where it changes nothing. */
export type Overlay<N extends ReadRoute> = (
  data: ReplyOf<N>,
  edit: Edit,
  context: Surroundings & {args: ArgsOf<N>; isFirstPage: boolean},
) => ReplyOf<N>;

export type Overlays = {[N in ReadRoute]?: Overlay<N>};

/** Lays all the edits that a read lacks over it at once. It returns `data` itself where it changes nothing. */
export type Projection<N extends ReadRoute> = (
  data: ReplyOf<N>,
  edits: readonly Edit[],
  context: Surroundings & {args: ArgsOf<N>; isFirstPage: boolean},
) => ReplyOf<N>;

/** How to answer a read that was never made on this device, from the cached answers of another. */
export interface StandIn {
  from: ReadRoute;
  pick: (
    cached: {data: unknown; args: Args; isFirstPage: boolean},
    wanted: Args,
  ) => unknown;
}

export interface EditRules<N extends EditRoute> {
  /** Completes an edit as it is saved, with the device's time for instance. */
  prepare?: (edit: Edit<N>, shop: Shop) => Edit<N>;
  /** Folds the edit into the one before it, which has not been sent. */
  foldInto?: (edit: Edit<N>, last: Edit) => Edit | undefined;
  /** Whether it can go on top of a newer record without asking. By default a patch or a deletion can, if nothing that the owner can edit has changed. */
  mergesWith?: (edit: Edit<N>, current: ReplyOf<N>) => boolean;
  /** Whether it holds input that no form keeps, so that it stays in the outbox whatever the answer. */
  isOnlyCopy?: (edit: Edit<N>) => boolean;
}

/** How one part of the app behaves while its edits wait. */
export interface Area {
  overlays?: Overlays;
  /** They run after the `overlays`. */
  projections?: {[N in ReadRoute]?: Projection<N>};
  standIns?: {[N in ReadRoute]?: StandIn};
  /** What a read about a record gives before that record exists. */
  blanks?: {[N in ReadRoute]?: (args: ArgsOf<N>) => ReplyOf<N> | undefined};
  rules?: {[N in EditRoute]?: EditRules<N>};
}
