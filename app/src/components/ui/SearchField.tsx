import type {ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {space} from '../../utils/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  const {label, value, onChange} = props;
  return (
    <TextField
      hideLabel
      role="searchbox"
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      onSubmit={Keyboard.dismiss}
      leading={<Icon name="search" size={20} />}
      trailing={
        value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              label="Clear search"
              onPress={() => onChange('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({clear: {marginRight: -space.md}});
