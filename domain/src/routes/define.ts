import type {z} from 'zod';
import type {EditSpec} from './edits';

/** What a write changes and a read depends on. Socket events name them. */
export type Topic =
  | 'shop'
  | 'stock'
  | 'deliveries'
  | 'counts'
  | 'money'
  | 'orders'
  | 'menu'
  | 'staff'
  | 'shifts'
  | 'feedback'
  | 'feed'
  | 'areas'
  | 'keys'
  | 'alerts';

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it. The default is the owner. */
  auth?: 'none' | 'service';
  topics?: readonly Topic[];
  /** Set on every write that can wait in the app's outbox. */
  edit?: EditSpec;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a multipart form with one `file`. */
  upload?: true;
  response: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** The status of success. The default is 200. */
  status?: 201 | 202;
}

export const defineRoutes = <const T extends Record<string, RouteSpec>>(
  table: T,
): T => table;

export type PathParams<Path extends string> =
  Path extends `${string}:${infer Name}/${infer Rest}`
    ? Record<Name, string> & PathParams<Rest>
    : Path extends `${string}:${infer Name}`
      ? Record<Name extends `${infer Stem}.${string}` ? Stem : Name, string>
      : unknown;

export const fillPath = (
  path: string,
  params: Readonly<Record<string, string>>,
): string =>
  path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );

export const SHOP = '/shops/:shopId';
