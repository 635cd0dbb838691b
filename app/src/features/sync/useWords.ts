import {
  formatLocal,
  formatMoney,
  formatExactQuantity,
  UNITS,
} from '@coffee/domain';
import type {Edit, SeenItem} from '../../services/sync/edit';
import {currencyOf} from '../../services/sync/request';
import {useAll, useShop} from '../../store';
import {locale} from '../../utils/locale';
import type {Words} from './wording/words';

/** The words for one edit, which may belong to another of the owner's shops. */
export function useWords(edit: Edit): Words & {otherShopName?: string} {
  const {shop: open} = useShop();
  const {shopId} = edit;
  const shop = useAll('listShops').data?.find(({id}) => id === shopId) ?? open;
  const items = useAll('listStockItems', {shopId}).data;
  const categories = useAll('listCategories', {shopId}).data;
  const products = useAll('listProducts', {shopId}).data;
  const areas = useAll('listStorageAreas', {shopId}).data;
  const itemOf = (itemId: string): SeenItem | undefined =>
    edit.items[itemId] ?? items?.find(({id}) => id === itemId);
  return {
    otherShopName: shop.id === open.id ? undefined : shop.name,
    money: minor =>
      formatMoney(minor, currencyOf(edit) ?? shop.currency, locale),
    time: at => formatLocal(at, shop.timeZone, 'd MMM, HH:mm'),
    itemName: itemId => itemOf(itemId)?.name ?? 'Unknown item',
    quantity: (qty, unitOrItemId) =>
      formatExactQuantity(
        qty,
        UNITS.find(unit => unit === unitOrItemId) ??
          itemOf(unitOrItemId)?.unit ??
          'pcs',
        locale,
        shop.measures,
      ),
    categoryName: categoryId =>
      categories?.find(({id}) => id === categoryId)?.name ?? 'Deleted category',
    areaName: areaId =>
      areas?.find(({id}) => id === areaId)?.name ?? 'Deleted area',
    productName: productId =>
      products?.find(({id}) => id === productId)?.name ?? 'Deleted product',
  };
}
