import {LIMITS} from '@coffee/domain';
import {holds} from '../../utils/holds';
import type {Send} from '../api/transport';
import type {Storage} from '../storage/storage';

const MOST_SEEN_CHARACTERS = 12_000_000;
const CHUNK = 8192;

export interface Photos {
  /** Keeps a JPEG until an edit that names it is sent. Gives its photoUrl. */
  add: (base64: string) => Promise<string>;
  /** Uploads the photo if it is still waiting. */
  upload: (photoUrl: string | undefined) => Promise<void>;
  /** A photo on this device, in base64. */
  stored: (photoUrl: string) => Promise<string | undefined>;
  download: (photoUrl: string) => Promise<string>;
  /** Drops the waiting photos that none of these edits and drafts holds. */
  keepHeldIn: (values: unknown) => Promise<void>;
}

const idOf = (photoUrl: string): string => photoUrl.replace('/photos/', '');

function toBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < bytes.length; at += CHUNK) {
    binary += String.fromCharCode(...bytes.subarray(at, at + CHUNK));
  }
  return btoa(binary);
}

export function createPhotos(
  storage: Storage,
  ownerId: string,
  send: Send,
  newId: () => string,
): Photos {
  async function remember(photoUrl: string, base64: string): Promise<void> {
    await storage.write(ownerId, 'seenPhotos', [[photoUrl, base64]]);
    await storage.trim(ownerId, 'seenPhotos', MOST_SEEN_CHARACTERS);
  }
  const waiting = (photoUrl: string): Promise<string | undefined> =>
    storage.get(ownerId, 'waitingPhotos', photoUrl);

  return {
    async add(base64) {
      if (base64.length * 0.75 > LIMITS.photoBytes) {
        throw new Error('This photo is larger than 5 MB. Choose another.');
      }
      const photoUrl = `/photos/${newId()}`;
      await storage.write(ownerId, 'waitingPhotos', [[photoUrl, base64]]);
      return photoUrl;
    },
    async upload(photoUrl) {
      const base64 = photoUrl && (await waiting(photoUrl));
      if (!photoUrl || !base64) return;
      const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
      await send('uploadPhoto', {
        id: idOf(photoUrl),
        file: {name: 'photo.jpg', type: 'image/jpeg', bytes},
      });
      await remember(photoUrl, base64);
      await storage.write(ownerId, 'waitingPhotos', [[photoUrl, undefined]]);
    },
    stored: async photoUrl =>
      (await waiting(photoUrl)) ?? storage.get(ownerId, 'seenPhotos', photoUrl),
    async download(photoUrl) {
      const {data} = await send('getPhoto', {id: idOf(photoUrl)});
      const base64 = toBase64(new Uint8Array(data as ArrayBuffer));
      await remember(photoUrl, base64).catch(() => undefined);
      return base64;
    },
    async keepHeldIn(values) {
      const urls = await storage.keys(ownerId, 'waitingPhotos');
      await storage.write(
        ownerId,
        'waitingPhotos',
        urls
          .filter(url => !holds(values, one => one === url))
          .map(url => [url, undefined]),
      );
    },
  };
}
