import axios, {AxiosError} from 'axios';

const listeners = new Set<(state) => void>();
let connected = true;

export const realHttp = axios.getAdapter('http');
export const networkError = () =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/** Real HTTP, unless the phone is in airplane mode. */
export const phoneAdapter = config =>
  connected ? realHttp(config) : Promise.reject(networkError());

export function setConnected(isConnected: boolean) {
  connected = isConnected;
  listeners.forEach(listener =>
    listener({isConnected, isInternetReachable: isConnected}),
  );
}

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
