import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, TextField, type TextFieldProps} from '../../../components';
import {space} from '../../../utils/theme';

export function PasswordField(props: TextFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <View style={styles.eye}>
          <IconButton
            icon={shown ? 'visibility-off' : 'visibility'}
            label={`${shown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
            onPress={() => setShown(!shown)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({eye: {marginRight: -space.md}});
