import {useEffect, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {EmptyState, Spinner} from '../../../components';
import {DataProvider} from '../../../store/DataProvider';
import {startUp, useStartUp} from '../../../store/session';
import {themedStyles} from '../../../utils/theme';

/** Opens the device's data, and shows the app once it is there. */
export function DataGate({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const {status, message} = useStartUp();
  useEffect(() => {
    startUp();
  }, []);

  if (status === 'ready') return <DataProvider>{children}</DataProvider>;
  return (
    <View role="main" style={styles.page}>
      {status === 'opening' && <Spinner />}
      {status === 'openElsewhere' && (
        <EmptyState
          icon="tab"
          title="Already open in another tab"
          message="Close the other tab and the app will open here."
        />
      )}
      {status === 'failed' && (
        <EmptyState
          tone="negative"
          icon="sd-storage"
          title="Could not open the saved data"
          message={message}
          action={{label: 'Retry', onPress: startUp}}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, justifyContent: 'center', backgroundColor: colors.page},
}));
