import type {Alert} from '@coffee/domain';
import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {create} from 'zustand';
import {notifier} from '../../services/alerts/notifier';
import {pushGateway, selectShop, useAll, useShop} from '../../store';
import {useAppNavigation} from '../../utils/navigation';
import {toast} from '../../utils/toast';

/** Outlives the change of shop that opening an alert may need. */
const useTapped = create<{alert?: Alert}>(() => ({}));
const open = (alert: Alert): void => useTapped.setState({alert});

/** Shows alerts while the app is open, and opens the item or feedback of one that is tapped. */
export function useAlerts(): void {
  const navigation = useAppNavigation();
  const shopId = useShop().shop.id;
  const shops = useAll('listShops').data;
  const tapped = useTapped(state => state.alert);

  useEffect(() => notifier.onTap(open), []);
  useEffect(
    () =>
      pushGateway.onReceive(alert =>
        toast(`${alert.title}\n${alert.body}`, {
          label: 'Open',
          onPress: () => open(alert),
        }),
      ),
    [],
  );

  useEffect(() => {
    if (!tapped) return;
    if (tapped.shopId !== shopId) {
      if (shops?.some(({id}) => id === tapped.shopId))
        selectShop(tapped.shopId);
      return;
    }
    // The navigator mounts in the same pass.
    const timer = setTimeout(() => {
      useTapped.setState({alert: undefined});
      const {kind, refId: id} = tapped;
      if (kind === 'low_stock') {
        if (id) navigation.navigate('ItemDetail', {id});
        else navigation.navigate('LowStock');
      } else if (id)
        navigation.dispatch(StackActions.push('FeedbackDetail', {id}));
      else
        navigation.dispatch(
          StackActions.push('FeedbackList', {negative: true, unreviewed: true}),
        );
    });
    return () => clearTimeout(timer);
  }, [tapped, shopId, shops, navigation]);
}
