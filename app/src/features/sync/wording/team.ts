import {formatDate} from '@coffee/domain';
import {reasonsText} from '../../team';
import {NONE, yesOrNo, type Wording, type Wordings} from './words';

const barista = (action: string): Wording<'createStaff' | 'updateStaff'> => ({
  icon: 'person',
  action,
  subject: ({displayName}) => displayName,
  facts: ({displayName, active = true}) => [
    {label: 'Name', text: displayName},
    {label: 'Active', text: yesOrNo(active)},
  ],
});

const note = (
  action: string,
): Wording<'createNote' | 'updateNote' | 'deleteNote'> => ({
  icon: 'school',
  action,
  subject: ({date}) => formatDate(date),
  facts: ({text, date, reason, feedbackIds = []}) => [
    {label: 'Note', text},
    {label: 'Date', text: formatDate(date)},
    {label: 'Reason', text: reason ? reasonsText([reason]) : NONE},
    {
      label: 'Ratings',
      text: String(feedbackIds.length),
      identity: String(feedbackIds),
    },
  ],
  openForm: (navigation, id) => navigation.navigate('CoachingNote', {id}),
});

export const teamWordings: Wordings = {
  createStaff: barista('Add barista'),
  updateStaff: barista('Edit barista'),
  createNote: note('Add coaching note'),
  updateNote: note('Edit coaching note'),
  deleteNote: note('Delete coaching note'),
};
