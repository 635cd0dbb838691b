import {Camera} from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import {useEffect, useState} from 'react';
import {AppState, Platform} from 'react-native';

export type PhotoOrigin = 'camera' | 'library';

interface Permission {
  granted: boolean;
  status: string;
}

/** Android's and the browser's pickers hand over one photo, and need no permission for it. */
async function permissionFor(
  origin: PhotoOrigin,
  ask: boolean,
): Promise<Permission> {
  if (origin === 'camera') {
    return ask
      ? Camera.requestCameraPermissionsAsync()
      : Camera.getCameraPermissionsAsync();
  }
  if (Platform.OS !== 'ios') return {granted: true, status: 'granted'};
  return ask
    ? ImagePicker.requestMediaLibraryPermissionsAsync()
    : ImagePicker.getMediaLibraryPermissionsAsync();
}

export function howToEnable(denied: readonly PhotoOrigin[]): string {
  const names = denied.map(one => (one === 'camera' ? 'Camera' : 'Photos'));
  const what =
    denied.length > 1
      ? 'Camera and photo'
      : denied[0] === 'camera'
        ? 'Camera'
        : 'Photo';
  const where = Platform.select({
    ios: 'Settings › Apps › Coffee Shop Owner',
    android: 'Settings › Apps › Coffee Shop Owner › Permissions',
    default: 'your browser’s settings for this site',
  });
  return `${what} access is off. To enable it, allow ${names.join(' and ')} in ${where}. You can save without a photo.`;
}

export interface PhotoAccess {
  denied: PhotoOrigin[];
  request: (origin: PhotoOrigin) => Promise<boolean>;
}

const ORIGINS: PhotoOrigin[] = ['camera', 'library'];

/** What has been denied, checked again on coming back from the system's settings. */
export function usePhotoAccess(): PhotoAccess {
  const [denied, setDenied] = useState<Partial<Record<PhotoOrigin, boolean>>>(
    {},
  );
  useEffect(() => {
    const check = (): void =>
      ORIGINS.forEach(origin =>
        permissionFor(origin, false).then(
          ({status}) =>
            setDenied(all => ({...all, [origin]: status === 'denied'})),
          // Some browsers cannot say until they are asked.
          () => undefined,
        ),
      );
    check();
    const listener = AppState.addEventListener(
      'change',
      state => state === 'active' && check(),
    );
    return () => listener.remove();
  }, []);

  return {
    denied: ORIGINS.filter(origin => denied[origin]),
    async request(origin) {
      const {granted} = await permissionFor(origin, true);
      setDenied(all => ({...all, [origin]: !granted}));
      return granted;
    },
  };
}
