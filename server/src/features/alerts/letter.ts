import {describeAlerts} from '@coffee/domain';
import type {Alert} from '@coffee/domain';
import type {Mail} from '../../mail';
import {digest} from '../auth/tokens';

const MOST_LISTED = 30;

/** A customer's line breaks must not make their words look like ours. */
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function section(shopName: string, alerts: readonly Alert[]): string {
  const rest = alerts.slice(MOST_LISTED);
  return [
    oneLine(shopName),
    ...alerts
      .slice(0, MOST_LISTED)
      .map(({title, body}) => `- ${oneLine(title)}\n  ${oneLine(body)}`),
    ...(rest.length > 0 ? [`- In the app: ${describeAlerts(rest)} more`] : []),
  ].join('\n\n');
}

/** One plain-text mail for some of an owner's alerts, shop by shop. */
export function letterOf(
  alerts: readonly Alert[],
  publicUrl: string,
): Omit<Mail, 'to'> {
  const shops = new Map(alerts.map(alert => [alert.shopId, alert.shopName]));
  const [first] = alerts;
  const what = alerts.length === 1 ? first?.title : describeAlerts(alerts);
  const where = shops.size === 1 ? first?.shopName : `${shops.size} shops`;
  return {
    id: digest(alerts.map(({shopId, seq}) => `${shopId}:${seq}`).join()),
    subject: oneLine(`${what} at ${where}`),
    text: [
      ...[...shops].map(([id, name]) =>
        section(
          name,
          alerts.filter(alert => alert.shopId === id),
        ),
      ),
      `Open Coffee Shop Owner and tap the bell: ${publicUrl}`,
      'To stop these mails, switch off “Alerts by e-mail” in Settings.',
    ].join('\n\n'),
  };
}
