import type {Kysely} from 'kysely';
import type {Tables} from './tables';

export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

export interface Channel {
  send(message: string): void;
  close(): Promise<void>;
}

export interface ChannelListener {
  onMessage(message: string): void;
  /** The connection was lost for a while, so messages may have been missed. */
  onGap(): void;
}

export interface Database {
  engine: Engine;
  /** For single statements. Never use it inside `read` or `write`. */
  db: Db;
  /** Runs several reads against one snapshot. */
  read<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Runs one transaction, which is on disk when the promise resolves. */
  write<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Reaches the other processes, on an engine that several can share. */
  openChannel?(listener: ChannelListener): Promise<Channel>;
  close(): Promise<void>;
}

export const bit = (value: boolean): number => (value ? 1 : 0);
