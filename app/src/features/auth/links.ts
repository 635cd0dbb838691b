import {Linking} from 'react-native';

/** Calls back with the link that opened the app, and each one after it. */
export function watchLinks(onLink: (url: string) => void): () => void {
  Linking.getInitialURL().then(url => url && onLink(url));
  const listener = Linking.addEventListener('url', ({url}) => onLink(url));
  return () => listener.remove();
}
