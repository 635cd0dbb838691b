import type {Feedback} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Button} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';

/** Starts a coaching note on a rating's barista, tied to that rating. */
export function CoachButton({
  feedback: {id, staffId, staffName, reasons},
}: {
  feedback: Feedback;
}): ReactElement | null {
  const navigation = useAppNavigation();
  if (!staffId || !staffName) return null;
  return (
    <Button
      variant="outline"
      icon="school"
      label="Add a coaching note"
      onPress={() =>
        navigation.navigate('CoachingNote', {
          staffId,
          feedbackIds: [id],
          reason: reasons[0],
        })
      }
    />
  );
}
