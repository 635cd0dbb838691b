import type {Migration} from '../table';

export const upgradeSuppliers: Migration = async () => {};
