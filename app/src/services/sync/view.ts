import type {Page} from '@coffee/domain';
import type {ReadRoute} from '../api/routes';
import type {Answer} from '../api/transport';
import type {Overlay, Surroundings} from './area';
import {AREAS} from './areas';
import {stuckKeys, type Edit} from './edit';
import type {QueueState} from './queue';
import type {Read, Snapshot} from './snapshot';

export interface View {
  data: unknown;
  /** Whether an edit that the server does not have yet is part of `data`. */
  waiting: boolean;
}

/** The edits whose effect is shown: not those that wait for the owner, unless one is being corrected. */
export function shownEdits({edits, correcting}: QueueState): Edit[] {
  const stuck = stuckKeys(edits);
  return edits.filter(({key}) => key === correcting || !stuck.has(key));
}

const reflects = (answer: Answer<unknown>, edit: Edit): boolean =>
  edit.done
    ? answer.revision >= edit.done.revision
    : answer.appliedKeys.includes(edit.key);

/** Joins pages. A record that a waiting edit put on several stays on the first. */
function joined(pages: Page<{id?: string}>[]): Page<unknown> {
  const seen = new Set<string>();
  return {
    items: pages
      .flatMap(page => page.items)
      .filter(({id}) => id === undefined || (!seen.has(id) && seen.add(id))),
    nextCursor: pages.at(-1)?.nextCursor ?? null,
  };
}

/** A read as the owner should see it: the server's answer, and over it each edit that it lacks. */
export function viewOf(
  {route, args}: Read,
  snapshot: Snapshot,
  edits: readonly Edit[],
  surroundings: Surroundings | undefined,
): View {
  const overlays = AREAS.flatMap(
    area => (area.overlays?.[route] as Overlay<ReadRoute> | undefined) ?? [],
  );
  const own = edits.filter(edit => edit.shopId === args.shopId);
  let waiting = false;
  const pages = snapshot.answers.map((answer, page) => {
    let {data} = answer;
    if (!surroundings) return data;
    const context = {...surroundings, args, isFirstPage: page === 0};
    for (const edit of own) {
      if (reflects(answer, edit)) continue;
      for (const overlay of overlays) {
        const before: unknown = data;
        data = overlay(data, edit, context);
        waiting ||= data !== before && !edit.done;
      }
    }
    return data;
  });
  const data = pages.length > 1 ? joined(pages as Page<object>[]) : pages[0];
  return {data, waiting};
}

/** Gives the same view until an edit changes it, so that a save redraws only the screens that it touches. */
export function viewSelector(
  read: Read,
  snapshot: Snapshot | undefined,
  surroundings: Surroundings | undefined,
): (queue: QueueState) => View | undefined {
  let seen: QueueState | undefined;
  let view: View | undefined;
  return queue => {
    if (!snapshot || queue === seen) return view;
    seen = queue;
    const next = viewOf(read, snapshot, shownEdits(queue), surroundings);
    if (next.data !== view?.data || next.waiting !== view?.waiting) view = next;
    return view;
  };
}
