import { countryName } from '../../helpers/Common/countries.helper';
import { dotted } from '../../helpers/Courses/courseText.helper';
import useOwnPhoto from '../../hooks/Account/useOwnPhoto';
import useCourse from '../../hooks/Courses/useCourse';
import styles from '../../styles/Account/entrance.styles';
import { Avatar, Button, Card, Row, Stack, Text } from '../Common';
import UploadProgress from '../Common/Media/UploadProgress';

export default function NameCard({ user }) {
  const homeCourse = useCourse(user.homeCourseId).data?.name;
  const photo = useOwnPhoto();
  const photoButton = (label, onPress) => (
    <Button compact kind="quiet" label={label} disabled={photo.isSaving} onPress={onPress} />
  );

  return (
    <Card>
      <Stack gap="sm" style={styles.nameCard}>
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
    </Card>
  );
}
