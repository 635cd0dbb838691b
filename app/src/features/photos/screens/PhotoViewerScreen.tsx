import {Image} from 'expo-image';
import {useState, type ReactElement} from 'react';
import {Platform, ScrollView, StyleSheet, View} from 'react-native';
import {LoadState, PageFrame} from '../../../components';
import {usePhotoSource} from '../../../store';
import {useParams} from '../../../utils/navigation';

const ZOOM = 3;
const tabIndex = Platform.OS === 'web' ? 0 : undefined;

/** A photo in full, with a zoom for an invoice's small print. */
export function PhotoViewerScreen(): ReactElement {
  const {photoUrl, title} = useParams<'PhotoViewer'>();
  const {source, error, refetch} = usePhotoSource(photoUrl);
  const [zoomed, setZoomed] = useState(false);
  const [frame, setFrame] = useState({width: 0, height: 0});
  const [aspect, setAspect] = useState(1);
  const fitted = Math.min(frame.width, frame.height * aspect);
  const width = fitted * (zoomed ? ZOOM : 1);
  return (
    <PageFrame
      title={title}
      actions={[
        {
          icon: zoomed ? 'zoom-out' : 'zoom-in',
          label: zoomed ? 'Zoom out' : 'Zoom in',
          disabled: !source,
          onPress: () => setZoomed(!zoomed),
        },
      ]}>
      {() => (
        <View
          style={styles.frame}
          onLayout={event => setFrame(event.nativeEvent.layout)}>
          <LoadState query={{data: source, isPending: !source, error, refetch}}>
            {loaded => (
              <ScrollView
                tabIndex={tabIndex}
                maximumZoomScale={ZOOM}
                contentContainerStyle={styles.centre}>
                <ScrollView
                  horizontal
                  tabIndex={tabIndex}
                  style={styles.across}
                  contentContainerStyle={styles.centre}>
                  <Image
                    accessible
                    accessibilityLabel={title}
                    source={loaded}
                    cachePolicy="none"
                    contentFit="contain"
                    allowDownscaling={false}
                    onLoad={({source: size}) =>
                      setAspect(size.width / size.height)
                    }
                    style={{width, height: width / aspect}}
                  />
                </ScrollView>
              </ScrollView>
            )}
          </LoadState>
        </View>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  centre: {flexGrow: 1, justifyContent: 'center'},
  across: {flexGrow: 0},
});
