import type {EventEmitter} from 'node:events';
import type {Alert, ShopChange} from '@coffee/domain';
import type {Database} from './db/database';
import type {SendMail} from './mail';
import type {Settings} from './settings';

/** Raised after the transaction behind them has committed. */
export interface Events {
  changed: [change: ShopChange];
  alert: [ownerId: string, alert: Alert];
  signedOut: [sessionIds: string[]];
}

export type SendMagicLink = (email: string, link: string) => Promise<void>;

/** What the features need from outside themselves. */
export interface Services {
  database: Database;
  settings: Settings;
  /** Milliseconds since 1970. */
  clock: () => number;
  events: EventEmitter<Events>;
  /** Signs tokens. It is made on first run and kept in the database. */
  secret: string;
  /** Null without `SMTP_URL`. */
  sendMail: SendMail | null;
  /** Null where magic links are unavailable. */
  sendMagicLink: SendMagicLink | null;
  /** Where owners reach the server, with no trailing slash. */
  publicUrl: () => string;
}
