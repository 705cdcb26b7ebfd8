import { View } from 'react-native';
import styles from '../../styles/Common/pictures.styles';
import { Card, Row, Stack } from '../Common';
import Photo from '../Common/Media/Photo';
import Headline from './Headline';

export default function NewsCard({ item, onPress }) {
  const cover = item.mediaUrls[item.type === 'video' ? 1 : 0];
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Stack fill>
          <Headline item={item} variant="subheading" />
        </Stack>
        {cover && (
          <View style={[styles.frame, styles.cover]}>
            <Photo small url={cover} />
          </View>
        )}
      </Row>
    </Card>
  );
}
