import type {EditRoute} from '../../api/routes';
import type {Area, EditRules} from '../area';
import type {Edit} from '../edit';

export const AREAS: readonly Area[] = [];

export const rulesOf = ({route}: Edit): EditRules<EditRoute> =>
  (AREAS.find(area => area.rules?.[route])?.rules?.[route] ??
    {}) as EditRules<EditRoute>;
