import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { ROUTES } from '../../../constants/routes.constants';
import styles from '../../../styles/Courses/activity.styles';
import page from '../../../styles/Courses/coursePage.styles';
import { Panel, Section, Tappable, Text } from '../../Common';
import Photo from '../../Common/Media/Photo';
import PhotoViewer from '../../Common/Media/PhotoViewer';

/** Each caption leads to the photo's tip or review, where it can be reported. */
export default function CoursePhotos({ courseId, photos }) {
  const navigation = useNavigation();
  const [opened, setOpened] = useState(null);
  const openSource = (number) =>
    number
      ? navigation.navigate(ROUTES.HOLE_GUIDE, { courseId, number })
      : navigation.navigate(ROUTES.REVIEWS, { courseId });

  return (
    <Section title="Golfers’ photos">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={page.holeStrip}
        contentContainerStyle={page.holeStripContent}
      >
        {photos.map(({ url, number, author }, place) => (
          <Panel key={url} flush style={styles.photoTile}>
            <Tappable
              label={`Open course photo ${place + 1} of ${photos.length}`}
              onPress={() => setOpened(place)}
              style={styles.photo}
            >
              <Photo small url={url} />
            </Tappable>
            <Tappable onPress={() => openSource(number)} style={styles.photoSource}>
              <Text variant="label">{number ? `Hole ${number}` : 'From a review'}</Text>
              <Text variant="caption" tone="third" numberOfLines={1}>
                {author.displayName}
              </Text>
            </Tappable>
          </Panel>
        ))}
      </ScrollView>
      {opened !== null && (
        <PhotoViewer urls={photos.map(({ url }) => url)} startAt={opened} onClose={() => setOpened(null)} />
      )}
    </Section>
  );
}
