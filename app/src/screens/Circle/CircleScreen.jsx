import { useNavigation } from '@react-navigation/native';
import PostList from '../../components/Circle/Posts/PostList';
import { Button, Empty, Notice, Row, Stack, TabPage } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { useFriends } from '../../hooks/Circle/useFriends';

function CircleLinks() {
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
          onPress={() => navigate(ROUTES.FRIENDS)}
        />
        <Button
          fill
          kind="secondary"
          icon="account-group-outline"
          label="Groups"
          onPress={() => navigate(ROUTES.GROUPS)}
        />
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

export default function CircleScreen({ navigation }) {
  return (
    <TabPage
      title="Circle"
      scroll={false}
      footer={<Button icon="pencil-outline" label="Write a post" onPress={() => navigation.navigate(ROUTES.COMPOSE)} />}
    >
      <PostList
        header={<CircleLinks />}
        whenEmpty={
          <Empty
            icon="account-group-outline"
            title="No posts yet"
            message="Add friends or join a group, and their rounds and photos will show here."
          />
        }
      />
    </TabPage>
  );
}
