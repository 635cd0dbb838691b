import type {Migration} from '../table';
import {upgradeAccounts} from './accounts';
import {upgradeFeedback} from './feedback';
import {upgradeImports} from './imports';
import {upgradeLedger} from './ledger';
import {upgradeMenu} from './menu';
import {upgradeSales} from './sales';
import {upgradeTeam} from './team';
import {upgradeMeasures} from './measures';
import {upgradeAreas} from './areas';
import {upgradeItems} from './items';
import {upgradeSuppliers} from './suppliers';
import {upgradeReceiving} from './receiving';
import {upgradeExpenses} from './expenses';
import {upgradeTax} from './tax';
import {upgradeMix} from './mix';

const STEPS = [
  upgradeAccounts,
  upgradeLedger,
  upgradeMenu,
  upgradeSales,
  upgradeFeedback,
  upgradeTeam,
  upgradeImports,
  upgradeMeasures,
  upgradeAreas,
  upgradeItems,
  upgradeSuppliers,
  upgradeReceiving,
  upgradeExpenses,
  upgradeTax,
  upgradeMix,
];

export const secondFormat: Migration = async (db, engine) => {
  for (const step of STEPS) await step(db, engine);
};
