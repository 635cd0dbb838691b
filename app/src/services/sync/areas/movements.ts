import {toMovement} from '@coffee/domain';
import type {LedgerEntry, Movement, Page, Shop} from '@coffee/domain';
import type {ArgsOf} from '../../api/routes';
import type {Area} from '../area';
import type {Edit} from '../edit';
import {collection, emptyPage, inRange} from './collection';
import {ledgersAfter, type Projected} from './ledger';

const matches = (
  {itemId, kind, date}: Movement,
  args: ArgsOf<'listMovements'>,
): boolean =>
  itemId === (args.itemId ?? itemId) &&
  kind === (args.kind ?? kind) &&
  inRange(date, args);

const newestFirst = (a: Movement, b: Movement): number =>
  Date.parse(b.at) - Date.parse(a.at);

const isUndoneBy = (reversal: Movement, one: Movement): boolean =>
  !one.reversed &&
  (one.refId ?? one.id) === reversal.refId &&
  one.itemId === reversal.itemId &&
  one.at === reversal.at;

/** A history, newest first, with what an item's projected ledger adds to it. */
function withLedger(
  history: Movement[],
  {late, recent, waiting}: Projected,
  shopId: string,
): Movement[] {
  function shown(entry: LedgerEntry): Movement {
    const movement = toMovement(shopId, entry);
    return {
      ...movement,
      // Places on the device are counted for each item apart.
      id: movement.refId ? `${entry.itemId} ${movement.id}` : movement.id,
      ...(late.includes(entry) && {balanceAfter: null}),
      ...(waiting.has(entry.refId) && {waiting: true}),
    };
  }
  // What settles a late move belongs to a count or opening that only the server can name.
  const own = late.filter(
    ({type}) => type !== 'correction' && type !== 'clearing',
  );
  return [...own, ...recent]
    .filter(({type, qty}) => type !== 'count' || qty !== 0)
    .map(shown)
    .reduce(
      (earlier, movement) => [
        movement,
        ...earlier.map(one =>
          movement.isReversal && isUndoneBy(movement, one)
            ? {...one, reversed: true, balanceAfter: null}
            : one,
        ),
      ],
      history,
    );
}

/** A page of movements with those of some edits. It gives the same page where they add none. */
function pageWith(
  page: Page<Movement>,
  edits: readonly Edit[],
  args: ArgsOf<'listMovements'>,
  shop: Shop,
): Page<Movement> {
  let {items} = page;
  for (const [itemId, ledger] of ledgersAfter(edits, shop)) {
    if (itemId === (args.itemId ?? itemId))
      items = withLedger(items, ledger, shop.id);
  }
  if (items === page.items) return page;
  const last = page.nextCursor === null ? undefined : page.items.at(-1);
  const onPage = (one: Movement): boolean =>
    matches(one, args) && (!last || newestFirst(one, last) <= 0);
  return {...page, items: items.filter(onPage).sort(newestFirst)};
}

const history: Area = {
  overlays: {
    getMovement: (held, edit, {args, shop}) =>
      [...ledgersAfter([edit], shop).values()]
        .flatMap(ledger => withLedger(held ? [held] : [], ledger, shop.id))
        .find(({id}) => id === args.id) ?? held,
  },
  projections: {
    listMovements: (page, edits, {args, shop}) =>
      pageWith(page, edits, args, shop),
    listItemHistory: (page, edits, {args, shop}) =>
      pageWith(page, edits, {itemId: args.id}, shop),
  },
  blanks: {listItemHistory: emptyPage},
};

export const movementAreas: Area[] = [
  history,
  collection({
    list: 'listMovements',
    get: 'getMovement',
    changes: () => [],
    matches,
    order: newestFirst,
  }),
];
