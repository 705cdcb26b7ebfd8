import CircleLinks from '../../components/Circle/Posts/CircleLinks';
import PostList from '../../components/Circle/Posts/PostList';
import { Button, Empty, TabPage } from '../../components/Common';

export default function CircleScreen({ navigation }) {
  return (
    <TabPage
      title="Circle"
      scroll={false}
      footer={<Button icon="pencil-outline" label="Write a post" onPress={() => navigation.navigate('Compose')} />}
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
