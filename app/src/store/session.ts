import type {Tokens} from '@coffee/domain';
import {createContext, useContext} from 'react';
import {create, useStore} from 'zustand';
import {currentWorkspace, engine} from '../services/engine';
import {openStorage} from '../services/storage/open';
import type {Workspace} from '../services/sync/workspace';
import {confirm} from '../utils/dialog';
import {messageOf} from '../utils/errors';
import {plural} from '../utils/plural';

export const useStartUp = create<{
  status: 'opening' | 'openElsewhere' | 'failed' | 'ready';
  message?: string;
}>(() => ({status: 'opening'}));

async function open(): Promise<void> {
  try {
    const storage = await openStorage(() =>
      useStartUp.setState({status: 'openElsewhere'}),
    );
    await engine.start(storage);
    useStartUp.setState({status: 'ready'});
  } catch (error) {
    useStartUp.setState({status: 'failed', message: messageOf(error)});
  }
}

let opening: Promise<void> | undefined;

/** Opens the device's data once, whether the screens or the background task ask first. */
export async function startUp(): Promise<void> {
  if (useStartUp.getState().status === 'ready') return;
  await (opening ??= open().finally(() => (opening = undefined)));
}

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a signed-in owner.');
  return workspace;
}

export interface SessionView {
  signedIn: boolean;
  /** The server ended the last sign-in. That owner's waiting edits are kept. */
  expired: boolean;
  /** The last account was deleted, here or elsewhere, and this device has wiped it. */
  deleted: boolean;
  /** Empty on a phone until the owner has given one. */
  serverUrl: string;
}

export function useSession(): SessionView {
  return {
    signedIn: useContext(WorkspaceContext) !== undefined,
    expired: useStore(engine.session.state, state => state.expired),
    deleted: useStore(engine.session.state, state => !!state.deleted),
    serverUrl: useStore(engine.state, state => state.serverUrl),
  };
}

export function useOnline(): boolean {
  return useStore(engine.connection.state, state => state.online);
}

/** Takes an origin such as `https://shop.example`. Changing it ends the sign-in. */
export const setServerUrl = (url: string): Promise<void> =>
  engine.setServerUrl(url.replace(/\/+$/, ''));

/** Takes the answer of `login` or `verifyMagicLink`. */
export const signIn = (tokens: Tokens): Promise<void> => engine.signIn(tokens);

/** A draft made of entries, as a count is, marks each one that the outbox has taken as `sent`. */
const holdsInput = (draft: unknown): boolean =>
  Object.values<{sent?: boolean} | null>({...(draft as object)}).some(
    part => !part?.sent,
  );

/** What only this device has, such as "2 edits" and "an unfinished delivery". */
function onlyHere({outbox, drafts}: Workspace): string[] {
  const edits = outbox.edits().filter(edit => !edit.done).length;
  const forms = Object.entries(drafts.state.getState())
    .filter(([, draft]) => holdsInput(draft))
    .map(([key]) => `an unfinished ${key.slice(key.indexOf(' ') + 1)}`);
  return [...(edits > 0 ? [plural(edits, 'edit')] : []), ...new Set(forms)];
}

/** Signs out and wipes the owner's data from this device. It asks first where edits or drafts would be lost. */
export async function signOut(): Promise<void> {
  const lost = onlyHere(currentWorkspace());
  const agreed =
    lost.length === 0 ||
    (await confirm({
      title: `Sign out and lose ${lost.join(' and ')}?`,
      message:
        'What has not reached the server yet is deleted from this device when you sign out.',
      confirmLabel: 'Sign out and delete',
      cancelLabel: 'Stay signed in',
      destructive: true,
    }));
  if (agreed) await engine.signOut();
}

/** Deletes the account on the server, and then its data on this device. */
export async function deleteAccount(shopName: string): Promise<void> {
  const {ownerId} = currentWorkspace();
  await engine.session.send('deleteAccount', {shopName});
  await engine.session.forget(ownerId);
}
