import { Button, Empty, TabPage } from '../../components/Common';
import CircleLinks from '../../components/Feed/CircleLinks';
import PostList from '../../components/Feed/PostList';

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
