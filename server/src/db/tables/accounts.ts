import type {Alert, MeasureSystem} from '@coffee/domain';
import type {Generated} from 'kysely';

export interface OwnerRow {
  id: string;
  email: string;
  name: string;
  passwordHash: string;
  createdAt: number;
  alertsByMail: number;
  /** No alert is mailed before this: a mail is under way, has just gone, or failed. */
  mailAfter: number;
  /** Attempts in a row that failed. */
  mailFailures: number;
}

/** All that stays of a deleted account: a hash of its random id, by which its devices are told. */
export interface DeletedOwnerRow {
  hash: string;
}

/** One sign-in on one device. */
export interface SessionRow {
  id: string;
  ownerId: string;
  /** How often its refresh token has been traded. */
  generation: number;
  /** The latest generation that the device is known to hold. */
  received: number;
  /** Until then it may set a password without the current one. */
  resetUntil: number;
  expiresAt: number;
}

export interface MagicLinkRow {
  hash: string;
  ownerId: string;
  expiresAt: number;
}

/** Wrong passwords in one window. The key is a keyed hash of an e-mail address, a network or both. */
export interface SignInAttemptRow {
  key: string;
  count: number;
  expiresAt: number;
}

/** A network from which an owner has signed in, as a keyed hash. */
export interface FamiliarPlaceRow {
  key: string;
  ownerId: string;
  expiresAt: number;
}

export interface PushTokenRow {
  token: string;
  ownerId: string;
  sessionId: string;
  platform: string;
}

export interface PhotoRow {
  id: string;
  ownerId: string;
  createdAt: number;
  bytes: Buffer;
}

/** The first answer to a write that carried an idempotency key. */
export interface ReplyRow {
  ownerId: string;
  key: string;
  fingerprint: string;
  revision: number | null;
  createdAt: number;
  body: string;
}

export interface ShopTable {
  /** What the `shop` column of other tables holds. */
  key: Generated<number>;
  id: string;
  ownerId: string;
  name: string;
  address: string;
  currency: string;
  timeZone: string;
  measures: MeasureSystem;
  lowStockAlerts: number;
  feedbackAlerts: number;
  createdAt: number;
  version: number;
  /** The shop's tick, which rises with every write to anything in the shop. */
  revision: number;
}

export interface ServiceKeyRow {
  shop: number;
  id: string;
  hash: string;
  hint: string;
  createdAt: number;
  lastUsedAt: number | null;
}

/** The id of a deleted record, so that a repeated create does not bring it back. */
export interface TombstoneRow {
  shop: number;
  kind: string;
  id: string;
}

export interface AlertRow {
  shop: number;
  /** The shop's owner, so that one index range is the inbox of all their shops. */
  ownerId: string;
  /** Names the occasion, so that it is raised once. */
  id: string;
  seq: number;
  kind: Alert['kind'];
  title: string;
  body: string;
  refId: string | null;
  count: number;
  createdAt: number;
  unread: number;
  /** Whether it waits for the owner's next mail. */
  unmailed: number;
  /** When the webhook is next due; null once it has taken the alert, or after a day. */
  postAt: number | null;
  attempts: number;
}

export interface AccountTables {
  owners: OwnerRow;
  deletedOwners: DeletedOwnerRow;
  sessions: SessionRow;
  magicLinks: MagicLinkRow;
  signInAttempts: SignInAttemptRow;
  familiarPlaces: FamiliarPlaceRow;
  pushTokens: PushTokenRow;
  photos: PhotoRow;
  replies: ReplyRow;
  shops: ShopTable;
  serviceKeys: ServiceKeyRow;
  tombstones: TombstoneRow;
  alerts: AlertRow;
}
