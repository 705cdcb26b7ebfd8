import { formatStrokes } from '@golf-community/rules/common/format';
import { awaitsCheck } from '@golf-community/rules/courses/ownTees';
import { strokesFromTee, totalOf } from '@golf-community/rules/courses/scorecard';
import { teeTitle } from '@golf-community/rules/courses/tees';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.constants';
import { showToast } from '../../../helpers/Common/toast.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { formatLength, ratingText } from '../../../helpers/Courses/courseText.helper';
import { savedText, teeSourceText } from '../../../helpers/Courses/teeSource.helper';
import { playingIndexOf } from '../../../helpers/Handicap/playingIndex.helper';
import useSession from '../../../hooks/Account/useSession';
import { useChosenTee } from '../../../hooks/Courses/useCourse';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import { useOwnScorecards } from '../../../hooks/Courses/useOwnCourses';
import styles from '../../../styles/Courses/coursePage.styles';
import { ListRow, RowGroup, Section, Text } from '../../Common';
import TeeCheck from './TeeCheck';
import TeeSwatch from './TeeSwatch';

function TeeRow({ tee, index, showsSource, onPress }) {
  const [unit] = useLengthUnit();
  const { handicap } = strokesFromTee(index, tee);
  const facts = dotted([ratingText(tee), `Par ${tee.par}`, formatLength(totalOf(tee.holes, unit), unit)]);
  const courseHandicap = (
    <View style={styles.teeHandicap}>
      <Text variant="subheading" figures>
        {formatStrokes(handicap)}
      </Text>
      <Text variant="caption" tone="third" centred>
        {'Course\nhandicap'}
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={<TeeSwatch name={tee.name} />}
      title={teeTitle(tee)}
      subtitle={showsSource ? `${facts}\n${teeSourceText(tee)}` : facts}
      trailing={handicap === null ? undefined : courseHandicap}
      onPress={onPress}
    />
  );
}

export default function TeeList({ course }) {
  const navigation = useNavigation();
  const index = playingIndexOf(useSession().user);
  const [chosen, chooseTee] = useChosenTee(course);
  const { saveTee } = useOwnScorecards();
  const hasScorecard = course.teeSets.length > 0;
  const openScorecard = (teeSetId) => navigation.navigate(ROUTES.SCORECARD, { courseId: course.id, teeSetId });

  function openTee({ id }) {
    chooseTee(id);
    openScorecard(id);
  }

  async function correct(tee) {
    chooseTee((await saveTee(course, tee)).id);
    showToast(savedText(tee));
  }

  return (
    <Section title="Tees" action={hasScorecard && { label: 'Scorecard', onPress: () => openScorecard() }}>
      <RowGroup>
        {course.teeSets.map((tee) => (
          <TeeRow
            key={tee.id}
            tee={tee}
            index={index}
            showsSource={course.listed && ['directory', 'golfer'].includes(tee.source)}
            onPress={() => openTee(tee)}
          />
        ))}
        <ListRow
          icon="plus"
          title={hasScorecard ? 'Add a tee' : 'Add the scorecard'}
          subtitle={hasScorecard ? null : 'There is no card for this course yet. Copy the paper one in a minute.'}
          onPress={() => navigation.navigate(ROUTES.ADD_TEE, { courseId: course.id })}
        />
      </RowGroup>
      {hasScorecard && index != null && (
        <Text variant="small" tone="third">
          Most games allow less than all of your course handicap, so a round may give you fewer strokes.
        </Text>
      )}
      {hasScorecard && (
        <TeeCheck course={course} tee={[chosen, ...course.teeSets].find(awaitsCheck) ?? chosen} onCorrected={correct} />
      )}
    </Section>
  );
}
