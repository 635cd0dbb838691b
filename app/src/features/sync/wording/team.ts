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

export const teamWordings: Wordings = {
  createStaff: barista('Add barista'),
  updateStaff: barista('Edit barista'),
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
