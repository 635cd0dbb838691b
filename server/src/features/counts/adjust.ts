import {
  countLine,
  mendedLines,
  summarizeCount,
  sumOfParts,
} from '@coffee/domain';
import type {BodyOf, CountLine, Count} from '@coffee/domain';
import {postDocument} from '../../books/documents';
import {asInLedger} from '../../books/ledger/counts';
import {heldIn} from '../../books/ledger/rows';
import type {CountRow} from '../../db/tables';
import {checkVersion, found, invalid, Refusal} from '../../errors';
import {findRow, updateRow} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {editableDraft, toCount} from './counts';
import {countSheet, draftLinesOf, mergeLines, previewLine} from './draft';
import type {DraftLine} from './draft';

const storeFinished = async (
  scope: WriteScope,
  count: CountRow,
  lines: CountLine[],
): Promise<Count> =>
  toCount(
    scope,
    await updateRow(scope, 'counts', count.id, {
      ...summarizeCount(lines),
      status: 'completed',
      finishedAt: count.finishedAt ?? scope.now,
      lines: JSON.stringify(lines),
      version: count.version + 1,
    }),
  );

export async function finishCount(
  scope: WriteScope,
  id: string,
  {version, lines: last = []}: BodyOf<'finishCount'>,
): Promise<Count> {
  const draft = await editableDraft(scope, id, version);
  const sheet = await countSheet(
    scope,
    await mergeLines(scope, draftLinesOf(draft), last),
  );
  const lines: CountLine[] = [];
  const places = new Map<string, DraftLine>();
  for (const row of sheet) {
    const {item, typed} = row;
    const whole = typed.find(one => !one.areaId);
    // The ledger works out what a line expected, so only a sum needs that beforehand.
    const line = whole
      ? countLine(item.id, heldIn(item), whole)
      : await previewLine(scope, row);
    const dating = sumOfParts(line.parts ?? [])?.dating;
    const place = typed.find(one => one.areaId === dating?.areaId);
    if (place) places.set(item.id, place);
    lines.push(line);
  }
  const {written} = await postDocument(
    scope,
    {after: {count: {id, lines}}},
    {places, items: new Map(sheet.map(({item}) => [item.id, item]))},
  );
  return storeFinished(scope, draft, asInLedger(id, lines, written));
}

/** Mends lines of a finished count, as if they had been typed right. */
export async function correctCount(
  scope: WriteScope,
  id: string,
  {version, lines: typed}: BodyOf<'correctCount'>,
): Promise<Count> {
  const row = found(await findRow(scope, 'counts', id), 'count');
  if (row.status === 'draft') {
    throw new Refusal(
      'read_only',
      'This count is still under way. Change its lines instead.',
    );
  }
  const count = await toCount(scope, row);
  checkVersion(count, version);
  const parts = new Map(count.lines.map(line => [line.itemId, line.parts]));
  typed.forEach(({itemId, areaId}, index) => {
    if (!areaId || parts.get(itemId)?.some(part => part.areaId === areaId))
      return;
    throw invalid(
      `lines.${index}.areaId`,
      'The count does not have this item in that area. Give its whole quantity instead.',
    );
  });
  const lines = mendedLines(count, typed);
  const {written} = await postDocument(scope, {
    before: {count},
    after: {count: {id, lines}},
  });
  return storeFinished(scope, row, asInLedger(id, lines, written));
}
