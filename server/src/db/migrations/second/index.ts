import type {Migration} from '../table';
import {upgradeAccounts} from './accounts';
import {upgradeFeedback} from './feedback';
import {upgradeImports} from './imports';
import {upgradeLedger} from './ledger';
import {upgradeMenu} from './menu';
import {upgradeSales} from './sales';
import {upgradeTeam} from './team';

const STEPS = [
  upgradeAccounts,
  upgradeLedger,
  upgradeMenu,
  upgradeSales,
  upgradeFeedback,
  upgradeTeam,
  upgradeImports,
];

export const secondFormat: Migration = async (db, engine) => {
  for (const step of STEPS) await step(db, engine);
};
