import type {Migration} from '../table';

export const upgradeMix: Migration = async () => {};
