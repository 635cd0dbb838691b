import {sameValue} from '../../utils/sameValue';
import {specOf, type Args} from '../api/routes';
import {fieldsIn} from '../api/schemas';
import {rulesOf} from './areas';
import {
  fieldsOf,
  followersOf,
  isDelete,
  isPatch,
  siblingOf,
  withArgs,
  type Edit,
} from './edit';

/** The patches that follow a patch. With it they are the owner's version of the record, and stand or fall together. */
export const laterPatchesOf = (edit: Edit, edits: readonly Edit[]): Edit[] =>
  isPatch(edit) ? followersOf(edit, edits).filter(isPatch) : [];

/** An edit with the owner's latest value in each field. */
export const latestOf = (edit: Edit, edits: readonly Edit[]): Edit =>
  laterPatchesOf(edit, edits).reduce(
    (whole, later) => ({
      ...withArgs(whole, fieldsOf(later)),
      items: {...whole.items, ...later.items},
    }),
    edit,
  );

/** Whether a stale edit leaves the owner nothing to choose between. */
export function mergesQuietly(edit: Edit, current: unknown): boolean {
  const {mergesWith} = rulesOf(edit);
  if (mergesWith) return mergesWith(edit, current as never);
  const agrees = (mine: Args, names = Object.keys(mine)): boolean =>
    names.every(name => sameValue(mine[name], (current as Args)[name]));
  if (isPatch(edit) && agrees(fieldsOf(edit))) return true;
  const patch = isPatch(edit)
    ? edit.route
    : isDelete(edit) && siblingOf(edit, 'patch');
  if (!patch) return false;
  const editable = fieldsIn(specOf(patch).body).filter(n => n !== 'version');
  return agrees({...edit.record}, editable);
}

/** The edit on top of the server's newer record, ready to be sent again. */
export const rebased = (edit: Edit, current: unknown): Edit =>
  ({
    ...withArgs(edit, {version: (current as Args).version}),
    record: current,
    problem: undefined,
  }) as Edit;

/** Among `edits`, puts the owner's version of a record on top of the server's. */
export function withMineOnTop(
  edits: readonly Edit[],
  edit: Edit,
  current: unknown,
): Edit[] {
  const {version} = current as Args;
  const later = laterPatchesOf(edit, edits);
  return edits.map(one => {
    if (one.key === edit.key) return rebased(edit, current);
    return later.includes(one) ? withArgs(one, {version}) : one;
  });
}
