import type {ReactElement} from 'react';
import type {Action} from '../../utils/useAction';
import {Notice} from '../ui/Notice';

/** Why an action failed, with Retry. */
export function ActionError({action}: {action: Action}): ReactElement | null {
  return action.error ? (
    <Notice
      tone="negative"
      message={action.error}
      action={{label: 'Retry', onPress: action.retry}}
    />
  ) : null;
}
