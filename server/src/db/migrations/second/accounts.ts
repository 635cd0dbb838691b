import type {Migration} from '../table';

export const upgradeAccounts: Migration = async () => {};
