import type {Migration} from '../table';

export const upgradeFeedback: Migration = async () => {};
