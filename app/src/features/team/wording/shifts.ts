import {isNotClosed, type Shift} from '@coffee/domain';
import type {Format, Status} from '../../../components';

const STATUSES = {
  notClosed: {label: 'Not closed', icon: 'warning-amber', tone: 'warning'},
  open: {label: 'Open', icon: 'schedule', tone: 'accent'},
  uncounted: {
    label: 'Closed without a count',
    icon: 'help-outline',
    tone: 'warning',
  },
  tooLong: {label: 'Over 16 hours', icon: 'warning-amber', tone: 'warning'},
  overlap: {label: 'Overlap', icon: 'layers', tone: 'muted'},
  checked: {label: 'Checked', icon: 'check-circle', tone: 'positive'},
} satisfies Record<string, Status>;

/** A shift's marks. Once it is checked they stay, in grey. */
export function shiftStatuses(
  shift: Shift,
  now: number,
  format: Format,
): Status[] {
  const {cashDifference, checked} = shift;
  const marks: Status[] = [];
  if (shift.status === 'open')
    marks.push(isNotClosed(shift, now) ? STATUSES.notClosed : STATUSES.open);
  else if (shift.ranTooLong) marks.push(STATUSES.tooLong);
  if (shift.closedWithoutCount) marks.push(STATUSES.uncounted);
  if (shift.overlaps.length > 0) marks.push(STATUSES.overlap);
  if (cashDifference) {
    marks.push({
      label: `Cash ${format.signedMoney(cashDifference)}`,
      icon: 'payments',
      tone: cashDifference < 0 ? 'negative' : 'muted',
    });
  }
  return checked
    ? [
        STATUSES.checked,
        ...marks.map((mark): Status => ({...mark, tone: 'muted'})),
      ]
    : marks;
}

/** "07:00 – 15:00", with the day of a close on another date. */
export function hoursText(
  {openedAt, closedAt}: Pick<Shift, 'openedAt' | 'closedAt'>,
  format: Format,
): string {
  if (!closedAt) return `Since ${format.time(openedAt)}`;
  const isSameDay = format.dateOf(closedAt) === format.dateOf(openedAt);
  return `${format.time(openedAt)} – ${isSameDay ? format.time(closedAt) : format.dayTime(closedAt)}`;
}
