import { countryName } from '../../helpers/Common/countries.helper';
import { dotted } from '../../helpers/Common/wording.helper';
import { useOwnPhoto } from '../../hooks/Account/useAccount';
import { useCourse } from '../../hooks/Courses/useCourse';
import styles from '../../styles/Account/entrance.styles';
import { Avatar, Button, Panel, Row, Stack, Text } from '../Common';
import UploadProgress from '../Common/Media/UploadProgress';

export default function NamePanel({ user }) {
  const homeCourse = useCourse(user.homeCourseId).data?.name;
  const photo = useOwnPhoto();
  const photoButton = (label, onPress) => (
    <Button compact kind="quiet" label={label} disabled={photo.isSaving} onPress={onPress} />
  );

  return (
    <Panel>
      <Stack gap="sm" style={styles.namePanel}>
        <Avatar name={user.displayName} uri={user.avatarUrl} size={88} tint="dark" />
        <Text variant="heading" centred>
          {user.displayName}
        </Text>
        <Text tone="third" centred>
          {dotted([homeCourse, countryName(user.country)])}
        </Text>
        <Row wrap gap="none" style={styles.photoButtons}>
          {photoButton(user.avatarUrl ? 'Change photo' : 'Add a photo', photo.choose)}
          {user.avatarUrl && photoButton('Remove photo', photo.remove)}
        </Row>
      </Stack>
      <UploadProgress progress={photo.progress} />
    </Panel>
  );
}
