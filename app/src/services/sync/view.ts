import {ROUTES, type Page} from '@coffee/domain';
import {specOf, takes, type Args, type ReadRoute} from '../api/routes';
import type {Answer} from '../api/transport';
import type {Overlay, Projection, Surroundings} from './area';
import {AREAS} from './areas';
import {fieldsOf, stuckKeys, targetOf, type Edit} from './edit';
import type {OutboxState} from './outbox';
import {inCurrency} from './request';
import type {Read, Snapshot} from './snapshot';

export interface View {
  data: unknown;
  /** Whether an edit that the server does not have yet is part of `data`. */
  waiting: boolean;
}

/** The edits whose effect is shown: not those that wait for the owner, unless one is being corrected. */
export function shownEdits({edits, correcting}: OutboxState): Edit[] {
  const stuck = stuckKeys(edits);
  return edits.filter(({key}) => key === correcting || !stuck.has(key));
}

const reflects = (answer: Answer<unknown>, edit: Edit): boolean =>
  edit.done
    ? answer.tick >= edit.done.tick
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

/** One answer with the edits that it lacks laid over it. */
function overlaid(
  route: ReadRoute,
  answer: unknown,
  edits: readonly Edit[],
  context: Surroundings & {args: Args; isFirstPage: boolean},
): View {
  const view = {data: answer, waiting: false};
  if (edits.length === 0) return view;
  function show(data: unknown, by: readonly Edit[]): void {
    view.waiting ||= data !== view.data && by.some(edit => !edit.done);
    view.data = data;
  }
  const overlays = AREAS.flatMap(
    area => (area.overlays?.[route] as Overlay<ReadRoute> | undefined) ?? [],
  );
  for (const edit of edits) {
    for (const over of overlays) show(over(view.data, edit, context), [edit]);
  }
  for (const {projections} of view.data === undefined ? [] : AREAS) {
    const project = projections?.[route] as Projection<ReadRoute> | undefined;
    if (project) show(project(view.data, edits, context), edits);
  }
  return view;
}

/** A read as the owner should see it: the server's answer, and over it each edit that it lacks. */
export function viewOf(
  {route, args}: Read,
  snapshot: Snapshot,
  edits: readonly Edit[],
  surroundings: Surroundings | undefined,
): View {
  const views = snapshot.answers.map((answer, page): View => {
    if (!surroundings) return {data: answer.data, waiting: false};
    const lacking = edits
      .filter(edit => edit.shopId === args.shopId && !reflects(answer, edit))
      .map(edit => inCurrency(edit, surroundings.shop.currency));
    const context = {...surroundings, args, isFirstPage: page === 0};
    return overlaid(route, answer.data, lacking, context);
  });
  const pages = views.map(view => view.data);
  return {
    data: pages.length > 1 ? joined(pages as Page<object>[]) : pages[0],
    waiting: views.some(view => view.waiting),
  };
}

/** The record that an edit leaves, as its own screen would show it. */
export function recordAfter(edit: Edit, surroundings: Surroundings): Args {
  const get = (Object.keys(ROUTES) as ReadRoute[]).find(
    route =>
      specOf(route).method === 'GET' &&
      specOf(route).response === specOf(edit.route).response &&
      takes(route, 'id'),
  );
  const args = {id: targetOf(edit).id, shopId: edit.shopId};
  const context = {...surroundings, args, isFirstPage: true};
  const shown = get && overlaid(get, edit.record, [edit], context).data;
  return shown && shown !== edit.record
    ? (shown as Args)
    : {id: args.id, version: 1, ...edit.record, ...fieldsOf(edit)};
}

/** Gives the same view until an edit changes it, so that a save redraws only the screens that it touches. */
export function viewSelector(
  read: Read,
  snapshot: Snapshot | undefined,
  surroundings: Surroundings | undefined,
): (outbox: OutboxState) => View | undefined {
  let seen: OutboxState | undefined;
  let view: View | undefined;
  return outbox => {
    if (!snapshot || outbox === seen) return view;
    seen = outbox;
    const next = viewOf(read, snapshot, shownEdits(outbox), surroundings);
    if (next.data !== view?.data || next.waiting !== view?.waiting) view = next;
    return view;
  };
}
