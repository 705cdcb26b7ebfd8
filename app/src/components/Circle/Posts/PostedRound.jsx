import { formatDay } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Courses/courseText.helper';
import { counted } from '../../../helpers/Scoring/cardText.helper';
import styles from '../../../styles/Circle/circle.styles';
import { Row, Stack, Text } from '../../Common';
import RoundResult from '../../Rounds/RoundResult';

export default function PostedRound({ round }) {
  const { teeName, thru } = round.result;
  return (
    <Row accessible gap="md" style={styles.attachment}>
      <Stack gap="none" fill>
        <Text variant="strong">{round.courseName}</Text>
        <Text variant="small" tone="third">
          {dotted([formatDay(round.startedAt), teeName, thru < 18 && counted(thru, 'hole')])}
        </Text>
      </Stack>
      {thru > 0 && <RoundResult {...round} />}
    </Row>
  );
}
