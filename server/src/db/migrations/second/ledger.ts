import type {Migration} from '../table';

export const upgradeLedger: Migration = async () => {};
