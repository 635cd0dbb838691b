const formats = new Map<string, Intl.NumberFormat>();

/** Formats with a true minus sign. `Intl` formats are slow to make, so they are kept. */
export function formatNumber(
  value: number,
  options: Intl.NumberFormatOptions = {},
  locale?: string,
): string {
  const key = `${locale}${JSON.stringify(options)}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, options);
    formats.set(key, format);
  }
  return (value < 0 ? '−' : '') + format.format(Math.abs(value));
}
