import {
  fillPath,
  ROUTES,
  type BodyOf,
  type EditSpec,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
  type Page,
  type RouteName,
  type Routes,
  type RouteSpec,
  type Topic,
} from '@coffee/domain';
import {fieldsIn} from './schemas';

export interface Upload {
  name: string;
  type: string;
  bytes: Uint8Array;
}

type Fields<T> = T extends undefined ? unknown : T;

/** A route's path parameters, query and body as one flat object. */
export type ArgsOf<N extends RouteName> = Omit<ParamsOf<N>, 'shopId'> &
  Fields<QueryOf<N>> &
  Fields<BodyOf<N>> &
  (Routes[N] extends {upload: true} ? {file: Upload} : unknown) & {
    shopId?: string;
  };

/** The argument list for `T`, which may be left out where it requires nothing. */
export type Optional<T> = object extends T ? [args?: T] : [args: T];

type Where<Shape> = {
  [N in RouteName]: Routes[N] extends Shape ? N : never;
}[RouteName];

export type ReadRoute = Where<{method: 'GET'}>;
export type ListRoute = {
  [N in ReadRoute]: ReplyOf<N> extends Page<unknown> ? N : never;
}[ReadRoute];
export type ItemOf<N extends ListRoute> =
  ReplyOf<N> extends Page<infer Item> ? Item : never;
/** The writes to one shop that can wait in the outbox. */
export type EditRoute = Where<{
  path: `/shops/:shopId${string}`;
  edit: EditSpec;
}>;
/** The edits of a record that already exists. */
export type RecordRoute = EditRoute &
  Where<{edit: {does: 'patch'}} | {path: `${string}/:id${string}`}>;

export type Args = Readonly<Record<string, unknown>>;

export const specOf = (route: RouteName): RouteSpec => ROUTES[route];
export const topicsOf = (route: RouteName): readonly Topic[] =>
  specOf(route).topics ?? [];
export const isAboutShop = (route: RouteName): boolean =>
  specOf(route).path.includes(':shopId');

/** The route that does this to this kind of record. */
export const routeThat = (
  does: EditSpec['does'],
  record: EditSpec['record'],
): EditRoute | undefined =>
  (Object.keys(ROUTES) as EditRoute[]).find(route => {
    const {edit} = specOf(route);
    return edit?.does === does && edit.record === record;
  });

const paramsOf = (path: string): string[] => path.match(/(?<=:)\w+/g) ?? [];

/** Whether a route has this argument, in its path, query or body. */
export function takes(route: RouteName, name: string): boolean {
  const {path, query, body} = specOf(route);
  return [paramsOf(path), fieldsIn(query), fieldsIn(body)]
    .flat()
    .includes(name);
}

/** Sorts flat arguments into the path, and the query or body. */
export function placeArgs(
  route: RouteName,
  {file, ...args}: Args,
): {url: string; params?: Args; data?: Args; file?: Upload} {
  const {path, body} = specOf(route);
  const inPath = ['shopId', ...paramsOf(path)];
  const rest = Object.fromEntries(
    Object.entries(args).filter(([name]) => !inPath.includes(name)),
  );
  return {
    url: fillPath(path, args as Record<string, string>),
    ...(body ? {data: rest} : {params: rest}),
    file: file as Upload | undefined,
  };
}
