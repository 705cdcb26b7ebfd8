import { dotted } from '../../../helpers/Courses/courseText.helper';
import styles from '../../../styles/Circle/circle.styles';
import { IconDisc, Row, Stack, Text } from '../../Common';

export default function PostedAchievement({ achievement: { title, detail, courseName } }) {
  return (
    <Row accessible gap="md" style={styles.attachment}>
      <IconDisc name="trophy-outline" tint="dark" size={44} />
      <Stack gap="none" fill>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="third">
          {dotted([detail, courseName])}
        </Text>
      </Stack>
    </Row>
  );
}
