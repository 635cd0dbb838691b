import {EventEmitter} from 'node:events';
import {HOUR} from '@coffee/domain';
import type {FastifyInstance} from 'fastify';
import {openDatabase} from './db/open';
import {startMailer} from './features/alerts/mailer';
import {startWebhook} from './features/alerts/webhook';
import {linksBy} from './features/auth/magicLinks';
import {loadSecret} from './features/auth/tokens';
import {keepBookingExpenses} from './features/finance/schedule';
import {clearExpired} from './housekeeping';
import {buildApp} from './http/app';
import type {AppOptions} from './http/app';
import {announceEvents} from './http/live';
import {attachSocket} from './http/socket';
import {smtpSender} from './mail';
import type {SendMagicLink, Services} from './services';
import type {Settings} from './settings';

export interface ServerOptions extends AppOptions {
  clock?: () => number;
  /** Takes the place of SMTP. */
  sendMagicLink?: SendMagicLink;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  stop: () => Promise<void>;
}

export async function openServices(
  settings: Settings,
  {clock = Date.now, sendMagicLink}: ServerOptions = {},
): Promise<Services> {
  const database = await openDatabase(settings);
  const address =
    settings.PUBLIC_URL ?? `http://${settings.HOST}:${settings.PORT}`;
  const sendMail = smtpSender(settings);
  return {
    database,
    settings,
    clock,
    events: new EventEmitter(),
    secret: await loadSecret(database.db),
    sendMail,
    sendMagicLink: sendMagicLink ?? (sendMail && linksBy(sendMail)),
    publicUrl: () => address.replace(/\/+$/, ''),
  };
}

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const services = await openServices(settings, options);
  const app = await buildApp(services, options);
  const io = attachSocket(app.server, services);
  const stopAnnouncing = await announceEvents(io, services);
  const tidy = (): Promise<void> =>
    clearExpired(services).catch(error => app.log.error(error));
  const timer = setInterval(tidy, HOUR).unref();
  const warn = (message: string): void => app.log.warn(message);
  const couriers = [
    await startWebhook(services, warn),
    startMailer(services, warn),
  ];
  const stopBooking = await keepBookingExpenses(services, error =>
    app.log.error(error),
  );
  app.addHook('preClose', async () => {
    await Promise.all(couriers.map(courier => courier?.stop()));
    await stopBooking();
    clearInterval(timer);
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await stopAnnouncing();
    await services.database.close();
  });
  await tidy();
  const url = await app.listen({host: settings.HOST, port: settings.PORT});
  if (!settings.PUBLIC_URL) services.publicUrl = () => url;
  return {url, app, services, stop: () => app.close()};
}
