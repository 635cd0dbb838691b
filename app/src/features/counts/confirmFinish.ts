import {awaitedParts, isFarOff} from '@coffee/domain';
import type {Format} from '../../components';
import {choose, inform} from '../../utils/dialog';
import {plural} from '../../utils/plural';
import {nameList, namesOf} from '../stock';
import type {CountSheet} from './countSheet';
import {progressOf, type Progress} from './entries';
import {askMeaning, type Meaning} from './recount';
import {isSplit, rowKey, rowName, type SheetRow} from './rows';
import type {Areas} from './useAreas';

const MOST_NAMED = 5;

const itemsIn = (rows: readonly SheetRow[]): SheetRow['item'][] => [
  ...new Set(rows.map(row => row.item)),
];

/** What is left in the areas that the owner set out to count. Adding up a shared item does not begin its other area. */
function missedRows({counted, uncounted}: Progress): SheetRow[] {
  const own = counted.filter(row => !isSplit(row));
  const begun = new Set(
    (own.length > 0 ? own : counted).map(row => row.areaId),
  );
  return uncounted.filter(row => begun.size === 0 || begun.has(row.areaId));
}

/** Says which of the counted items will not be adjusted, and why. */
function heldBack({lines}: Progress, {nameOf}: Areas): string | undefined {
  const held = [...lines].filter(
    ([, line]) => line.parts && line.counted === null,
  );
  if (held.length === 0) return undefined;
  const items = namesOf(
    held.map(([item]) => item),
    MOST_NAMED,
  );
  const awaited = held.flatMap(([, {parts = []}]) => awaitedParts(parts));
  const areas = nameList([
    ...new Set(awaited.map(part => nameOf(part.areaId))),
  ]);
  return `${items} will not change without a count in ${areas} too.`;
}

interface Counting {
  sheet: CountSheet;
  rows: readonly SheetRow[];
  areas: Areas;
  /** The keys of the rows that the owner has just been through again. */
  recounted?: ReadonlySet<string>;
}

/** Clears up what is still in doubt, and then asks whether to finish. Gives the rows to recount if the owner prefers that. */
export async function confirmFinish(
  {sheet, rows, areas, recounted}: Counting,
  format: Format,
): Promise<'finish' | SheetRow[] | undefined> {
  const {unreadable, unsure} = progressOf(rows, sheet.entries.getState());
  if (unreadable.length > 0) {
    await inform(
      'Some counts cannot be read',
      `Correct or clear the count of ${namesOf(itemsIn(unreadable), MOST_NAMED)}.`,
    );
    return undefined;
  }
  const answers = new Map<SheetRow, Meaning>();
  for (const [row, moments] of unsure) {
    const name = rowName(row, areas);
    const meaning = await askMeaning({...row.item, name}, moments, format);
    if (!meaning) return undefined;
    answers.set(row, meaning);
  }
  answers.forEach((meaning, row) => sheet.settle(row, meaning));

  const progress = progressOf(rows, sheet.entries.getState());
  const missed = itemsIn(missedRows(progress));
  const doubtful = rows.filter(row => {
    const line = progress.lines.get(row.item);
    return line && isFarOff(line, row.item) && !recounted?.has(rowKey(row));
  });
  const farOff = itemsIn(doubtful);
  const finish = {
    label: missed.length > 0 ? 'Finish anyway' : 'Finish',
    value: 'finish',
  } as const;
  return choose<'finish' | SheetRow[]>({
    title:
      missed.length > 0
        ? `${plural(missed.length, 'item')} not counted`
        : 'Finish the inventory?',
    message: [
      missed.length > 0 &&
        `${namesOf(missed, MOST_NAMED)} will stay at the expected balance.`,
      `Variance: ${format.signedMoney(progress.variance)}. Each counted item is set to what you counted.`,
      heldBack(progress, areas),
      farOff.length > 0 &&
        `${namesOf(farOff, MOST_NAMED)} ${farOff.length > 1 ? 'are' : 'is'} far from what the books expect.`,
    ]
      .filter(Boolean)
      .join('\n\n'),
    choices:
      farOff.length > 0
        ? [
            {
              label: `Recount ${plural(farOff.length, 'item')}`,
              value: doubtful,
            },
            finish,
          ]
        : [finish],
    cancelLabel: 'Keep counting',
  });
}
