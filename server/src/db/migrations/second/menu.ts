import type {Migration} from '../table';

export const upgradeMenu: Migration = async () => {};
