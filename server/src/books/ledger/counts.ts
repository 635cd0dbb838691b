import {countedLine, summarizeCount, sumBy} from '@coffee/domain';
import type {CorrectedCount, CountLine, LedgerEntry} from '@coffee/domain';
import {findRows, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import type {Rewrite} from './rewrite';

/** A count's line as the ledger has it: the adjustment together with its corrections. */
export function lineFromLedger(
  itemId: string,
  countId: string,
  adjustments: readonly LedgerEntry[],
): CountLine {
  const parts = adjustments.filter(entry => entry.refId === countId);
  return countedLine(
    itemId,
    {counted: parts[0]?.counted ?? 0, at: parts[0]?.at ?? 0},
    sumBy(parts, part => part.qty),
    parts.reduce((sum, part) => sum + part.value, 0n),
  );
}

/** Brings finished counts into line with a ledger that a late entry has changed. */
export async function restateCounts(
  scope: ShopScope,
  rewrites: readonly Rewrite[],
): Promise<CorrectedCount[]> {
  const restated = new Map<string, Map<string, CountLine>>();
  for (const {item, adjustments} of rewrites) {
    for (const {refId} of adjustments) {
      if (refId === null) continue;
      const lines = restated.get(refId) ?? new Map<string, CountLine>();
      restated.set(
        refId,
        lines.set(item.id, lineFromLedger(item.id, refId, adjustments)),
      );
    }
  }
  const corrected: CorrectedCount[] = [];
  for (const count of (
    await findRows(scope, 'counts', restated.keys())
  ).values()) {
    if (count.status !== 'completed') continue;
    const known = corrected.length;
    const lines = (JSON.parse(count.lines) as CountLine[]).map(line => {
      const next = restated.get(count.id)?.get(line.itemId) ?? line;
      if (next.countedAt && next.difference !== line.difference) {
        corrected.push({
          itemId: line.itemId,
          countId: count.id,
          countedAt: next.countedAt,
        });
      }
      return next;
    });
    await updateRow(scope, 'counts', count.id, {
      ...summarizeCount(lines),
      lines: JSON.stringify(lines),
      corrected: corrected.length > known ? 1 : count.corrected,
    });
  }
  return corrected;
}
