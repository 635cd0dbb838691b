import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {pushGateway, type PushPermission} from '../../store';

/** Read again whenever the owner comes back, as it may have been changed in the system's settings. */
export function usePushPermission(): {
  permission: PushPermission | undefined;
  request: () => Promise<void>;
} {
  const [permission, setPermission] = useState<PushPermission>();
  useEffect(() => {
    const read = (): void => void pushGateway.permission().then(setPermission);
    read();
    const listener = AppState.addEventListener('change', read);
    return () => listener.remove();
  }, []);
  return {
    permission,
    request: async () => setPermission(await pushGateway.requestPermission()),
  };
}
