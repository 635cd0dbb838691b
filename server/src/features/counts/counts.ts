import {summarizeCount, toIso, toIsoOrNull} from '@coffee/domain';
import type {BodyOf, CountLine, Count} from '@coffee/domain';
import {sql} from 'kysely';
import type {CountRow} from '../../db/tables';
import {checkVersion, found, Refusal} from '../../errors';
import {
  deleteRow,
  findCreated,
  findRow,
  happenedAt,
  updateRow,
} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {draftLinesOf, mergeLines, previewLines} from './draft';

export async function toCount(scope: ShopScope, row: CountRow): Promise<Count> {
  const isDraft = row.status === 'draft';
  const lines = isDraft
    ? await previewLines(scope, draftLinesOf(row))
    : (JSON.parse(row.lines) as CountLine[]);
  const {itemCount, countedCount, variance} = isDraft
    ? summarizeCount(lines)
    : row;
  return {
    id: row.id,
    shopId: scope.shop.id,
    version: row.version,
    status: row.status,
    startedAt: toIso(row.startedAt),
    finishedAt: toIsoOrNull(row.finishedAt),
    lines,
    itemCount,
    countedCount,
    variance,
    corrected: row.corrected === 1,
  };
}

export const findDraft = ({
  db,
  shop,
}: ShopScope): Promise<CountRow | undefined> =>
  db
    .selectFrom('counts')
    .selectAll()
    .where('shop', '=', shop.key)
    .where('status', '=', sql.lit('draft'))
    .executeTakeFirst();

export async function editableDraft(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<CountRow> {
  const row = found(await findRow(scope, 'counts', id), 'count');
  if (row.status === 'completed') {
    throw new Refusal(
      'count_finished',
      'This count has been finished. Correct its lines instead.',
      {
        current: await toCount(scope, row),
      },
    );
  }
  if (row.version !== version) checkVersion(await toCount(scope, row), version);
  return row;
}

export async function startCount(
  scope: WriteScope,
  input: BodyOf<'startCount'>,
): Promise<Count> {
  const existing = await findCreated(scope, 'counts', input.id);
  if (existing) return toCount(scope, existing);
  const draft = await findDraft(scope);
  if (draft) {
    throw new Refusal(
      'draft_exists',
      'A count is already under way. Resume or discard it.',
      {
        current: await toCount(scope, draft),
      },
    );
  }
  const row: CountRow = {
    shop: scope.shop.key,
    id: input.id,
    status: 'draft',
    startedAt: happenedAt(scope, 'startedAt', input.startedAt),
    finishedAt: null,
    seq: scope.nextSeq(),
    ...summarizeCount([]),
    corrected: 0,
    version: 1,
    lines: JSON.stringify(await mergeLines(scope, [], input.lines ?? [])),
  };
  await scope.db.insertInto('counts').values(row).execute();
  return toCount(scope, row);
}

export async function updateCount(
  scope: WriteScope,
  id: string,
  {version, lines}: BodyOf<'updateCount'>,
): Promise<Count> {
  const draft = await editableDraft(scope, id, version);
  const merged = await mergeLines(scope, draftLinesOf(draft), lines);
  return toCount(
    scope,
    await updateRow(scope, 'counts', id, {
      lines: JSON.stringify(merged),
      version: version + 1,
    }),
  );
}

export async function discardCount(
  scope: WriteScope,
  id: string,
  version: number,
): Promise<Count> {
  const count = await toCount(scope, await editableDraft(scope, id, version));
  await deleteRow(scope, 'counts', id);
  return count;
}
