import {countLine, groupBy, heldBefore, summarizeCount} from '@coffee/domain';
import type {CorrectedCount, CountLine, LedgerEntry} from '@coffee/domain';
import {findRows, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

/** The lines of one count as some entries of the ledger have them, by item. */
export const linesInLedger = (
  countId: string,
  entries: readonly LedgerEntry[],
): Map<string, CountLine> =>
  new Map(
    entries.flatMap(entry =>
      entry.type === 'count' &&
      entry.state === 'live' &&
      entry.refId === countId
        ? [[entry.itemId, countLine(entry.itemId, heldBefore(entry), entry)]]
        : [],
    ),
  );

/** Brings finished counts into line with a ledger that a late entry has changed. */
export async function restateCounts(
  scope: ShopScope,
  written: readonly LedgerEntry[],
): Promise<CorrectedCount[]> {
  const byCount = groupBy(
    written.filter(entry => entry.type === 'count'),
    entry => entry.refId,
  );
  const corrected: CorrectedCount[] = [];
  for (const [countId, count] of await findRows(
    scope,
    'counts',
    byCount.keys(),
  )) {
    if (count.status !== 'completed') continue;
    const restated = linesInLedger(countId, byCount.get(countId) ?? []);
    const known = corrected.length;
    const lines = (JSON.parse(count.lines) as CountLine[]).map(line => {
      const next = restated.get(line.itemId) ?? line;
      const {itemId, countedAt} = line;
      if (countedAt && next.expected !== line.expected)
        corrected.push({itemId, countId, countedAt});
      return next;
    });
    await updateRow(scope, 'counts', countId, {
      ...summarizeCount(lines),
      lines: JSON.stringify(lines),
      corrected: corrected.length > known ? 1 : count.corrected,
    });
  }
  return corrected;
}
