import * as domain from '@coffee/domain';
import {useMemo} from 'react';
import {useShop} from '../../store';
import {locale, separator} from '../../utils/locale';
import {quantityFormat, type QuantityFormat} from './quantityFormat';

export interface Format extends QuantityFormat {
  currency: string;
  timeZone: string;
  /** The date on the shop's clock. */
  today: string;
  /** "€12.50", or "—" for no value. */
  money: (minor: number | null) => string;
  /** "+€12.50", "−€12.50". */
  signedMoney: (minor: number) => string;
  /** "€1.2K", for a chart. It is shortened only where that loses nothing. */
  shortMoney: (minor: number) => string;
  /** "€1.19 / L". */
  unitCost: (cost: number, measure: domain.Unit | domain.Measure) => string;
  number: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** "Today", "Yesterday", "Mon 4 Jan", with the year when it is another. */
  day: (date: string) => string;
  /** The shop's date at an instant. */
  dateOf: (instant: string) => string;
  /** "09:30". */
  time: (instant: string) => string;
  /** "Today, 09:30". */
  dayTime: (instant: string) => string;
  /** "4 – 10 Jan 2027". */
  period: (period: domain.Period) => string;
  /** "28.6%" for 0.286. A share that rounds to nothing has no minus. */
  percent: (share: number) => string;
  /** An amount or a number as text for a field. */
  moneyText: (minor: number) => string;
  numberText: (value: number) => string;
  parseMoney: (text: string) => domain.Parsed<number>;
  /** A price that may be finer than the currency's digits. */
  parsePrice: (text: string) => ReturnType<typeof domain.parsePrice>;
}

function formatFor(
  currency: string,
  timeZone: string,
  today: string,
  system: domain.MeasureSystem = 'metric',
): Format {
  const {formatDate} = domain;
  const plus = (value: number): string => (value > 0 ? '+' : '');
  const format: Format = {
    ...quantityFormat(system),
    currency,
    timeZone,
    today,
    money: minor =>
      minor === null ? '—' : domain.formatMoney(minor, currency, locale),
    signedMoney: minor => plus(minor) + format.money(minor),
    shortMoney: minor => {
      const major = domain.toMajor(minor, currency);
      if (!major.isInteger() || major.precision() > 3)
        return format.money(minor);
      return format.number(major.toNumber(), {
        style: 'currency',
        currency,
        notation: 'compact',
        maximumSignificantDigits: 3,
      });
    },
    unitCost: (cost, measure) =>
      domain.formatUnitCost(cost, measure, currency, locale, system),
    number: (value, options) => domain.formatNumber(value, options, locale),
    day: date => {
      if (date === today) return 'Today';
      if (date === domain.addDays(today, -1)) return 'Yesterday';
      return formatDate(
        date,
        date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM yyyy',
      );
    },
    dateOf: instant => domain.localDate(Date.parse(instant), timeZone),
    time: instant => domain.formatLocal(instant, timeZone, 'HH:mm'),
    dayTime: instant =>
      `${format.day(format.dateOf(instant))}, ${format.time(instant)}`,
    period: ({from, to}) => {
      if (from === to) return format.day(from);
      const month = domain.periodAround('month', from);
      if (month.from === from && month.to === to)
        return formatDate(from, 'MMMM yyyy');
      const start =
        to <= month.to
          ? 'd'
          : from.slice(0, 4) === to.slice(0, 4)
            ? 'd MMM'
            : undefined;
      return `${formatDate(from, start)} – ${formatDate(to)}`;
    },
    moneyText: minor => domain.moneyText(minor, currency, separator),
    percent: share =>
      domain.formatNumber(
        Math.round(share * 1000) / 1000 || 0,
        {style: 'percent', maximumFractionDigits: 1},
        locale,
      ),
    numberText: value => domain.toInputText(value, separator),
    parseMoney: text => domain.parseMoney(text, currency, separator),
    parsePrice: text => domain.parsePrice(text, currency, separator),
  };
  return format;
}

/** Shows and reads money, quantities and dates for the current shop, in the device's locale. */
export function useFormat(): Format {
  const {
    shop: {currency, timeZone, measures},
    today,
  } = useShop();
  return useMemo(
    () => formatFor(currency, timeZone, today, measures),
    [currency, timeZone, today, measures],
  );
}
