import {daysIn, field, formatDate, newSeries, seriesUpTo} from '@coffee/domain';
import type {BodyOf} from '@coffee/domain';
import type {Format} from '../../../components';
import {choose, confirm} from '../../../utils/dialog';
import {dateText} from '../wording';

/** The date that the owner means, or none if they back out. One ahead is often last year's, mistyped. */
export async function meantDate(
  date: string,
  format: Format,
): Promise<string | undefined> {
  const {today} = format;
  if (date <= today) return date;
  const yearBefore = `${Number(date.slice(0, 4)) - 1}${date.slice(4)}`;
  const isLikelier =
    field.date.safeParse(yearBefore).success &&
    yearBefore <= today &&
    daysIn({from: yearBefore, to: today}) < daysIn({from: today, to: date});
  const mended = {label: `Use ${formatDate(yearBefore)}`, value: yearBefore};
  const kept = {label: 'Keep this date', value: date};
  return choose({
    title: `${dateText(date, format)} is in the future`,
    message: 'The expense counts on that day, and not before.',
    choices: isLikelier ? [mended, kept] : [kept],
  });
}

/** A repeating expense that starts in the past books all its dates since, which is asked first. */
export async function agreesToBacklog(
  input: Omit<BodyOf<'createSeries'>, 'id'>,
  format: Format,
): Promise<boolean> {
  const {length} = seriesUpTo(
    newSeries({...input, id: ''}),
    format.today,
  ).expenses;
  return (
    length < 2 ||
    confirm({
      title: `Book ${length} expenses now?`,
      message: `One for every ${input.every} since ${formatDate(input.nextDate)}, ${format.money(length * input.amount)} in all.`,
      confirmLabel: `Book ${length}`,
    })
  );
}
