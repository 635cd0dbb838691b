import type {Migration} from '../table';

export const upgradeSales: Migration = async () => {};
