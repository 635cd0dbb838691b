import {z} from 'zod';
import {alertChannelsSchema, alertSchema, MOST_UNREAD} from '../records/alerts';
import {done, instant, pageOf, pageQuery, queryInt} from '../records/fields';
import {defineRoutes, SHOP} from './define';

export const alertRoutes = defineRoutes({
  listAlerts: {
    method: 'GET',
    path: `${SHOP}/alerts`,
    summary: 'Alerts, newest first',
    topics: ['alerts'],
    query: pageQuery.extend({after: queryInt.min(0).optional()}),
    response: pageOf(alertSchema),
  },
  getAlert: {
    method: 'GET',
    path: `${SHOP}/alerts/:id`,
    summary: 'One alert',
    topics: ['alerts'],
    response: alertSchema,
  },
  markAlertRead: {
    method: 'POST',
    path: `${SHOP}/alerts/:id/read`,
    summary: 'Mark an alert as read',
    topics: ['alerts'],
    response: done,
  },
  listInbox: {
    method: 'GET',
    path: '/alerts',
    summary: 'The alerts of all the shops of the owner, newest first',
    topics: ['alerts'],
    query: pageQuery,
    response: pageOf(alertSchema),
  },
  countUnreadAlerts: {
    method: 'GET',
    path: '/alerts/unread',
    summary: `How many of them are unread, up to ${MOST_UNREAD}`,
    topics: ['alerts'],
    response: z.object({count: z.int()}),
  },
  markInboxRead: {
    method: 'POST',
    path: '/alerts/read',
    summary: 'Mark as read every alert created up to a time',
    topics: ['alerts'],
    body: z.object({until: instant}),
    response: done,
  },
  getAlertChannels: {
    method: 'GET',
    path: '/account/alert-channels',
    summary: 'How alerts reach the owner while the app is closed',
    topics: ['alerts'],
    response: alertChannelsSchema,
  },
  setAlertChannels: {
    method: 'POST',
    path: '/account/alert-channels',
    summary: 'Switch alerts by e-mail on or off',
    topics: ['alerts'],
    body: alertChannelsSchema.pick({byMail: true}),
    response: alertChannelsSchema,
  },
});
