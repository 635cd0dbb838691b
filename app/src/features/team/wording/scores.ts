import {
  formatNumber,
  isNewNegative,
  MINUTE,
  type Feedback,
  type Score,
} from '@coffee/domain';
import {WAITING, type Status} from '../../../components';
import type {Marked} from '../../../store';
import {locale} from '../../../utils/locale';
import {plural} from '../../../utils/plural';

export const oneDecimal = (value: number | null): string =>
  value === null
    ? '—'
    : formatNumber(
        value,
        {minimumFractionDigits: 1, maximumFractionDigits: 1},
        locale,
      );

export const percent = (share: number | null): string =>
  share === null
    ? '—'
    : formatNumber(share, {style: 'percent', maximumFractionDigits: 0}, locale);

/** "4.2 from 31 ratings". An average is never shown without its count. */
export const scoreText = ({averageRating, ratingCount}: Score): string =>
  ratingCount === 0
    ? 'No ratings'
    : `${oneDecimal(averageRating)} from ${plural(ratingCount, 'rating')}`;

/** "4 min", "7 h 30 min". */
export function durationText(from: string, to: string | number): string {
  const elapsed = Math.max(0, new Date(to).getTime() - Date.parse(from));
  if (elapsed < MINUTE) return 'Under a minute';
  const minutes = Math.round(elapsed / MINUTE);
  return [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    minutes % 60 > 0 && `${minutes % 60} min`,
  ]
    .filter(Boolean)
    .join(' ');
}

const REVIEWED: Status = {
  label: 'Reviewed',
  icon: 'check-circle',
  tone: 'positive',
};
const TO_REVIEW: Status = {
  label: 'To review',
  icon: 'feedback',
  tone: 'negative',
};

export const statusesOf = (feedback: Marked<Feedback>): Status[] => [
  ...(feedback.reviewed ? [REVIEWED] : []),
  ...(isNewNegative(feedback) ? [TO_REVIEW] : []),
  ...(feedback.waiting ? [WAITING] : []),
];
