import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { useStarsQuestion } from '../../../hooks/Courses/useReviews';
import styles from '../../../styles/Courses/reviews.styles';
import { Button, Panel, Text } from '../../Common';
import StarChoice from './StarChoice';

export default function AskForStars({ card: { id, courseId, courseName } }) {
  const navigation = useNavigation();
  const { isAsked, stars, isSaved, give } = useStarsQuestion(courseId, id);
  if (!isAsked) return null;
  return (
    <Panel style={styles.question}>
      <Text variant="strong" centred aria-live="polite">
        {isSaved ? 'Thanks. Your stars are on its page.' : `How was ${courseName}?`}
      </Text>
      <StarChoice label="Your rating" value={stars} onChange={give} size={36} />
      {isSaved ? (
        <Button
          compact
          kind="quiet"
          label="Add words or photos"
          onPress={() => navigation.navigate(ROUTES.WRITE_REVIEW, { courseId })}
        />
      ) : (
        <Text variant="caption" tone="third" centred>
          One tap posts a public review, with your name.
        </Text>
      )}
    </Panel>
  );
}
