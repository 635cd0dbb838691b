import {amountOf, gapOfNotice, isBooked} from '@coffee/domain';
import type {FeedNotice, MenuGap, OrderLine} from '@coffee/domain';
import {findNamed} from '../../books/feed/matches';
import {loadRecipes} from '../../books/recipes/history';
import {refundsIn} from '../../books/sales/orderRows';
import type {OrderRow} from '../../db/tables';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

/** Finds the notices of one kind whose cause is gone. */
type Cured = (scope: ShopScope, notices: FeedNotice[]) => Promise<FeedNotice[]>;

/** An order's line that would meet the gap. */
const lineWith = ({kind, sent, name, productId}: MenuGap): OrderLine => ({
  productId: kind === 'product' ? sent : productId,
  name,
  size: kind === 'size' ? sent : null,
  options: kind === 'option' ? [{optionId: sent, name}] : null,
  qty: 1,
  price: 0,
});

const nowOnMenu: Cured = async (scope, notices) => {
  const gaps = notices.flatMap(notice => gapOfNotice(notice) ?? []);
  const recipes = await loadRecipes(scope, gaps.map(lineWith));
  return notices.filter(notice => {
    const gap = gapOfNotice(notice);
    return (
      gap && !recipes.check([lineWith(gap)]).some(({kind}) => kind === gap.kind)
    );
  });
};

const nowKnown =
  (code: string, kind: 'staff' | 'shifts'): Cured =>
  async (scope, notices) => {
    const unknown = notices.filter(notice => notice.code === code);
    const named = await findNamed(
      scope,
      kind,
      unknown.map(({subject}) => subject),
    );
    return unknown.filter(({subject}) => named.has(subject));
  };

/** For each warning that a later message can put right: whether it has, for one order. */
const PUT_RIGHT: Record<
  string,
  ((order: OrderRow, subject: string) => boolean) | undefined
> = {
  never_completed: isBooked,
  cancelled_after_completion: order =>
    amountOf(refundsIn(order)) === order.total,
  unknown_staff: (order, staffId) => order.staffId !== staffId,
  unknown_shift: (order, shiftId) => order.shiftId !== shiftId,
};

const nowPutRight: Cured = async (scope, notices) => {
  const fullyListed = notices.filter(
    ({feed, code, count, recordIds}) =>
      feed === 'orders' && PUT_RIGHT[code] && count === recordIds.length,
  );
  const orders = await findRows(
    scope,
    'orders',
    fullyListed.flatMap(({recordIds}) => recordIds),
  );
  return fullyListed.filter(({code, subject, recordIds}) =>
    recordIds
      .flatMap(id => orders.get(id) ?? [])
      .every(order => PUT_RIGHT[code]?.(order, subject)),
  );
};

const CURES = [
  nowOnMenu,
  nowKnown('unknown_staff', 'staff'),
  nowKnown('unknown_shift', 'shifts'),
  nowPutRight,
];

/** Leaves out the notices whose cause the owner or the service has put right since. */
export async function withoutCured(
  scope: ShopScope,
  notices: FeedNotice[],
): Promise<FeedNotice[]> {
  let standing = notices;
  for (const findCured of CURES) {
    const cured = await findCured(scope, standing);
    standing = standing.filter(notice => !cured.includes(notice));
  }
  return standing;
}
