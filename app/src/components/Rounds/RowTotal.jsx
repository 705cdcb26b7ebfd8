import styles from '../../styles/Rounds/scoreHome.styles';
import { Stack, Text } from '../Common';

export default function RowTotal({ figure, note }) {
  return (
    <Stack gap="none" style={styles.total}>
      {figure ? (
        <Text variant="heading" figures>
          {figure}
        </Text>
      ) : null}
      <Text variant="small" tone="third" figures>
        {note}
      </Text>
    </Stack>
  );
}
