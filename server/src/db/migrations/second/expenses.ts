import type {Migration} from '../table';

export const upgradeExpenses: Migration = async () => {};
