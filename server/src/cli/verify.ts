import {openDatabase, requireDatabase} from '../db/open';
import type {Settings} from '../settings';
import {verifyBooks} from '../verify';

export async function verify(settings: Settings): Promise<void> {
  requireDatabase(settings);
  const database = await openDatabase(settings);
  const {shopCount, problemCount, problems} = await verifyBooks(
    database,
  ).finally(database.close);
  if (problemCount === 0) {
    return console.log(
      `The books agree with the ledger. Shops checked: ${shopCount}.`,
    );
  }
  console.error(problems.join('\n'));
  throw new Error(
    `The books do not agree with the ledger. Differences: ${problemCount}. Quantities above are in thousandths, and stock costs and values in billionths of a minor unit.`,
  );
}
