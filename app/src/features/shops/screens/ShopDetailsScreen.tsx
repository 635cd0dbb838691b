import {atFaceValue, formatMoney} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {offlineError} from '../../../services/api/ApiError';
import {useAll, useOnline, useSave, useShop} from '../../../store';
import {inform} from '../../../utils/dialog';
import {locale} from '../../../utils/locale';
import {useAppNavigation} from '../../../utils/navigation';
import {ShopForm, type ShopValues} from '../components/ShopForm';

export function ShopDetailsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {shop, today} = useShop();
  const [opened] = useState(shop);
  const [product] = useAll('listProducts').data ?? [];
  const online = useOnline();
  const save = useSave();

  /** What another currency does to the menu, if there is one. */
  function repricing(currency: string): string | undefined {
    if (!product || currency === opened.currency) return undefined;
    const price = atFaceValue(product.price, opened.currency, currency);
    const before = formatMoney(product.price, opened.currency, locale);
    const after = formatMoney(price, currency, locale);
    return `Menu prices keep their face value, with no exchange rate: ${product.name} goes from ${before} to ${after}.`;
  }

  async function submit(values: ShopValues): Promise<void> {
    // The currency and time zone decide how every other edit reads, so they are not changed offline.
    if (!online) throw offlineError();
    const {reply} = await save('updateShop', values, opened);
    navigation.goBack();
    const repriced = reply && repricing(values.currency);
    if (repriced) inform('Check your menu prices', repriced);
  }

  return (
    <ShopForm
      shop={opened}
      today={today}
      onSave={submit}
      currencyWarning={repricing}
    />
  );
}
