import {errorSchema, HEADERS} from '@coffee/domain';
import type {ReplyOf, RouteName} from '@coffee/domain';
import {create, isAxiosError} from 'axios';
import type {AxiosResponse, CreateAxiosDefaults} from 'axios';
import {ApiError, offlineError} from './ApiError';
import {multipart} from './multipart';
import {placeArgs, specOf, type Args} from './routes';

const TIME_OUT = 15_000;
/** A file on a weak uplink needs longer, and so does deleting years of records. */
const LONG_TIME_OUT = 60_000;

export interface Extras {
  idempotencyKey?: string;
  pendingKeys?: readonly string[];
  accessToken?: string;
}

export interface Answer<T> {
  data: T;
  /** How many of the shop's writes the answer reflects. */
  tick: number;
  appliedKeys: string[];
}

/** A route that produces a file answers with an `ArrayBuffer`. */
export type Send = <N extends RouteName>(
  route: N,
  args: Args,
  extras?: Extras,
) => Promise<Answer<ReplyOf<N>>>;

interface Options {
  serverUrl: () => string;
  newId: () => string;
  onReached: (serverTime: number) => void;
  onUnreached: () => void;
  adapter?: CreateAxiosDefaults['adapter'];
}

function bodyOfFailure({data, config}: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
  } catch {
    return undefined;
  }
}

function failureOf(response: AxiosResponse): ApiError {
  const {status} = response;
  const own = errorSchema.safeParse(bodyOfFailure(response));
  if (status >= 400 && own.success) return new ApiError(own.data, status);
  if (status === 413) {
    const message = 'This is larger than the server accepts.';
    return new ApiError({code: 'too_large', message}, status);
  }
  if (status === 500) {
    const message = 'The server had a problem. Try again.';
    return new ApiError({code: 'no_answer', message});
  }
  // A gateway with nothing behind it, or the sign-in page of a guest Wi-Fi.
  return offlineError();
}

export function createTransport(options: Options): Send {
  const http = create({adapter: options.adapter, validateStatus: null});

  return async (route, args, extras = {}) => {
    const {method, produces} = specOf(route);
    const {file, ...placed} = placeArgs(route, args);
    const form = file && multipart(file, options.newId());
    const response = await http
      .request({
        ...placed,
        ...(form && {data: form.data}),
        method,
        baseURL: options.serverUrl(),
        timeout:
          form || produces || route === 'deleteAccount'
            ? LONG_TIME_OUT
            : TIME_OUT,
        responseType: produces ? 'arraybuffer' : 'json',
        headers: {
          'content-type':
            form?.contentType ?? (placed.data ? 'application/json' : false),
          authorization: extras.accessToken && `Bearer ${extras.accessToken}`,
          [HEADERS.idempotencyKey]: extras.idempotencyKey,
          [HEADERS.pendingKeys]: extras.pendingKeys?.join() || undefined,
        },
      })
      .catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        options.onUnreached();
        if (!/timeout/i.test(error.message)) throw offlineError();
        const message = 'The server took too long to answer. Try again.';
        throw new ApiError({code: 'timeout', message});
      });

    const header = (name: string): string => `${response.headers[name] ?? ''}`;
    const serverTime = Number(header(HEADERS.serverTime));
    // A file may come from an HTTP cache, with the time of its first answer.
    if (serverTime && !produces) options.onReached(serverTime);
    // A body that was cut short does not parse.
    const whole =
      produces || (response.data && typeof response.data === 'object');
    if (!serverTime || response.status >= 300 || !whole) {
      const failure = failureOf(response);
      if (failure.code === 'offline') options.onUnreached();
      throw failure;
    }
    return {
      data: response.data,
      tick: Number(header(HEADERS.revision)),
      appliedKeys: header(HEADERS.appliedKeys).split(',').filter(Boolean),
    };
  };
}
