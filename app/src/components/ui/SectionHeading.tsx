import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../utils/theme';
import {Button} from './Button';
import {Row} from './Layout';
import {Text} from './Text';

interface Props {
  title: string;
  action?: {label: string; onPress: () => unknown; accessibilityLabel?: string};
}

export function SectionHeading({title, action}: Props): ReactElement {
  return (
    <Row spread wrap style={!action && styles.alone}>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({alone: {paddingTop: space.sm}});
