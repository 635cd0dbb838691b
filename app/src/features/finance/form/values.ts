import {field, holdsItsTax, LIMITS, TAX_TOO_LARGE} from '@coffee/domain';
import type {Series, Transaction} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {useFormat} from '../../../components';
import {typed} from '../../../utils/typed';

interface Chosen {
  date: string;
  every: Series['every'] | null;
  shiftId: string | null;
  photoUrl: string | null;
}
type Written = 'amount' | 'tax' | 'category' | 'note';
export type ExpenseValues = Chosen & Pick<Series, Written>;
export type ExpenseFormState = UseFormReturn<
  Chosen & Record<Written, string>,
  unknown,
  ExpenseValues
>;

const orNull = <T>(value: T): T | null => value || null;

/** The form of an expense, single or repeating. */
export function useExpenseForm(
  start: Partial<
    Pick<Transaction, Written | 'date' | 'shiftId' | 'photoUrl'> &
      Pick<Series, 'every'>
  >,
): ExpenseFormState {
  const format = useFormat();
  const rules = z
    .object({
      amount: typed(format.parseMoney, field.positiveAmount, 'Enter an amount'),
      tax: z
        .string()
        .transform(text => text.trim() || '0')
        .pipe(typed(format.parseMoney, field.amount))
        .transform(orNull),
      category: field.text(LIMITS.nameLength).transform(orNull),
      note: field.note.transform(orNull),
      date: field.date,
      every: z.enum(['week', 'month']).nullable(),
      shiftId: z.string().nullable(),
      photoUrl: field.photoUrl.nullable(),
    })
    .refine(holdsItsTax, {
      path: ['tax'],
      error: TAX_TOO_LARGE,
      when: ({issues}) => issues.length === 0,
    });
  return useForm({
    resolver: zodResolver(rules),
    defaultValues: {
      amount: start.amount ? format.moneyText(start.amount) : '',
      tax: start.tax ? format.moneyText(start.tax) : '',
      category: start.category ?? '',
      note: start.note ?? '',
      date: start.date ?? format.today,
      every: start.every ?? null,
      shiftId: start.shiftId ?? null,
      photoUrl: start.photoUrl ?? null,
    },
  });
}
