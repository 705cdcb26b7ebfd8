import { useRef, useState } from 'react';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styles from '../../../styles/Common/pictures.styles';
import { IconButton, Row, Text } from '../index';
import Photo from './Photo';

/** Shows photos whole, a swipe apart, over everything else. Mount it only while it is open. */
export default function PhotoViewer({ urls, startAt = 0, onClose }) {
  const [shown, setShown] = useState(startAt);
  const [height, setHeight] = useState(0);
  const strip = useRef(null);
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const placeOf = (index) => `Photo ${index + 1} of ${urls.length}`;

  function step(by) {
    const index = (shown + by + urls.length) % urls.length;
    setShown(index);
    strip.current.scrollToIndex({ index, animated: false });
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Photo" onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.viewerBar}>
          <IconButton icon="close" label="Close" tone="onDark" onPress={onClose} />
        </Row>
        <FlatList
          ref={strip}
          tabIndex={0}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={urls}
          keyExtractor={(_, index) => String(index)}
          getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
          initialScrollIndex={startAt}
          initialNumToRender={1}
          windowSize={3}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index }) => (
            <View style={{ width, height }}>
              <Photo url={item} label={placeOf(index)} contentFit="contain" />
            </View>
          )}
        />
        {urls.length > 1 && (
          <Row spread style={styles.viewerBar}>
            <IconButton icon="chevron-left" label="Previous photo" tone="onDark" onPress={() => step(-1)} />
            <Text variant="label" tone="onDark" figures>
              {placeOf(shown)}
            </Text>
            <IconButton icon="chevron-right" label="Next photo" tone="onDark" onPress={() => step(1)} />
          </Row>
        )}
      </View>
    </Modal>
  );
}
