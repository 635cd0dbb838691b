import {DAY, localDate, MINUTE} from '@coffee/domain';
import {changeShop} from '../../scope/shop';
import type {Services} from '../../services';
import {bookDue} from './series';

type OnError = (error: unknown) => void;

/**
 * Books the repeating expenses that are due in any shop. Several processes may do so at once:
 * a shop's writes take turns, and each looks again at what is due.
 */
export async function bookDueExpenses(
  services: Services,
  onError: OnError,
): Promise<void> {
  const now = services.clock();
  const shops = await services.database.read(db =>
    db
      .selectFrom('expenseSeries')
      .innerJoin('shops', 'shops.key', 'expenseSeries.shop')
      .select(eb => [
        'shops.id as shopId',
        'ownerId',
        'timeZone',
        eb.fn.min('nextDate').as('nextDate'),
      ])
      // No zone is more than a day ahead of UTC.
      .where('nextDate', '<=', localDate(now + DAY, 'UTC'))
      .groupBy(['shops.id', 'ownerId', 'timeZone'])
      .execute(),
  );
  for (const shop of shops) {
    if (shop.nextDate <= localDate(now, shop.timeZone))
      await changeShop(services, shop, ['money'], bookDue).catch(onError);
  }
}

/** Catches up now, then looks every minute. Gives a function that stops it. */
export async function keepBookingExpenses(
  services: Services,
  onError: OnError,
): Promise<() => Promise<void>> {
  const look = (): Promise<void> =>
    bookDueExpenses(services, onError).catch(onError);
  let latest = look();
  const timer = setInterval(() => (latest = latest.then(look)), MINUTE).unref();
  await latest;
  return () => {
    clearInterval(timer);
    return latest;
  };
}
