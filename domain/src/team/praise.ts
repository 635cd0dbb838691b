import {firstNameOf, isNegative} from '../feedback/feedback';
import {searchWords} from '../feedback/filters';
import type {Feedback} from '../records/feedback';

/** An address, a handle or a telephone number. */
const CONTACT = /@|\d[\d\s().-]{5,}\d/;

/** The kind comments that a barista may be shown: those that name no customer and no colleague. */
export function quotablePraise(
  feedback: readonly Feedback[],
  barista: string,
  colleagues: readonly string[],
): string[] {
  const customers = feedback.map(one => one.customerFirstName);
  const own = searchWords(barista);
  const names = new Set(
    searchWords(...customers, ...colleagues.map(firstNameOf))
      .filter(name => !own.includes(name))
      .flatMap(name => [name, `${name}s`]),
  );
  const comments = feedback.flatMap(({rating, comment}) =>
    comment && !isNegative(rating) ? comment : [],
  );
  return [...new Set(comments)].filter(
    comment =>
      !CONTACT.test(comment) &&
      !searchWords(comment).some(word => names.has(word)),
  );
}
