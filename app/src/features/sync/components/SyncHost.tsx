import type {ReactElement} from 'react';
import {useAlerts} from '../useAlerts';

/** Sits in the navigation container while a shop is open, and brings up what cannot wait. */
export function SyncHost(): ReactElement | null {
  useAlerts();
  return null;
}
