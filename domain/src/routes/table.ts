import type {z} from 'zod';
import {accountRoutes} from './accounts';
import {alertRoutes} from './alerts';
import {countRoutes} from './counts';
import type {PathParams} from './define';
import {deliveryRoutes} from './deliveries';
import {feedRoutes} from './feed';
import {feedbackRoutes} from './feedback';
import {menuRoutes} from './menu';
import {mixRoutes} from './mix';
import {moneyRoutes} from './money';
import {orderingRoutes} from './ordering';
import {profitRoutes} from './profit';
import {reportRoutes} from './reports';
import {shiftRoutes} from './shifts';
import {shopRoutes} from './shops';
import {spreadsheetRoutes} from './spreadsheets';
import {stockRoutes} from './stock';
import {teamRoutes} from './team';

/** Every route. The server's handlers, the OpenAPI document and the app's client are typed from it. */
export const ROUTES = {
  ...accountRoutes,
  ...alertRoutes,
  ...countRoutes,
  ...deliveryRoutes,
  ...feedRoutes,
  ...feedbackRoutes,
  ...menuRoutes,
  ...mixRoutes,
  ...moneyRoutes,
  ...reportRoutes,
  ...orderingRoutes,
  ...shiftRoutes,
  ...shopRoutes,
  ...spreadsheetRoutes,
  ...stockRoutes,
  ...teamRoutes,
  ...profitRoutes,
};

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

export type ParamsOf<N extends RouteName> = PathParams<Routes[N]['path']>;
export type QueryOf<N extends RouteName> = Routes[N] extends {query: infer Q}
  ? z.output<Q>
  : undefined;
export type BodyOf<N extends RouteName> = Routes[N] extends {body: infer B}
  ? z.output<B>
  : undefined;
export type ReplyOf<N extends RouteName> = z.output<Routes[N]['response']>;
