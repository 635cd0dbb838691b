import {foundIn, holdingOf, mendedLines, withFigure} from '@coffee/domain';
import type {CountLine} from '@coffee/domain';
import type {Edit} from '../edit';

export type CountEdit = Edit<'startCount' | 'updateCount' | 'finishCount'>;

/** A count's lines with those of an edit merged in, each against the balance seen when it was counted. */
export function linesAfter(
  lines: CountLine[],
  edit: CountEdit | Edit<'correctCount'>,
): CountLine[] {
  const avgCostOf = (itemId: string): number =>
    edit.items[itemId]?.avgCost ?? 0;
  if (edit.route === 'correctCount')
    return mendedLines({...edit.record, lines}, edit.args.lines, avgCostOf);
  const merged = new Map(lines.map(line => [line.itemId, line]));
  for (const figure of edit.args.lines ?? []) {
    const {itemId, areaId, countedAt} = figure;
    const [old, item] = [merged.get(itemId), edit.items[itemId]];
    const was = foundIn(old, areaId);
    const balance =
      was && was.countedAt === countedAt
        ? was.expected
        : (item?.balance ?? old?.expected ?? 0);
    const held = holdingOf({balance, avgCost: avgCostOf(itemId)});
    merged.set(itemId, withFigure(old, figure, held, item?.keepers ?? []));
  }
  return [...merged.values()];
}
