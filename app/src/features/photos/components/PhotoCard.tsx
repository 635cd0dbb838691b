import type {ReactElement} from 'react';
import {Card, Icon, Row, Text} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {Photo} from './Photo';

/** A photo on a detail page. A tap opens it in full. */
export function PhotoCard({
  label,
  photoUrl,
}: {
  label: string;
  photoUrl: string;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card
      accessibilityLabel={`View ${label.toLowerCase()}`}
      onPress={() =>
        navigation.navigate('PhotoViewer', {photoUrl, title: label})
      }>
      <Row spread>
        <Text bold>{label}</Text>
        <Icon name="open-in-full" size={18} />
      </Row>
      <Photo photoUrl={photoUrl} width="100%" height={180} />
    </Card>
  );
}
