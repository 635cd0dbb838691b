import {sql} from 'kysely';
import type {Database} from '../db/database';
import {checkTeamTotals} from './sales';
import {verifyMoney} from './money';
import {checkRatingMonths} from './ratings';
import type {Report} from './rows';
import {verifySold} from './sold';
import {verifyStock} from './stock';

export interface Verdict {
  shopCount: number;
  problemCount: number;
  /** The first of them: one wrong movement puts all later ones out. */
  problems: string[];
}

const MOST_LISTED = 50;

export async function fileDamage({db, engine}: Database): Promise<string[]> {
  if (engine !== 'sqlite') return [];
  const {rows} = await sql<{
    integrity_check: string;
  }>`pragma integrity_check`.execute(db);
  return rows.map(row => row.integrity_check).filter(line => line !== 'ok');
}

/** Works every shop's stored totals out again from its records. It only reads, so it may run while serving. */
export async function verifyBooks(database: Database): Promise<Verdict> {
  const keys = await database.db.selectFrom('shops').select('key').execute();
  const verdict: Verdict = {
    shopCount: keys.length,
    problemCount: 0,
    problems: [],
  };
  const reportOn =
    (place: string): Report =>
    problem => {
      if (++verdict.problemCount <= MOST_LISTED)
        verdict.problems.push(`${place}: ${problem}`);
    };
  (await fileDamage(database)).forEach(reportOn('The file'));
  for (const {key} of keys) {
    await database.read(async db => {
      const shop = await db
        .selectFrom('shops')
        .selectAll()
        .where('key', '=', key)
        .executeTakeFirst();
      if (!shop) return;
      const [scope, report] = [{db, shop, now: 0}, reportOn(shop.name)];
      await verifyStock(scope, report);
      await verifyMoney(scope, report);
      await verifySold(scope, report);
      (await checkTeamTotals(scope)).forEach(report);
      (await checkRatingMonths(scope)).forEach(report);
    });
  }
  return verdict;
}
