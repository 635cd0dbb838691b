import {pageOf, pageQuery, periodQuery} from '../records/fields';
import {baristasReportSchema} from '../records/ratings';
import {staffInput, staffPatch, staffSchema} from '../records/team';
import {defineRoutes, SHOP} from './define';

export const teamRoutes = defineRoutes({
  listStaff: {
    method: 'GET',
    path: `${SHOP}/staff`,
    summary: 'Staff by name, the deactivated included',
    topics: ['staff'],
    query: pageQuery,
    response: pageOf(staffSchema),
  },
  getStaff: {
    method: 'GET',
    path: `${SHOP}/staff/:id`,
    summary: 'One barista',
    topics: ['staff'],
    response: staffSchema,
  },
  createStaff: {
    method: 'POST',
    path: `${SHOP}/staff`,
    summary: 'Add a barista',
    topics: ['staff'],
    edit: {does: 'create', record: 'staff'},
    body: staffInput,
    status: 201,
    response: staffSchema,
  },
  updateStaff: {
    method: 'PATCH',
    path: `${SHOP}/staff/:id`,
    summary: 'Rename, deactivate or reactivate a barista',
    topics: ['staff'],
    edit: {does: 'patch', record: 'staff'},
    body: staffPatch,
    response: staffSchema,
  },
  getBaristasReport: {
    method: 'GET',
    path: `${SHOP}/reports/baristas`,
    summary: 'The team side by side, with ratings by drink and time of day',
    topics: ['feedback', 'shifts', 'staff', 'menu'],
    query: periodQuery,
    response: baristasReportSchema,
  },
  getServiceStaff: {
    method: 'GET',
    path: '/service/staff',
    summary: 'The active staff',
    auth: 'service',
    topics: ['staff'],
    response: pageOf(staffSchema),
  },
});
