import { lineOfPlay } from '@golf-community/rules/geometry/marks';
import { planHole } from '@golf-community/rules/geometry/yardageBook';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import Svg from 'react-native-svg';
import { ROUTES } from '../../../constants/routes.constants';
import { dotted } from '../../../helpers/Common/wording.helper';
import { formatLength } from '../../../helpers/Courses/courseText.helper';
import { frameHole } from '../../../helpers/Courses/holeFrame.helper';
import { useChosenTee, useGuide } from '../../../hooks/Courses/useCourse';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import styles from '../../../styles/Courses/coursePage.styles';
import { ListRow, Panel, RowGroup, Section, Text } from '../../Common';
import CourseRouting from './CourseRouting';
import GuideImage from './GuideImage';
import HoleGround from './HoleGround';

const FEWEST_FOR_A_ROUTING = 3;
const BOX = { width: 92, height: styles.holeThumbnail.height, marginX: 8, marginY: 10 };

const HoleThumbnail = memo(function HoleThumbnail({ shapes, guideImageUrl }) {
  const plan = shapes && planHole(shapes);
  return (
    <View aria-hidden style={styles.holeThumbnail}>
      {plan && (
        <Svg width={BOX.width} height={BOX.height}>
          <HoleGround plan={plan} frame={frameHole(plan, BOX)} />
        </Svg>
      )}
      {guideImageUrl && <GuideImage url={guideImageUrl} contentFit="cover" />}
    </View>
  );
});

function MappingRow({ pages, onPress }) {
  const known = pages.filter((page) => page.shapes || page.greenCentre).length;
  if (known === pages.length) return null;
  return (
    <RowGroup>
      <ListRow
        icon="crosshairs-gps"
        tint="accent"
        title={known ? `Distances on ${known} of ${pages.length} holes` : 'One round maps this course'}
        subtitle={`Mark ${known ? 'the rest' : 'each green'} as you play, and everyone gets distances.`}
        onPress={onPress}
      />
    </RowGroup>
  );
}

/** The routing, and a tile for each hole. Showing it fetches the guide, which is then on the phone for the round. */
export default memo(function GuidePreview({ course }) {
  const navigation = useNavigation();
  const guide = useGuide(course.id);
  const [tee] = useChosenTee(course);
  const [unit] = useLengthUnit();
  const pages = Array.from({ length: guide.holeCountWith(course, tee) }, (_, at) => guide.pageOf(at + 1));
  const isIllustrated = pages.some((page) => page.shapes || page.guideImageUrl);
  const open = (number) => navigation.navigate(ROUTES.HOLE_GUIDE, { courseId: course.id, number });
  const routed = pages.map((page) => ({ ...page, line: lineOfPlay(page) })).filter(({ line }) => line);

  return (
    <Section title="Hole by hole" action={{ label: 'Open guide', onPress: () => open(1) }}>
      {routed.length >= FEWEST_FOR_A_ROUTING && <CourseRouting holes={routed} onPress={() => open(1)} />}
      {(tee || isIllustrated) && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.holeStrip}
          contentContainerStyle={styles.holeStripContent}
          data={pages}
          keyExtractor={({ number }) => String(number)}
          initialNumToRender={4}
          windowSize={3}
          renderItem={({ item: page }) => {
            const hole = tee?.holes[page.number - 1];
            return (
              <Panel flush onPress={() => open(page.number)} style={styles.holeTile}>
                {isIllustrated && <HoleThumbnail shapes={page.shapes} guideImageUrl={page.guideImageUrl} />}
                <View style={styles.holeTileText}>
                  <Text variant="strong">Hole {page.number}</Text>
                  {hole && (
                    <Text variant="caption" tone="third">
                      {dotted([`Par ${hole.par}`, formatLength(hole[unit], unit)])}
                    </Text>
                  )}
                </View>
              </Panel>
            );
          }}
        />
      )}
      {guide.data && <MappingRow pages={pages} onPress={() => open(1)} />}
    </Section>
  );
});
