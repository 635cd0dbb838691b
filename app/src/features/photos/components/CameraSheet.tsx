import {CameraView} from 'expo-camera';
import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Notice, Sheet} from '../../../components';
import {space} from '../../../utils/theme';
import {useAction} from '../../../utils/useAction';

interface Props {
  title: string;
  onTaken: (uri: string) => Promise<void>;
  onClose: () => void;
}

export function CameraSheet({title, onTaken, onClose}: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const action = useAction();
  const problem =
    state === 'failed'
      ? 'The camera did not start. Close this and choose a photo instead.'
      : action.error;

  async function take(): Promise<void> {
    const picture = await camera.current?.takePictureAsync();
    if (!picture) return;
    await onTaken(picture.uri);
    onClose();
  }

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={
        <>
          {problem ? <Notice tone="negative" message={problem} /> : null}
          <Button
            label="Capture"
            icon="photo-camera"
            busy={action.busy}
            disabled={state !== 'ready'}
            onPress={() => action.run(take)}
          />
        </>
      }>
      <CameraView
        ref={camera}
        facing="back"
        flash="auto"
        style={styles.camera}
        onCameraReady={() => setState('ready')}
        onMountError={() => setState('failed')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({camera: {flex: 1, marginBottom: space.md}});
