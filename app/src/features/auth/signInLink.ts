import {useEffect} from 'react';
import {create} from 'zustand';
import {watchLinks} from './links';
import {serverAddress} from './serverAddress';

export interface SignInLink {
  token: string;
  /** Only a link to the phone app names its server. */
  server?: string;
}

/** The link that waits for the owner's tap, and whether one has just signed them in. */
export const useLink = create<{link?: SignInLink; justUsed?: boolean}>(
  () => ({}),
);

/** Reads `https://server/#magic=TOKEN` and `coffeeshopowner://sign-in?token=TOKEN&server=URL`. */
export function readSignInLink(url: string): SignInLink | undefined {
  const [, token] = /#magic=([\w-]+)/.exec(url) ?? [];
  if (token) return {token};
  const [, query] = /^coffeeshopowner:\/\/sign-in\/?\?(.*)/.exec(url) ?? [];
  const params = new URLSearchParams(query);
  const server = serverAddress.safeParse(params.get('server')).data;
  const given = params.get('token');
  return given && server ? {token: given, server} : undefined;
}

export const appLinkOf = (token: string, server: string): string =>
  `coffeeshopowner://sign-in?${new URLSearchParams({token, server})}`;

export function useSignInLinks(): void {
  useEffect(
    () =>
      watchLinks(url => {
        const link = readSignInLink(url);
        if (link) useLink.setState({link});
      }),
    [],
  );
}
