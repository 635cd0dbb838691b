import type {Migration} from '../table';

export const upgradeMeasures: Migration = async () => {};
