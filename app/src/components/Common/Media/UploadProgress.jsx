import { View } from 'react-native';
import styles from '../../../styles/Common/pictures.styles';
import { Stack, Text } from '../index';

/** Takes `useUpload`'s progress, and draws nothing when it is null. */
export default function UploadProgress({ progress }) {
  if (progress === null) return null;
  const percent = Math.round(100 * progress);
  return (
    <Stack gap="xs">
      <Text variant="caption" tone="third" figures>
        Uploading, {percent}%
      </Text>
      <View role="progressbar" aria-label="Upload" aria-valuenow={percent} style={styles.track}>
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}
