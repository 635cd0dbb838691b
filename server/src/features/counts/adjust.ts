import {
  countLine,
  fromMilli,
  mendedLines,
  summarizeCount,
  toIso,
} from '@coffee/domain';
import type {BodyOf, CountLine, Count} from '@coffee/domain';
import {postDocument} from '../../books/documents';
import {linesInLedger} from '../../books/ledger/counts';
import {heldIn} from '../../books/ledger/rows';
import type {CountRow} from '../../db/tables';
import {checkVersion, found, Refusal} from '../../errors';
import {findRow, updateRow} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {editableDraft, toCount} from './counts';
import {countSheet, draftLinesOf, mergeLines} from './draft';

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
  const typed = mergeLines(scope, draftLinesOf(draft), last);
  const sheet = await countSheet(scope, typed);
  const lines = typed.map(({itemId, counted, at}) => ({
    itemId,
    counted: fromMilli(counted),
    countedAt: toIso(at),
  }));
  const {written} = await postDocument(
    scope,
    {after: {count: {id, lines}}},
    {
      places: new Map(typed.map(line => [line.itemId, line])),
      items: new Map(sheet.map(({item}) => [item.id, item])),
    },
  );
  const counted = linesInLedger(id, written);
  return storeFinished(
    scope,
    draft,
    sheet.map(
      ({item}) => counted.get(item.id) ?? countLine(item.id, heldIn(item)),
    ),
  );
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
  const lines = mendedLines(count, typed);
  const {written} = await postDocument(scope, {
    before: {count},
    after: {count: {id, lines}},
  });
  const mended = linesInLedger(id, written);
  return storeFinished(
    scope,
    row,
    lines.map(line => mended.get(line.itemId) ?? line),
  );
}
