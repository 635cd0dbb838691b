import type {ReactElement} from 'react';
import {StatusChip, type Status} from '../ui/StatusChip';

export const WAITING: Status = {
  label: 'Waiting',
  icon: 'schedule',
  tone: 'muted',
};

/** Marks a record with an edit that has not reached the server. */
export function WaitingChip(): ReactElement {
  return <StatusChip {...WAITING} />;
}
