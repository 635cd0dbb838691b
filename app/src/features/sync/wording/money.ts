import {formatDate, type Transaction} from '@coffee/domain';
import {
  NONE,
  photoFact,
  type Fact,
  type Wording,
  type Wordings,
  type Words,
  yesOrNo,
} from './words';

type Spent = Pick<Transaction, 'amount' | 'tax' | 'category' | 'note'>;

const subject = ({category, amount}: Spent, {money}: Words): string =>
  [category, money(amount)].filter(Boolean).join(', ');

const spentFacts = (record: Spent, {money}: Words): Fact[] => [
  {label: 'Amount', text: money(record.amount)},
  ...(record.tax ? [{label: 'Tax included', text: money(record.tax)}] : []),
  {label: 'Category', text: record.category || NONE},
  {label: 'Note', text: record.note || NONE},
];

const expense = (
  action: string,
): Wording<'createExpense' | 'updateExpense' | 'deleteExpense'> => ({
  icon: 'receipt-long',
  action,
  subject,
  facts: (record, words) => [
    ...spentFacts(record, words),
    {label: 'Date', text: formatDate(record.date)},
    ...(record.shiftId
      ? [{label: 'Paid from the till', text: yesOrNo(true)}]
      : []),
    photoFact(record.photoUrl),
  ],
  openForm: (navigation, id) => navigation.navigate('ExpenseForm', {id}),
});

const series = (
  action: string,
): Wording<'createSeries' | 'updateSeries' | 'stopSeries'> => ({
  icon: 'repeat',
  action,
  subject,
  facts: (record, words) => [
    ...spentFacts(record, words),
    {label: 'Repeat', text: `Every ${record.every}`},
    {label: 'Next date', text: formatDate(record.nextDate)},
  ],
  openForm: (navigation, id) => navigation.navigate('SeriesForm', {id}),
});

export const moneyWordings: Wordings = {
  createExpense: expense('Add expense'),
  updateExpense: expense('Edit expense'),
  deleteExpense: expense('Delete expense'),
  createSeries: series('Add repeating expense'),
  updateSeries: series('Edit repeating expense'),
  stopSeries: series('Stop repeating expense'),
};
