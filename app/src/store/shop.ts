import {localDate, type Shop} from '@coffee/domain';
import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {create} from 'zustand';
import {currentWorkspace, engine} from '../services/engine';
import type {Surroundings} from '../services/sync/area';

export const CHOSEN_SHOP = 'shopId';
const DAY_CHECK = 15_000;

export const ShopContext = createContext<Shop | undefined>(undefined);
export const SurroundingsContext = createContext<Surroundings | undefined>(
  undefined,
);

/** The shop in an open Create shop form. It does not open by itself, which would close that form. */
export const useShopInMaking = create<{id?: string}>(() => ({}));

export const selectShop = (shopId: string): Promise<void> =>
  currentWorkspace().notes.set(CHOSEN_SHOP, shopId);

/** The shop last chosen on this device, or the owner's only one. */
export function useOptionalShop(): Shop | undefined {
  return useContext(ShopContext);
}

export interface CurrentShop {
  shop: Shop;
  /** The server's time in milliseconds, also offline. */
  now: () => number;
  /** The date in the shop's zone. It changes at midnight. */
  today: string;
}

export function useShop(): CurrentShop {
  const shop = useOptionalShop();
  if (!shop) throw new Error('This screen needs a shop.');
  const {now} = engine.clock;
  const {timeZone} = shop;
  const today = localDate(now(), timeZone);
  const [, showDay] = useState(today);
  useEffect(() => {
    const timer = setInterval(
      () => showDay(localDate(now(), timeZone)),
      DAY_CHECK,
    );
    return () => clearInterval(timer);
  }, [now, timeZone]);

  return useMemo(() => ({shop, now, today}), [shop, now, today]);
}
