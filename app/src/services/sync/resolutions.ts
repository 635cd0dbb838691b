import type {InventorySession} from '@coffee/domain';
import type {Args} from '../api/routes';
import {disputedItems, isCountEdit, mergedLines} from './areas/counts';
import {
  collectionOf,
  fieldsOf,
  isCreate,
  targetOf,
  withArgs,
  type Edit,
} from './edit';
import {bodyFieldsOf, rebased, twinsOf} from './merging';
import type {Queue} from './queue';

type Resolution = (key: string) => Promise<void>;

/** What the owner can do with a waiting edit. */
export interface Resolutions {
  sendAgain: Resolution;
  keepMine: Resolution;
  /** Of a count, only the disputed lines are given up. */
  keepTheirs: Resolution;
  discard: Resolution;
  /** Turns the edit of a deleted record into a new record. */
  saveAsNew: Resolution;
  /** Moves typed counts into the draft that is under way, or else into a new one. */
  moveCounts: Resolution;
}

/** The unsent edits of the same record that were made after this one. */
export const followersOf = (edit: Edit, edits: readonly Edit[]): Edit[] =>
  edits.filter(
    other =>
      !other.done &&
      other.seq > edit.seq &&
      targetOf(edit).id !== undefined &&
      targetOf(other).id === targetOf(edit).id &&
      collectionOf(other) === collectionOf(edit),
  );

/** An edit on its way may already be in the books, so it cannot be taken back. */
export const canDiscard = (edit: Edit): boolean =>
  !edit.done && (!edit.tried || edit.problem !== undefined);

export function createResolutions(
  queue: Queue,
  newId: () => string,
  onResolved: (edit: Edit) => void,
): Resolutions {
  /** `to` gives what takes the place of an edit and its followers, one for one or fewer. */
  const resolution =
    (to: (edit: Edit, followers: Edit[]) => Edit[]): Resolution =>
    async key => {
      let resolved: Edit | undefined;
      await queue.change(edits => {
        resolved = edits.find(edit => edit.key === key && canDiscard(edit));
        if (!resolved) return edits;
        const followers = followersOf(resolved, edits);
        const replaced = new Set([resolved, ...followers]);
        return edits
          .filter(edit => !replaced.has(edit))
          .concat(to(resolved, followers))
          .sort((a, b) => a.seq - b.seq);
      });
      if (resolved) onResolved(resolved);
    };

  function keepMine(edit: Edit, followers: Edit[]): Edit[] {
    const mine = rebased(edit, edit.problem?.current);
    // Later edits built on this one. Those of a count are still checked line by line.
    const follow = (other: Edit): Edit =>
      !isCountEdit(other) && targetOf(other).version === targetOf(edit).version
        ? withArgs(other, {version: targetOf(mine).version})
        : other;
    return [mine, ...followers.map(follow)];
  }

  function keepTheirs(edit: Edit, followers: Edit[]): Edit[] {
    if (!isCountEdit(edit)) return followers;
    const current = edit.problem?.current as InventorySession;
    const disputed = disputedItems(edit, current);
    const lines = edit.args.lines?.filter(l => !disputed.includes(l.itemId));
    return [rebased(withArgs(edit, {lines}), current), ...followers];
  }

  function saveAsNew(edit: Edit, followers: Edit[]): Edit[] {
    const route = twinsOf(edit)?.create;
    if (!route) return [edit, ...followers];
    const whole: Args = Object.assign(
      {...edit.record},
      ...[edit, ...followers].map(fieldsOf),
    );
    const fields = bodyFieldsOf(route).map(name => [name, whole[name]]);
    const args = {...Object.fromEntries(fields), id: newId()};
    const fresh = {...edit, route, args, record: undefined, problem: undefined};
    return [fresh as Edit];
  }

  function moveCounts(edit: Edit, followers: Edit[]): Edit[] {
    const typed = [edit, ...followers].filter(isCountEdit);
    const lines = mergedLines(...typed.map(one => one.args.lines));
    const items = Object.assign({}, ...typed.map(one => one.items));
    const moved = {...edit, items, problem: undefined};
    if (edit.problem?.code !== 'draft_exists') {
      const [startedAt] = lines.flatMap(line => line.countedAt ?? []).sort();
      const args = {id: newId(), startedAt, lines};
      return [{...moved, route: 'startCount', args, record: undefined}];
    }
    const current = edit.problem.current as InventorySession;
    const joined: Edit<'updateCount'> = {
      ...moved,
      route: 'updateCount',
      args: {id: current.id, version: current.version, lines},
      record: {...current, lines: []},
    };
    if (disputedItems(joined, current).length === 0) return [joined];
    const message = 'Some of these items have been counted there too.';
    return [{...joined, problem: {code: 'version_conflict', message, current}}];
  }

  return {
    sendAgain: resolution((edit, followers) => [
      {...edit, problem: undefined, failures: 0},
      ...followers,
    ]),
    discard: resolution((edit, followers) => (isCreate(edit) ? [] : followers)),
    keepMine: resolution(keepMine),
    keepTheirs: resolution(keepTheirs),
    saveAsNew: resolution(saveAsNew),
    moveCounts: resolution(moveCounts),
  };
}
