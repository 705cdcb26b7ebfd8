import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { dotted, formatLength } from '../../../helpers/Courses/courseText.helper';
import useChosenTee from '../../../hooks/Courses/useChosenTee';
import useGuide from '../../../hooks/Courses/useGuide';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import styles from '../../../styles/Courses/coursePage.styles';
import { Card, Section, Text } from '../../Common';
import HoleThumbnail from './HoleThumbnail';

/** A tile for each hole. Showing it fetches the guide, which is then on the phone for the round. */
export default function GuidePreview({ course }) {
  const navigation = useNavigation();
  const guide = useGuide(course.id);
  const [tee] = useChosenTee(course);
  const [unit] = useLengthUnit();
  const pages = Array.from({ length: guide.holeCountWith(tee) }, (_, at) => guide.pageOf(at + 1));
  const isIllustrated = pages.some((page) => page.shapes || page.guideImageUrl);
  const open = (number) => navigation.navigate('HoleGuide', { courseId: course.id, number });
  if (!tee && !isIllustrated && !pages.some((page) => page.guideNotes || page.note)) return null;

  return (
    <Section title="Hole by hole" action={{ label: 'Open guide', onPress: () => open(1) }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.holeStrip}
        contentContainerStyle={styles.holeStripContent}
      >
        {pages.map((page) => {
          const hole = tee?.holes[page.number - 1];
          return (
            <Card key={page.number} flush onPress={() => open(page.number)} style={styles.holeTile}>
              {isIllustrated && <HoleThumbnail page={page} />}
              <View style={styles.holeTileText}>
                <Text variant="strong">Hole {page.number}</Text>
                {hole && (
                  <Text variant="caption" tone="third">
                    {dotted([`Par ${hole.par}`, formatLength(hole[unit], unit)])}
                  </Text>
                )}
              </View>
            </Card>
          );
        })}
      </ScrollView>
    </Section>
  );
}
