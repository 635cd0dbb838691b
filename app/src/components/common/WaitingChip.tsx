import type {ReactElement} from 'react';
import {StatusChip} from '../ui/StatusChip';

/** Marks a record with an edit that has not reached the server. */
export function WaitingChip(): ReactElement {
  return <StatusChip label="Waiting" icon="schedule" tone="muted" />;
}
