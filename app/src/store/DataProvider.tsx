import {keepersByItem} from '@coffee/domain';
import type {StockItem} from '@coffee/domain';
import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useLayoutEffect, useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useStore} from 'zustand';
import {engine} from '../services/engine';
import {followShop} from '../services/live';
import {watchNetwork} from '../services/network';
import {keepReady} from '../services/prefetch';
import {queryClient} from '../services/queries';
import {useAll} from './reads';
import {useWorkspace, WorkspaceContext} from './session';
import {
  CHOSEN_SHOP,
  ShopContext,
  SurroundingsContext,
  useOptionalShop,
  useShopInMaking,
} from './shop';
import {setSurroundings} from './writes';

interface Props {
  children: ReactNode;
}

const NOTHING = new Map<string, never>();

function WithItems({children}: Props): ReactElement {
  const shop = useOptionalShop();
  const {data} = useAll('listStockItems');
  const {data: areas} = useAll('listStorageAreas');
  const surroundings = useMemo(() => {
    let items: Map<string, StockItem> | undefined;
    const keepers = keepersByItem(areas ?? []);
    return (
      shop && {
        shop,
        keepers: () => keepers,
        items: () => (items ??= new Map(data?.map(item => [item.id, item]))),
      }
    );
  }, [shop, data, areas]);
  useLayoutEffect(() => {
    setSurroundings(surroundings);
    return () => setSurroundings(undefined);
  }, [surroundings]);
  const workspace = useWorkspace();
  const shopId = shop?.id;
  const zone = shop?.timeZone;
  useEffect(
    () => (shopId && zone ? keepReady(workspace, shopId, zone) : undefined),
    [workspace, shopId, zone],
  );
  return (
    <SurroundingsContext value={surroundings}>{children}</SurroundingsContext>
  );
}

function WithShop({children}: Props): ReactElement {
  const {data: shops} = useAll('listShops');
  const chosen = useStore(useWorkspace().notes.state, n => n[CHOSEN_SHOP]);
  const inMaking = useShopInMaking(state => state.id);
  const shop = shops?.find(
    ({id}) => id === chosen || (shops.length === 1 && id !== inMaking),
  );
  const shopId = shop?.id;
  const bare = useMemo(
    () => shop && {shop, items: () => NOTHING, keepers: () => NOTHING},
    [shop],
  );

  useEffect(watchNetwork, []);
  useEffect(() => (shopId ? followShop(shopId) : undefined), [shopId]);

  return (
    <ShopContext value={shop}>
      <SurroundingsContext value={bare}>
        <WithItems>{children}</WithItems>
      </SurroundingsContext>
    </ShopContext>
  );
}

/** Gives the hooks their owner and shop. What it holds is mounted afresh for each sign-in. */
export function DataProvider({children}: Props): ReactElement {
  const workspace = useStore(engine.state, state => state.workspace);
  return (
    <QueryClientProvider client={queryClient}>
      <WorkspaceContext value={workspace}>
        {workspace ? (
          <WithShop key={workspace.ownerId}>{children}</WithShop>
        ) : (
          children
        )}
      </WorkspaceContext>
    </QueryClientProvider>
  );
}
