import {formatLocal, localDate} from '@coffee/domain';
import {notifyManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {engine} from '../services/engine';
import {queryClient} from '../services/queries';
import type {Snapshot} from '../services/sync/snapshot';
import {useOptionalShop} from './shop';

const cache = queryClient.getQueryCache();
const subscribe = (notify: () => void): (() => void) =>
  cache.subscribe(notifyManager.batchCalls(notify));

function oldestInUse(): number {
  return Math.min(
    ...cache
      .findAll({type: 'active', predicate: ({meta}) => !!meta?.read})
      .map(query => (query.state.data as Snapshot | undefined)?.at || Infinity),
  );
}

/** "09:41", or "09:41, 3 Mar" on a later day. */
export function useTimeText(at: number): string | undefined {
  const zone = useOptionalShop()?.timeZone;
  if (!zone || at === Infinity) return undefined;
  const today = localDate(at, zone) === localDate(engine.clock.now(), zone);
  return formatLocal(at, zone, today ? 'HH:mm' : 'HH:mm, d MMM');
}

/** When the oldest data in use was loaded. */
export const useLastUpdated = (wanted: boolean): string | undefined =>
  useTimeText(
    useSyncExternalStore(subscribe, () => (wanted ? oldestInUse() : Infinity)),
  );
