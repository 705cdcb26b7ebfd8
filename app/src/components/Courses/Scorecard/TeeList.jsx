import { formatStrokes } from '@golf-community/rules/common/format';
import { strokesFromTee, totalOf } from '@golf-community/rules/courses/scorecard';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.constants';
import { dotted } from '../../../helpers/Common/wording.helper';
import { formatLength, ratingText, teeTitle } from '../../../helpers/Courses/courseText.helper';
import useSession from '../../../hooks/Account/useSession';
import { useChosenTee } from '../../../hooks/Courses/useCourse';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import styles from '../../../styles/Courses/coursePage.styles';
import { ListRow, RowGroup, Section, Text } from '../../Common';
import TeeSwatch from './TeeSwatch';

function TeeRow({ tee, mine, onPress }) {
  const [unit] = useLengthUnit();
  const { handicap } = strokesFromTee(useSession().user?.handicapIndex, tee);
  const playsOff = (
    <View style={styles.teeHandicap}>
      <Text variant="subheading" figures>
        {formatStrokes(handicap)}
      </Text>
      <Text variant="caption" tone="third">
        You play off
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={<TeeSwatch name={tee.name} />}
      title={dotted([teeTitle(tee), mine && 'Yours'])}
      subtitle={dotted([ratingText(tee), `Par ${tee.par}`, formatLength(totalOf(tee.holes, unit), unit)])}
      trailing={handicap === null ? undefined : playsOff}
      onPress={onPress}
    />
  );
}

export default function TeeList({ course }) {
  const navigation = useNavigation();
  const [, chooseTee] = useChosenTee(course);
  const hasScorecard = course.teeSets.length > 0;
  const openScorecard = (teeSetId) => navigation.navigate(ROUTES.SCORECARD, { courseId: course.id, teeSetId });

  function openTee({ id }) {
    chooseTee(id);
    openScorecard(id);
  }

  return (
    <Section title="Tees" action={hasScorecard && { label: 'Scorecard', onPress: () => openScorecard() }}>
      <RowGroup>
        {course.teeSets.map((tee) => (
          <TeeRow key={tee.id} tee={tee} mine={tee.own && !course.own} onPress={() => openTee(tee)} />
        ))}
        <ListRow
          icon="plus"
          title={hasScorecard ? 'Add a tee' : 'Add the scorecard'}
          subtitle={hasScorecard ? null : 'There is no card for this course yet. Copy the paper one in a minute.'}
          onPress={() => navigation.navigate(ROUTES.ADD_TEE, { courseId: course.id })}
        />
      </RowGroup>
    </Section>
  );
}
