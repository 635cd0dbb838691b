import {usualWasteSchema, wasteInput, wasteSchema} from '../records/waste';
import {defineRoutes, SHOP} from './define';

const names = {item: ['lines.*.itemId']};

export const wasteRoutes = defineRoutes({
  getUsualWaste: {
    method: 'GET',
    path: `${SHOP}/reports/usual-waste`,
    summary: 'The items thrown away most often in the last eight weeks',
    topics: ['stock'],
    response: usualWasteSchema,
  },
  createWaste: {
    method: 'POST',
    path: `${SHOP}/waste`,
    summary: 'Record the waste of several items at once',
    topics: ['stock', 'counts'],
    edit: {does: 'create', record: 'waste', names},
    body: wasteInput,
    status: 201,
    response: wasteSchema,
  },
  undoWaste: {
    method: 'DELETE',
    path: `${SHOP}/waste/:id`,
    summary: 'Undo all the waste that was recorded at once',
    topics: ['stock', 'counts'],
    edit: {does: 'delete', record: 'waste', names},
    response: wasteSchema,
  },
});
