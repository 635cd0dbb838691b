import {sameValue} from './sameValue';

/** The fields of a form that differ from the record it was opened with. */
export const changedFields = <Fields extends object>(
  fields: Fields,
  record: object,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        value !== undefined &&
        !sameValue(value, (record as Record<string, unknown>)[name]),
    ),
  ) as Partial<Fields>;
