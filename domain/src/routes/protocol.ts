import type {Alert} from '../records/alerts';
import type {Topic} from './define';

export const HEADERS = {
  /** On a write: a repeat with the same key gets the first answer. */
  idempotencyKey: 'idempotency-key',
  /** On every answer: the server's clock, in milliseconds since 1970. */
  serverTime: 'x-server-time',
  /** On an answer about a shop: how many writes it reflects. A repeated write gives its first one. */
  revision: 'x-revision',
  /** On a read of a shop: up to 100 idempotency keys, separated by commas. */
  pendingKeys: 'x-pending-keys',
  /** On the answer to that read: those of the keys whose writes it reflects. */
  appliedKeys: 'x-applied-keys',
} as const;

export const MOST_PENDING_KEYS = 100;

export interface ShopChange {
  shopId: string;
  revision: number;
  topics: readonly Topic[];
}

/** A socket connects with `auth: {token}`, and is dropped when that token or its sign-in ends. */
export interface ServerEvents {
  /** For the shop that the socket has joined. */
  changed: (change: ShopChange) => void;
  /** For every shop of the owner. */
  alert: (alert: Alert) => void;
}

export interface ClientEvents {
  /** Follows one shop, in place of any other. */
  join: (shopId: string, answer: (joined: boolean) => void) => void;
}
