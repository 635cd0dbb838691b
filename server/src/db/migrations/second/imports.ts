import type {Migration} from '../table';

export const upgradeImports: Migration = async () => {};
