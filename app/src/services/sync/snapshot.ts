import type {Page} from '@coffee/domain';
import type {Args, ReadRoute} from '../api/routes';
import type {Answer} from '../api/transport';

export interface Read {
  route: ReadRoute;
  /** With the shop's id, where the route is about one. */
  args: Args;
  /** Every page of a list. */
  all?: boolean;
}

/** What a read last gave: one answer, or one for each page. */
export interface Snapshot {
  at: number;
  answers: Answer<unknown>[];
}

export function keyOf({route, args, all}: Read): string {
  const given = Object.entries(args)
    .filter(([name, value]) => value !== undefined && name !== 'shopId')
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return `${args.shopId ?? ''} ${route} ${all ? 'all' : ''}${JSON.stringify(given)}`;
}

export const nextCursorOf = (answers: Answer<unknown>[]): string | undefined =>
  (answers.at(-1)?.data as Partial<Page<unknown>> | undefined)?.nextCursor ??
  undefined;
