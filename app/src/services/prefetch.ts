import {lastDays, localDate, periodAround, periodBefore} from '@coffee/domain';
import {FEEDBACK_PAGE, RATING_DAYS, TO_REVIEW} from '../config';
import type {ArgsOf, ReadRoute} from './api/routes';
import {engine} from './engine';
import {queryClient} from './queries';
import {readQuery} from './readQuery';
import type {Read} from './sync/snapshot';
import type {Workspace} from './sync/workspace';

/** Only reads that have gone out of date are made again, and no more often than this. */
const EVERY = 10_000;

/** What a delivery, a count, an expense, a menu edit or a review needs when there is no network. */
function neededOffline(shopId: string, today: string): Read[] {
  const read = <N extends ReadRoute>(
    route: N,
    args: ArgsOf<N>,
    all = false,
  ): Read => ({route, args: {...args, shopId}, all});
  const month = periodAround('month', today);
  return [
    read('listCounts', {status: 'draft'}),
    read('getPurchasing', {}),
    read('getRecentCounts', {}),
    read('listCategories', {}, true),
    read('listProducts', {}, true),
    read('listOptions', {}, true),
    read('listDeliveries', {}),
    read('listDeliveries', {owed: true}, true),
    read('listReturns', {}),
    read('listCounts', {lines: false}),
    read('getUsageReport', {}),
    read('listSuppliers', {}, true),
    read('listPurchaseOrders', {}, true),
    ...(['day', 'week', 'month'] as const).flatMap(kind => [
      read('getFinanceReport', periodAround(kind, today)),
      read('listTransactions', {...periodAround(kind, today), sales: false}),
    ]),
    read('listTransactions', {type: 'expense'}),
    read('listTransactions', {...periodAround('day', today), type: 'sale'}),
    read('listSeries', {}, true),
    read('listBatches', {}),
    read('getUsualWaste', {}),
    read('getProfitReport', month),
    read('getProfitReport', periodBefore(month, today)),
    read('listStaff', {}, true),
    read('listNotes', {}, true),
    read('listFeedback', TO_REVIEW),
    read('listFeedback', {limit: FEEDBACK_PAGE}),
    read('getRatingsReport', {}),
    read('getRatingsReport', {negative: true, reviewed: false}),
    read('getReasonsReport', lastDays(RATING_DAYS, today)),
    read('listShifts', {}),
    read('getBaristasReport', lastDays(RATING_DAYS, today)),
  ];
}

/** Keeps those reads on the disk, before their screens are opened. Gives a function that stops it. */
export function keepReady(
  workspace: Workspace,
  shopId: string,
  zone: string,
): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function load(): Promise<void> {
    const today = localDate(engine.clock.now(), zone);
    for (const read of neededOffline(shopId, today)) {
      if (stopped || !engine.connection.isOnline()) break;
      const query = readQuery(workspace, read);
      await queryClient.prefetchQuery({...query, staleTime: Infinity});
    }
    if (!stopped) timer = setTimeout(load, EVERY);
  }

  load();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
