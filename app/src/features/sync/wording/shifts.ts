import {NONE, yesOrNo, type Wordings} from './words';

export const shiftWordings: Wordings = {
  updateShift: {
    icon: 'schedule',
    action: 'Check shift',
    subject: ({staffName, openedAt}, {time}) =>
      `${staffName}, ${time(openedAt)}`,
    facts: ({checked, cashDifference}, {money}) => [
      {label: 'Checked', text: yesOrNo(checked)},
      {
        label: 'Cash difference',
        text: cashDifference === null ? NONE : money(cashDifference),
      },
    ],
  },
};
