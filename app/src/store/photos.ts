import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {currentWorkspace} from '../services/engine';
import {useSession, useWorkspace} from './session';

/** Keeps a JPEG on the device and gives its photoUrl. It is uploaded with the edit that names it. */
export const addPhoto = (base64: string): Promise<string> =>
  currentWorkspace().photos.add(base64);

export interface PhotoSource {
  /** For an `Image`. Missing while it loads, and where it cannot. */
  source: {uri: string} | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Any photo, waiting or uploaded. A product's is public, and is left to the image cache. */
export function usePhotoSource(
  photoUrl: string | null | undefined,
  {isPublic = false} = {},
): PhotoSource {
  const {photos, ownerId} = useWorkspace();
  const {serverUrl} = useSession();
  const {data, error, refetch} = useQuery({
    queryKey: [ownerId, 'photo', photoUrl, isPublic],
    enabled: Boolean(photoUrl),
    staleTime: query => (query.state.data ? 'static' : 0),
    async queryFn() {
      const url = photoUrl ?? '';
      const stored = await photos.stored(url);
      if (!stored && isPublic) return serverUrl + url;
      return `data:image/jpeg;base64,${stored ?? (await photos.download(url))}`;
    },
  });
  const source = useMemo(() => (data ? {uri: data} : undefined), [data]);
  return {source, error, refetch};
}
