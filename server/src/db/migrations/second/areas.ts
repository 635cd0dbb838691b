import type {Migration} from '../table';

export const upgradeAreas: Migration = async () => {};
