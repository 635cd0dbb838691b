import {launchImageLibraryAsync} from 'expo-image-picker';
import {useState, type ReactElement} from 'react';
import {Linking, Platform, StyleSheet} from 'react-native';
import {
  Button,
  FieldFrame,
  Notice,
  Row,
  Touchable,
  useHoldSave,
} from '../../../components';
import {addPhoto} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {useAction} from '../../../utils/useAction';
import {howToEnable, usePhotoAccess} from '../access';
import {toJpeg} from '../toJpeg';
import {CameraSheet} from './CameraSheet';
import {Photo} from './Photo';

interface Props {
  label: string;
  /** A photoUrl. The photo stays on the device until the edit that names it is sent. */
  value: string | null;
  onChange: (photoUrl: string | null) => void;
  error?: string;
}

const openSettings =
  Platform.OS === 'web'
    ? undefined
    : {label: 'Open Settings', onPress: () => Linking.openSettings()};

export function PhotoField({
  label,
  value,
  onChange,
  error,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const access = usePhotoAccess();
  const action = useAction();
  const [shooting, setShooting] = useState(false);
  const [attaching, setAttaching] = useState(false);
  useHoldSave(action.busy || attaching);

  async function attach(uri: string): Promise<void> {
    setAttaching(true);
    try {
      onChange(await addPhoto(await toJpeg(uri)));
    } finally {
      setAttaching(false);
    }
  }

  async function shoot(): Promise<void> {
    setShooting(await access.request('camera'));
  }

  async function pick(): Promise<void> {
    if (!(await access.request('library'))) return;
    const {assets} = await launchImageLibraryAsync({mediaTypes: 'images'});
    if (assets?.[0]) await attach(assets[0].uri);
  }

  return (
    <FieldFrame label={label} error={action.error ?? error}>
      {value ? (
        <Row gap="md" wrap>
          <Touchable
            aria-label={`View ${label.toLowerCase()}`}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photoUrl: value,
                title: label,
              })
            }>
            <Photo photoUrl={value} height={96} />
          </Touchable>
          <Button
            destructive
            variant="plain"
            icon="delete-outline"
            label="Remove photo"
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        <>
          <Row wrap>
            <Button
              variant="outline"
              icon="photo-camera"
              label="Camera"
              accessibilityLabel="Take photo with camera"
              style={styles.origin}
              disabled={action.busy}
              onPress={() => action.run(shoot)}
            />
            <Button
              variant="outline"
              icon="photo-library"
              label="Library"
              accessibilityLabel="Choose photo from library"
              style={styles.origin}
              busy={action.busy}
              onPress={() => action.run(pick)}
            />
          </Row>
          {access.denied.length > 0 && (
            <Notice
              tone="warning"
              message={howToEnable(access.denied)}
              action={openSettings}
            />
          )}
        </>
      )}
      {shooting && (
        <CameraSheet
          title={label}
          onTaken={attach}
          onClose={() => setShooting(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({origin: {flexGrow: 1}});
