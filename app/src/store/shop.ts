import {
  formatLocal,
  formatMoney,
  formatQuantity,
  formatUnitCost,
  localDate,
} from '@coffee/domain';
import type {DecimalSeparator, Measure, Shop, Unit} from '@coffee/domain';
import {useLocales} from 'expo-localization';
import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {currentWorkspace, engine} from '../services/engine';
import type {Surroundings} from '../services/sync/area';

export const CHOSEN_SHOP = 'shopId';
const DAY_CHECK = 15_000;

export const ShopContext = createContext<Shop | undefined>(undefined);
export const SurroundingsContext = createContext<Surroundings | undefined>(
  undefined,
);

export const selectShop = (shopId: string): Promise<void> =>
  currentWorkspace().notes.set(CHOSEN_SHOP, shopId);

/** The shop last chosen on this device, or the owner's only one. */
export function useOptionalShop(): Shop | undefined {
  return useContext(ShopContext);
}

export interface CurrentShop {
  shop: Shop;
  locale: string;
  separator: DecimalSeparator;
  /** The server's time in milliseconds, also offline. */
  now: () => number;
  /** The date in the shop's zone. It changes at midnight. */
  today: string;
  money: (minor: number) => string;
  quantity: (qty: number, unit: Unit) => string;
  unitCost: (unitCost: number, measure: Unit | Measure) => string;
  /** An instant on the shop's clock, by a date-fns pattern. */
  time: (at: number | string, pattern?: string) => string;
}

export function useShop(): CurrentShop {
  const shop = useOptionalShop();
  if (!shop) throw new Error('This screen needs a shop.');
  const [{languageTag: locale, decimalSeparator}] = useLocales();
  const {now} = engine.clock;
  const {currency, timeZone} = shop;
  const today = localDate(now(), timeZone);
  const [, showDay] = useState(today);
  useEffect(() => {
    const timer = setInterval(
      () => showDay(localDate(now(), timeZone)),
      DAY_CHECK,
    );
    return () => clearInterval(timer);
  }, [now, timeZone]);

  return useMemo(
    () => ({
      shop,
      locale,
      separator: decimalSeparator === ',' ? ',' : '.',
      now,
      today,
      money: minor => formatMoney(minor, currency, locale),
      quantity: (qty, unit) => formatQuantity(qty, unit, locale),
      unitCost: (cost, measure) =>
        formatUnitCost(cost, measure, currency, locale),
      time: (at, pattern = 'HH:mm') => formatLocal(at, timeZone, pattern),
    }),
    [shop, locale, decimalSeparator, now, today, currency, timeZone],
  );
}
