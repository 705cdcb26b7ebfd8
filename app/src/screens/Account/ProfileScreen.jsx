import { formatHandicap } from '@golf-community/rules/format';
import { Avatar, Button, Card, ListRow, Page, RowGroup, Text } from '../../components/Common';
import { countryName } from '../../helpers/countries.helper';
import useCourseName from '../../hooks/useCourseName';
import useDeleteAccount from '../../hooks/useDeleteAccount';
import useSession from '../../hooks/useSession';
import useSignOut from '../../hooks/useSignOut';
import styles from '../../styles/entrance.styles';

export default function ProfileScreen({ navigation }) {
  const { user } = useSession();
  const signOut = useSignOut();
  const homeCourse = useCourseName(user.homeCourseId);

  const browseAsGuest = () => navigation.popTo('Tabs', { screen: 'Courses' });
  const deletion = useDeleteAccount(browseAsGuest);

  return (
    <Page title="Profile">
      <Card style={styles.nameCard}>
        <Avatar name={user.displayName} uri={user.avatarUrl} size={72} tint="dark" />
        <Text variant="heading" centred>
          {user.displayName}
        </Text>
        <Text tone="third" centred>
          {[homeCourse, countryName(user.country)].filter(Boolean).join(' · ')}
        </Text>
      </Card>
      <RowGroup>
        <ListRow icon="account-edit-outline" title="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
        <ListRow
          icon="chart-line"
          title="Handicap"
          value={formatHandicap(user.handicapIndex)}
          onPress={() => navigation.navigate('Handicap')}
        />
        <ListRow icon="cancel" title="Blocked golfers" onPress={() => navigation.navigate('Blocked')} />
      </RowGroup>
      <Button kind="danger" icon="logout" label="Sign out" onPress={() => signOut(browseAsGuest)} />
      <Button kind="quiet" label="Delete account" busy={deletion.isPending} onPress={deletion.ask} />
    </Page>
  );
}
