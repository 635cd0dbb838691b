import {describeAlerts, type Alert} from '@coffee/domain';
import {pushGateway} from '../../store';
import {dismissToast, toast, useToast} from '../../utils/toast';

const MOST_LINES = 3;

function messageFor(alerts: readonly Alert[], shopId: string): string {
  const titleOf = ({title, shopName, ...alert}: Alert): string =>
    alert.shopId === shopId ? title : `${title} at ${shopName}`;
  const [first, second] = alerts;
  if (first && !second) return `${titleOf(first)}\n${first.body}`;
  // A rating's title begins with its stars, so the worst come first.
  const titles = alerts.map(titleOf).sort();
  const more = titles.length > MOST_LINES ? ', and more' : '';
  const lines = [describeAlerts(alerts), ...titles.slice(0, MOST_LINES)];
  return lines.join('\n• ') + more;
}

/**
 * Shows arriving alerts in one toast. An alert joins those on screen, and waits for any
 * other toast, which may hold an Undo. Gives a function that stops it.
 */
export function announceAlerts(
  shopId: string,
  onOpen: (alerts: readonly Alert[]) => unknown,
): () => void {
  let waiting: Alert[] = [];
  let showing: Alert[] = [];
  const action = {label: 'Open', onPress: (): unknown => onOpen(showing)};
  const isShowing = (): boolean =>
    useToast.getState().current?.action === action;

  function show(): void {
    if (waiting.length === 0) return;
    if (useToast.getState().current && !isShowing()) return;
    showing = isShowing() ? [...showing, ...waiting] : waiting;
    waiting = [];
    toast(messageFor(showing, shopId), action);
  }

  // Alerts that come together are shown, and read aloud, once.
  const showSoon = (): void => queueMicrotask(show);
  const stops = [
    useToast.subscribe(showSoon),
    pushGateway.onReceive(alert => {
      waiting.push(alert);
      showSoon();
    }),
  ];
  return () => {
    stops.forEach(stop => stop());
    if (isShowing()) dismissToast();
  };
}
