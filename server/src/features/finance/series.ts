import {
  changedSeries,
  localDate,
  newSeries,
  nextDateProblem,
  seriesUpTo,
} from '@coffee/domain';
import type {BodyOf, Page, QueryOf, Series, SeriesState} from '@coffee/domain';
import {bookTransactions} from '../../books/money';
import {mapPage, pageRows} from '../../db/paging';
import type {SeriesRow} from '../../db/tables';
import {checkVersion, found, invalid} from '../../errors';
import {deleteRow, findCreated, findRow} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {checkPhoto} from '../photos/photos';
import {checkTax} from './transactions';

const todayOf = ({now, shop}: ShopScope): string =>
  localDate(now, shop.timeZone);

const toSeries = (scope: ShopScope, {shop: _, ...row}: SeriesRow): Series => ({
  ...row,
  shopId: scope.shop.id,
});

export const getSeries = async (
  scope: ShopScope,
  id: string,
): Promise<Series> =>
  toSeries(
    scope,
    found(await findRow(scope, 'expenseSeries', id), 'repeating expense'),
  );

export async function listSeries(
  scope: ShopScope,
  paging: QueryOf<'listSeries'>,
): Promise<Page<Series>> {
  const page = await pageRows(
    scope.db
      .selectFrom('expenseSeries')
      .selectAll()
      .where('shop', '=', scope.shop.key),
    paging,
    {by: {nextDate: 'text', id: 'text'}, direction: 'asc'},
  );
  return mapPage(page, row => toSeries(scope, row));
}

/** Books what is due and stores the series as it then stands. Both commit together, so no date is booked twice. */
async function store(
  scope: WriteScope,
  state: SeriesState,
  version: number,
): Promise<Series> {
  const {expenses, series} = seriesUpTo(state, todayOf(scope));
  await bookTransactions(scope, expenses);
  const row = {...series, shop: scope.shop.key, version};
  await scope.db
    .insertInto('expenseSeries')
    .values(row)
    .onConflict(conflict => conflict.columns(['shop', 'id']).doUpdateSet(row))
    .execute();
  return toSeries(scope, row);
}

function checked(scope: ShopScope, series: SeriesState): SeriesState {
  checkTax(series);
  const problem = nextDateProblem(series, todayOf(scope));
  if (problem) throw invalid('nextDate', problem);
  return series;
}

export async function createSeries(
  scope: WriteScope,
  input: BodyOf<'createSeries'>,
): Promise<Series> {
  const created = await findCreated(scope, 'expenseSeries', input.id);
  if (created) return toSeries(scope, created);
  await checkPhoto(scope, input.photoUrl);
  return store(scope, checked(scope, newSeries(input)), 1);
}

export async function updateSeries(
  scope: WriteScope,
  id: string,
  patch: BodyOf<'updateSeries'>,
): Promise<Series> {
  const current = await getSeries(scope, id);
  checkVersion(current, patch.version);
  const series = checked(scope, changedSeries(current, patch));
  return store(scope, series, current.version + 1);
}

export async function stopSeries(
  scope: WriteScope,
  id: string,
  version: number,
): Promise<Series> {
  const current = await getSeries(scope, id);
  checkVersion(current, version);
  await deleteRow(scope, 'expenseSeries', id);
  return current;
}

/** Books every repeating expense of a shop whose day has come. */
export async function bookDue(scope: WriteScope): Promise<void> {
  const due = await scope.db
    .selectFrom('expenseSeries')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .where('nextDate', '<=', todayOf(scope))
    .execute();
  for (const row of due) await store(scope, row, row.version + 1);
}
