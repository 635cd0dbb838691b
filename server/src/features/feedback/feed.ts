import {feedbackInput, isNegative} from '@coffee/domain';
import type {FeedResult} from '@coffee/domain';
import {Intake} from '../../books/feed/intake';
import {findNamed, unknownStaff} from '../../books/feed/matches';
import {storeFeedback} from '../../books/sales/ratings';
import {findRows} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {allStaff} from '../staff/staff';
import {alertLowRatings, followRatings} from './lowRatings';
import {applyMessage} from './messages';
import type {KnownRating, RatingState} from './messages';
import {forgetWithdrawals, withdraw} from './withdrawals';

/** Takes in ratings and their corrections, whether or not their orders have arrived. */
export async function takeFeedback(
  scope: WriteScope,
  feedback: readonly unknown[],
  beside: object = {},
): Promise<FeedResult> {
  const intake = new Intake(scope, 'feedback', feedbackInput, feedback, beside);
  const ids = intake.records.map(({id}) => id);
  const stored = await findRows(scope, 'feedback', ids);
  const erased = await findRows(scope, 'withdrawnRatings', ids);
  const named = await findNamed(
    scope,
    'staff',
    intake.records.map(({staffId}) => staffId),
  );
  const changed = new Map<string, RatingState>();
  function known(id: string): KnownRating | undefined {
    const row = stored.get(id) ?? erased.get(id);
    return changed.get(id) ?? (row && {...row, withdrawn: erased.has(id)});
  }
  intake.each((input, reading) => {
    const next = applyMessage(scope.shop, known(input.id), input, reading);
    if (next) changed.set(next.id, next);
    if (input.staffId && !named.has(input.staffId))
      reading.warn(unknownStaff(input.staffId));
  });

  const changes = [...changed.values()].map(({withdrawn, ...row}) => ({
    withdrawn,
    row,
    before: stored.get(row.id),
  }));
  const gone = changes.filter(({withdrawn}) => withdrawn);
  await withdraw(scope, gone);
  const standing = changes.filter(({withdrawn}) => !withdrawn);
  const orders = await findRows(
    scope,
    'orders',
    standing.map(({row}) => row.orderId),
  );
  const rows = await storeFeedback(scope, standing, orders);
  await forgetWithdrawals(
    scope,
    rows.flatMap(({id}) => (erased.has(id) ? id : [])),
  );
  const staff = await allStaff(scope);
  await followRatings(
    scope,
    {
      revised: rows.filter(({id}) => stored.has(id)),
      withdrawn: gone.map(({row}) => row.id),
    },
    staff,
  );
  await alertLowRatings(
    scope,
    rows.filter(({id}) => !isNegative(stored.get(id)?.rating ?? Infinity)),
    staff,
  );
  return intake.finish();
}
