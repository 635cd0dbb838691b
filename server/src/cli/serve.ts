import {loggerOptions} from '../http/logging';
import {startServer} from '../server';
import type {Settings} from '../settings';
import {stopOnSignal} from './signals';

export async function serve(
  settings: Settings,
  webRoot: string,
): Promise<void> {
  const {app, services, stop} = await startServer(settings, {
    webRoot,
    logger: loggerOptions(settings.LOG_LEVEL),
  });
  stopOnSignal(async () => {
    await stop();
    app.log.info('Stopped');
  });
  if (!services.sendMagicLink) {
    app.log.warn(
      'Magic links are unavailable and alerts are not mailed, as SMTP_URL is not set',
    );
  }
  const {db} = services.database;
  if (
    !(await db.selectFrom('owners').select('id').limit(1).executeTakeFirst())
  ) {
    app.log.warn(
      'Nobody can sign in yet. Run: coffee-shop-owner owner add EMAIL',
    );
  }
}
