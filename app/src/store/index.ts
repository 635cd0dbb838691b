// Screens import from here.
export {pushGateway} from '../services/alerts/gateway';
export type {PushPermission} from '../services/alerts/PushGateway';
export {ApiError, failedWith, KeptError} from '../services/api/ApiError';
export type {ArgsOf, Upload} from '../services/api/routes';
export type {Save, Saved} from '../services/sync/saving';
export {newId} from '../utils/newId';
export {useDraft} from './drafts';
export {useOwnersVersion, useWaitingEdits} from './outbox';
export {addPhoto, usePhotoSource} from './photos';
export {useAll, useOpened, usePaged, useRead} from './reads';
export type {Loaded, Marked, Paged} from './reads';
export {deleteAccount, setServerUrl, signIn, signOut} from './session';
export {useOnline, useSession} from './session';
export {selectShop, useOptionalShop, useShop, useShopInMaking} from './shop';
export type {CurrentShop} from './shop';
export {call, useSave} from './writes';
