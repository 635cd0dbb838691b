import {MINUTE, type Topic} from '@coffee/domain';
import {QueryClient} from '@tanstack/react-query';
import {topicsOf} from './api/routes';
import type {Read} from './sync/snapshot';

/** In a rush of orders, screens refresh no more often than this. */
const REFRESH_GAP = 400;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The engine knows whether the server is there, and the disk answers either way.
      networkMode: 'always',
      retry: false,
      staleTime: MINUTE / 2,
      refetchOnWindowFocus: false,
    },
  },
});

const changed = new Set<string>();
let refreshing = false;

function invalidate(
  marks: ReadonlySet<string>,
  refetchType: 'active' | 'none',
): Promise<void> {
  return queryClient.invalidateQueries({
    refetchType,
    predicate({meta}) {
      const read = meta?.read as Read | undefined;
      return (
        read !== undefined &&
        topicsOf(read.route).some(topic =>
          marks.has(`${read.args.shopId ?? ''} ${topic}`),
        )
      );
    },
  });
}

/** Marks the reads of these topics as out of date, and refreshes those on screen. */
export async function refreshTopics(
  shopId: string,
  topics: readonly Topic[],
): Promise<void> {
  for (const topic of topics)
    changed.add(`${shopId} ${topic}`).add(` ${topic}`);
  if (refreshing) return invalidate(changed, 'none');
  refreshing = true;
  while (changed.size > 0) {
    const marks = new Set(changed);
    changed.clear();
    await invalidate(marks, 'active');
    await new Promise(resolve => setTimeout(resolve, REFRESH_GAP));
  }
  refreshing = false;
}

/** Like `refreshTopics`, but at once, for a caller that waits to show the result. */
export const refreshTopicsNow = (
  shopId: string,
  topics: readonly Topic[],
): Promise<void> =>
  invalidate(
    new Set(topics.flatMap(topic => [`${shopId} ${topic}`, ` ${topic}`])),
    'active',
  );
