import type {Migration} from '../table';

export const upgradeReceiving: Migration = async () => {};
