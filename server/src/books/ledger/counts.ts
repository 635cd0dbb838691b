import {countLine, groupBy, heldBefore, summarizeCount} from '@coffee/domain';
import type {CorrectedCount, CountLine, LedgerEntry} from '@coffee/domain';
import {findRows, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

/** A count's lines, with the figures that some entries of the ledger have for them. */
export function asInLedger(
  countId: string,
  lines: readonly CountLine[],
  entries: readonly LedgerEntry[],
): CountLine[] {
  const booked = new Map(
    entries.flatMap(entry =>
      entry.type === 'count' &&
      entry.state === 'live' &&
      entry.refId === countId
        ? [[entry.itemId, countLine(entry.itemId, heldBefore(entry), entry)]]
        : [],
    ),
  );
  return lines.map(line => ({...line, ...booked.get(line.itemId)}));
}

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
    const before = JSON.parse(count.lines) as CountLine[];
    const lines = asInLedger(countId, before, byCount.get(countId) ?? []);
    const known = corrected.length;
    lines.forEach(({itemId, expected}, index) => {
      const old = before[index];
      if (old?.countedAt && expected !== old.expected)
        corrected.push({itemId, countId, countedAt: old.countedAt});
    });
    await updateRow(scope, 'counts', countId, {
      ...summarizeCount(lines),
      lines: JSON.stringify(lines),
      corrected: corrected.length > known ? 1 : count.corrected,
    });
  }
  return corrected;
}
