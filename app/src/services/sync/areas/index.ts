import type {EditRoute} from '../../api/routes';
import type {Area, EditRules} from '../area';
import type {Edit} from '../edit';
import {countRules} from './counts';
import {countAreas} from './countSheets';
import {deliveryAreas} from './deliveries';
import {feedbackAreas} from './feedback';
import {menuAreas} from './menu';
import {moneyAreas} from './money';
import {movementAreas} from './movements';
import {orderingAreas} from './ordering';
import {shiftAreas} from './shifts';
import {stockAreas} from './stock';
import {stockReportArea} from './stockReport';
import {teamAreas} from './team';

export const AREAS: readonly Area[] = [
  ...moneyAreas,
  ...stockAreas,
  ...movementAreas,
  stockReportArea,
  ...deliveryAreas,
  ...countAreas,
  countRules,
  ...orderingAreas,
  ...menuAreas,
  ...teamAreas,
  ...shiftAreas,
  ...feedbackAreas,
];

export const rulesOf = ({route}: Edit): EditRules<EditRoute> =>
  (AREAS.find(area => area.rules?.[route])?.rules?.[route] ??
    {}) as EditRules<EditRoute>;
