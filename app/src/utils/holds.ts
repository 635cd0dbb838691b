/** Whether any text, number or flag within a JSON value passes the test. */
export const holds = (
  value: unknown,
  test: (leaf: unknown) => boolean,
): boolean =>
  typeof value === 'object' && value !== null
    ? Object.values(value).some(inner => holds(inner, test))
    : test(value);
