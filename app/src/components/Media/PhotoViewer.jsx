import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import layout from '../../styles/layout.styles';
import styles from '../../styles/pictures.styles';
import { IconButton, Row, Text } from '../Common';
import Photo from './Photo';

/** Shows photos whole, one at a time, over everything else. Mount it only while it is open. */
export default function PhotoViewer({ urls, startAt = 0, onClose }) {
  const [shown, setShown] = useState(startAt);
  const { top, bottom } = useSafeAreaInsets();
  const place = `Photo ${shown + 1} of ${urls.length}`;
  const step = (by) => () => setShown((shown + by + urls.length) % urls.length);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Photo" onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.viewerBar}>
          <IconButton icon="close" label="Close" tone="onDark" onPress={onClose} />
        </Row>
        <View style={layout.fill}>
          <Photo url={urls[shown]} label={place} contentFit="contain" />
        </View>
        {urls.length > 1 && (
          <Row spread style={styles.viewerBar}>
            <IconButton icon="chevron-left" label="Previous photo" tone="onDark" onPress={step(-1)} />
            <Text variant="label" tone="onDark" figures>
              {place}
            </Text>
            <IconButton icon="chevron-right" label="Next photo" tone="onDark" onPress={step(1)} />
          </Row>
        )}
      </View>
    </Modal>
  );
}
