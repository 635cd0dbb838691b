import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOnline} from '../../store';
import {useFailedReads} from '../../store/failedReads';
import {useTimeText} from '../../store/lastUpdated';
import {space} from '../../utils/theme';
import {useAction} from '../../utils/useAction';
import {Notice} from '../ui/Notice';

/** Says that a page shows old data because the server failed. Offline, the banner says so. */
export function OutOfDate(): ReactElement | null {
  const failed = useFailedReads();
  const online = useOnline();
  const action = useAction();
  const time = useTimeText(Math.min(...failed.map(({at}) => at)));
  if (!failed[0] || !online) return null;
  const since = time ? ` since ${time}` : '';
  return (
    <View style={styles.place}>
      <Notice
        tone="negative"
        message={`Not updated${since}. ${failed[0].error.message}`}
        action={{
          label: 'Retry',
          busy: action.busy,
          onPress: () =>
            action.run(() => Promise.all(failed.map(one => one.refetch()))),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {paddingHorizontal: space.lg, paddingTop: space.sm},
});
