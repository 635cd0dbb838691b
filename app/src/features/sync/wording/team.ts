import {yesOrNo, type Wording, type Wordings} from './words';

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
};
