import type {Migration} from '../table';

export const upgradeTax: Migration = async () => {};
