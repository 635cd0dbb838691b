import type {Migration} from '../table';

export const upgradeItems: Migration = async () => {};
