import {NONE, yesOrNo, type Wordings} from './words';

export const feedbackWordings: Wordings = {
  updateFeedback: {
    icon: 'feedback',
    action: 'Review feedback',
    subject: ({rating, createdAt}, {time}) =>
      `${rating}-star rating, ${time(createdAt)}`,
    facts: ({reviewed, note}) => [
      {label: 'Reviewed', text: yesOrNo(reviewed)},
      {label: 'Note', text: note || NONE},
    ],
  },
};
