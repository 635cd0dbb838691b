import {
  formatNumber,
  parseDecimal,
  taxPercent,
  toInputText,
  type Parsed,
} from '@coffee/domain';
import {z} from 'zod';
import {locale, separator} from '../../utils/locale';
import {typed} from '../../utils/typed';

function parseRate(text: string): Parsed<number> {
  const parsed = parseDecimal(text.replace('%', ''), separator);
  return parsed.ok ? {ok: true, value: parsed.value.toNumber()} : parsed;
}

/** Reads a typed percentage. An empty field is no rate. */
export const rateRule: z.ZodType<number | null, string> = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(typed(parseRate, taxPercent).nullable());

export function changesRate(
  text: string,
  saved: number | null = null,
): boolean {
  const {success, data} = rateRule.safeParse(text);
  return success && data !== saved;
}

/** A rate as text for its field. */
export const rateText = (rate: number | null = null): string =>
  rate === null ? '' : toInputText(rate, separator);

/** "8.875%". */
export const formatRate = (rate: number): string =>
  formatNumber(
    rate / 100,
    {style: 'percent', maximumFractionDigits: 4},
    locale,
  );
