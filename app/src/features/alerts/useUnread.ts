import {MOST_UNREAD} from '@coffee/domain';
import {useRead} from '../../store';

/** How many alerts are unread, as "3" or "99+". It is undefined when none is. */
export function useUnread(): string | undefined {
  const count = useRead('countUnreadAlerts').data?.count;
  if (!count) return undefined;
  return count < MOST_UNREAD ? String(count) : `${MOST_UNREAD - 1}+`;
}
