import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {Icon, type IconName} from '../../../components';
import {usePhotoSource} from '../../../store';
import {radius, themedStyles} from '../../../utils/theme';

interface Props {
  photoUrl: string | null;
  height: number;
  /** Square unless given. */
  width?: DimensionValue;
  /** A product's photo, which customers see too. */
  isPublic?: boolean;
  /** Shown where there is no photo, and until it loads. */
  icon?: IconName;
}

/** A photo cropped to a box. Decoration: whatever holds it carries the label. */
export function Photo({
  photoUrl,
  height,
  width = height,
  isPublic,
  icon = 'image',
}: Props): ReactElement {
  const styles = useStyles();
  const {source, error} = usePhotoSource(photoUrl, {isPublic});
  return (
    <View aria-hidden style={[styles.box, {width, height}]}>
      <Icon name={error ? 'cloud-off' : icon} />
      {source && (
        <Image
          source={source}
          accessibilityLabel=""
          // A private photo is wiped at sign-out, so no second copy is kept on the disk.
          cachePolicy={isPublic ? 'disk' : 'none'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.mutedSoft,
  },
}));
