import type {Shop} from '@coffee/domain';
import {StackActions, type StackActionType} from '@react-navigation/native';
import {useEffect} from 'react';
import {create} from 'zustand';
import {notifier} from '../../services/alerts/notifier';
import type {AlertTarget} from '../../services/alerts/PushGateway';
import {call, selectShop, useAll, useShop} from '../../store';
import {confirm} from '../../utils/dialog';
import {useAppNavigation} from '../../utils/navigation';
import {toast} from '../../utils/toast';
import {hasUnsaved} from '../../utils/unsaved';
import {announceAlerts} from './announce';

/** The alert being opened. It outlives the change of shop that it may need. */
const useOpening = create<{alert?: AlertTarget; switching?: boolean}>(
  () => ({}),
);

/** Opens the item or feedback of an alert, in its own shop, and marks it read. */
export const openAlert = (alert: AlertTarget): void =>
  useOpening.setState({alert}, true);

function screenOf({kind, refId: id}: AlertTarget): StackActionType {
  const {push} = StackActions;
  if (kind === 'low_stock')
    return id ? push('ItemDetail', {id}) : push('LowStock');
  return id
    ? push('FeedbackDetail', {id})
    : push('FeedbackList', {negative: true, unreviewed: true});
}

/** A change of shop closes every screen, so it asks first if one holds something typed. */
async function switchTo({id, name}: Shop): Promise<void> {
  useOpening.setState({switching: true});
  const agreed =
    !hasUnsaved() ||
    (await confirm({
      title: `Switch to ${name}?`,
      message:
        'What you entered here has not been saved. The alert stays behind the bell if you want to finish first.',
      confirmLabel: 'Discard and switch',
      cancelLabel: 'Keep editing',
      destructive: true,
    }));
  if (!agreed) return useOpening.setState({}, true);
  toast(`Switched to ${name}`);
  await selectShop(id);
}

/** Shows alerts while the app is open, and opens one that is tapped. */
export function useAlerts(): void {
  const navigation = useAppNavigation();
  const shopId = useShop().shop.id;
  const shops = useAll('listShops').data;
  const {alert, switching} = useOpening();

  useEffect(() => notifier.onTap(openAlert), []);
  useEffect(
    () =>
      announceAlerts(shopId, ([first, second]) =>
        first && !second ? openAlert(first) : navigation.navigate('Alerts'),
      ),
    [shopId, navigation],
  );

  useEffect(() => {
    if (!alert) return;
    if (alert.shopId !== shopId) {
      const shop = shops?.find(({id}) => id === alert.shopId);
      if (shop && !switching) switchTo(shop);
      return;
    }
    // The navigator mounts in the same pass.
    const timer = setTimeout(() => {
      useOpening.setState({}, true);
      // The screens behind are gone, so Back leads to the other alerts.
      if (switching) navigation.navigate('Alerts');
      navigation.dispatch(screenOf(alert));
      // With no network the alert opens all the same, and stays unread.
      call('markAlertRead', {shopId, id: alert.id}).catch(() => undefined);
    });
    return () => clearTimeout(timer);
  }, [alert, switching, shopId, shops, navigation]);
}
