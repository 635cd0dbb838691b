import {effectsOf, rebooked} from '@coffee/domain';
import type {MoneyEffect, DocumentChange} from '@coffee/domain';
import {findRows} from '../scope/records';
import type {WriteScope} from '../scope/shop';
import {postMoves} from './ledger/post';
import type {Posted, Posting} from './ledger/post';
import {bookTransactions, rebookExpense} from './money';

async function postMoney(
  scope: WriteScope,
  before: MoneyEffect[],
  after: MoneyEffect[],
): Promise<void> {
  const standing = await findRows(
    scope,
    'transactions',
    before.map(({id}) => id),
  );
  for (const [id, row] of standing) {
    const [old, next] = [before, after].map(side =>
      side.find(one => one.id === id),
    );
    await rebookExpense(scope, row, next ? rebooked(row, old, next) : null);
  }
  await bookTransactions(
    scope,
    after.filter(({id}) => !standing.has(id)),
  );
}

/** Posts the difference between what a document did to the books and what it now does. */
export async function postDocument(
  scope: WriteScope,
  {before, after}: DocumentChange,
  known: Pick<Posting, 'places' | 'items'> = {},
): Promise<Posted> {
  const [old, next] = [effectsOf(before), effectsOf(after)];
  await postMoney(scope, old.money, next.money);
  return postMoves(scope, {...known, moves: next.moves, replacing: old.moves});
}
