import {toIso} from '@coffee/domain';
import type {BodyOf, CoachingNote, Page, QueryOf} from '@coffee/domain';
import {mapPage, pageRows} from '../../db/paging';
import type {NoteRow} from '../../db/tables';
import {checkVersion, found, invalid} from '../../errors';
import {deleteRow, findCreated, findRow, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

const toNote = ({shop}: ShopScope, row: NoteRow): CoachingNote => ({
  id: row.id,
  shopId: shop.id,
  version: row.version,
  staffId: row.staffId,
  date: row.day,
  text: row.text,
  reason: row.reason,
  feedbackIds: JSON.parse(row.feedbackIds) as string[],
  createdAt: toIso(row.createdAt),
});

export async function listNotes(
  scope: ShopScope,
  query: QueryOf<'listNotes'>,
): Promise<Page<CoachingNote>> {
  let notes = scope.db
    .selectFrom('coachingNotes')
    .selectAll()
    .where('shop', '=', scope.shop.key);
  if (query.staffId) notes = notes.where('staffId', '=', query.staffId);
  const page = await pageRows(notes, query, {
    by: {day: 'text', createdAt: 'int', id: 'text'},
    direction: 'desc',
  });
  return mapPage(page, row => toNote(scope, row));
}

export const getNote = async (
  scope: ShopScope,
  id: string,
): Promise<CoachingNote> =>
  toNote(scope, found(await findRow(scope, 'coachingNotes', id), 'note'));

/** Its ratings are not checked: one may be withdrawn while the note waits on a device. */
export async function createNote(
  scope: ShopScope,
  {id, staffId, date, text, reason, feedbackIds = []}: BodyOf<'createNote'>,
): Promise<CoachingNote> {
  const created = await findCreated(scope, 'coachingNotes', id);
  if (created) return toNote(scope, created);
  if (!(await findRow(scope, 'staff', staffId)))
    throw invalid('staffId', 'Choose one of this shop’s baristas');
  const row: NoteRow = {
    shop: scope.shop.key,
    id,
    staffId,
    day: date,
    text,
    reason: reason ?? null,
    feedbackIds: JSON.stringify(feedbackIds),
    createdAt: scope.now,
    version: 1,
  };
  await scope.db.insertInto('coachingNotes').values(row).execute();
  return toNote(scope, row);
}

export async function updateNote(
  scope: ShopScope,
  id: string,
  patch: BodyOf<'updateNote'>,
): Promise<CoachingNote> {
  const current = await getNote(scope, id);
  checkVersion(current, patch.version);
  const {date, text, reason, feedbackIds} = {...current, ...patch};
  const row = await updateRow(scope, 'coachingNotes', id, {
    day: date,
    text,
    reason,
    feedbackIds: JSON.stringify(feedbackIds),
    version: current.version + 1,
  });
  return toNote(scope, row);
}

export async function deleteNote(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<CoachingNote> {
  const note = await getNote(scope, id);
  checkVersion(note, version);
  await deleteRow(scope, 'coachingNotes', id);
  return note;
}
