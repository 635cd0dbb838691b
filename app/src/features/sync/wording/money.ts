import {formatDate} from '@coffee/domain';
import {NONE, photoFact, type Wording, type Wordings} from './words';

const expense = (
  action: string,
): Wording<'createExpense' | 'updateExpense' | 'deleteExpense'> => ({
  icon: 'receipt-long',
  action,
  subject: ({category, amount}, {money}) =>
    [category, money(amount)].filter(Boolean).join(', '),
  facts: (record, {money}) => [
    {label: 'Amount', text: money(record.amount)},
    {label: 'Category', text: record.category || NONE},
    {label: 'Date', text: formatDate(record.date)},
    {label: 'Note', text: record.note || NONE},
    photoFact(record.photoUrl),
  ],
  openForm: (navigation, id) => navigation.navigate('ExpenseForm', {id}),
});

export const moneyWordings: Wordings = {
  createExpense: expense('Add expense'),
  updateExpense: expense('Edit expense'),
  deleteExpense: expense('Delete expense'),
};
