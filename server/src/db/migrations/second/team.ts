import type {Migration} from '../table';

export const upgradeTeam: Migration = async () => {};
