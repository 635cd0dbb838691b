import type {Count} from '@coffee/domain';
import {specOf, type Args} from '../api/routes';
import {fieldsIn} from '../api/schemas';
import {disputedLines, isCountEdit, mergedLines} from './areas/counts';
import {fieldsOf, followersOf, isCreate, siblingOf, withArgs} from './edit';
import type {Edit} from './edit';
import {laterPatchesOf, latestOf, rebased, withMineOnTop} from './merging';
import type {Outbox} from './outbox';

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
  /** Sends a count without the item whose unit has changed since it was counted. */
  dropRefusedItem: Resolution;
}

/** An edit on its way may already be in the books, so it cannot be taken back. */
export const canDiscard = (edit: Edit): boolean =>
  !edit.done && (!edit.tried || edit.problem !== undefined);

/** Whether a conflict over this edit is settled item by item. */
export const setsCounts = (
  edit: Edit,
): edit is Parameters<typeof disputedLines>[0] =>
  isCountEdit(edit) || edit.route === 'correctCount';

export function createResolutions(
  outbox: Outbox,
  newId: () => string,
  onResolved: (edit: Edit) => void,
): Resolutions {
  /** `to` gives what takes the place of an edit and its followers, one for one or fewer. */
  const resolution =
    (to: (edit: Edit, followers: Edit[]) => Edit[]): Resolution =>
    async key => {
      let resolved: Edit | undefined;
      await outbox.change(edits => {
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

  const keepMine = (edit: Edit, followers: Edit[]): Edit[] =>
    withMineOnTop([edit, ...followers], edit, edit.problem?.current);

  function keepTheirs(edit: Edit, followers: Edit[]): Edit[] {
    if (!setsCounts(edit)) {
      const givenUp = laterPatchesOf(edit, followers);
      return followers.filter(one => !givenUp.includes(one));
    }
    const current = edit.problem?.current as Count;
    const disputed = disputedLines(edit, current);
    const lines = edit.args.lines?.filter(l => !disputed.includes(l));
    return [rebased(withArgs(edit, {lines}), current), ...followers];
  }

  function saveAsNew(edit: Edit, followers: Edit[]): Edit[] {
    const route = siblingOf(edit, 'create');
    if (!route) return [edit, ...followers];
    const mine = latestOf(edit, followers);
    const whole: Args = {...mine.record, ...fieldsOf(mine)};
    const fields = fieldsIn(specOf(route).body).map(name => [
      name,
      whole[name] ?? undefined,
    ]);
    const args = {...Object.fromEntries(fields), id: newId()};
    const fresh = {...mine, route, args, record: undefined, problem: undefined};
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
    const current = edit.problem.current as Count;
    const joined: Edit<'updateCount'> = {
      ...moved,
      route: 'updateCount',
      args: {id: current.id, version: current.version, lines},
      record: {...current, lines: []},
    };
    if (disputedLines(joined, current).length === 0) return [joined];
    const message = 'Some of these items have been counted there too.';
    return [{...joined, problem: {code: 'version_conflict', message, current}}];
  }

  function dropRefusedItem(edit: Edit, followers: Edit[]): Edit[] {
    if (!isCountEdit(edit)) return [edit, ...followers];
    const refused = Object.keys(edit.problem?.fields ?? {});
    const lines = edit.args.lines?.filter(
      (_, index) => !refused.includes(`lines.${index}.itemId`),
    );
    return [{...withArgs(edit, {lines}), problem: undefined}, ...followers];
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
    dropRefusedItem: resolution(dropRefusedItem),
  };
}
