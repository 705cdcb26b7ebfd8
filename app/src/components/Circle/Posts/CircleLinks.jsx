import { useNavigation } from '@react-navigation/native';
import { counted } from '../../../helpers/Scoring/cardText.helper';
import useFriends from '../../../hooks/Circle/useFriends';
import { Button, Notice, Row, Stack } from '../../Common';

export default function CircleLinks() {
  const { navigate } = useNavigation();
  const { received } = useFriends();
  return (
    <Stack>
      <Row gap="md">
        <Button
          fill
          kind="secondary"
          icon="account-multiple-outline"
          label="Friends"
          onPress={() => navigate('Friends')}
        />
        <Button fill kind="secondary" icon="account-group-outline" label="Groups" onPress={() => navigate('Groups')} />
      </Row>
      {received.length > 0 && (
        <Notice
          icon="account-plus-outline"
          message={`${counted(received.length, 'friend request')} to answer in Friends.`}
        />
      )}
    </Stack>
  );
}
