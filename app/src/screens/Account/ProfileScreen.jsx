import { formatHandicap } from '@golf-community/rules/common/format';
import NameCard from '../../components/Account/NamePanel';
import ShowRoundsSwitch from '../../components/Account/ShowRoundsSwitch';
import { Button, ListRow, Page, RowGroup } from '../../components/Common';
import useDeleteAccount from '../../hooks/Account/useDeleteAccount';
import useSession from '../../hooks/Account/useSession';
import useSignOut from '../../hooks/Account/useSignOut';
import useUnconfirmedAddress from '../../hooks/Account/useUnconfirmedAddress';

export default function ProfileScreen({ navigation }) {
  const { user } = useSession();
  const signOut = useSignOut();
  const unconfirmed = useUnconfirmedAddress();

  const browseAsGuest = () => navigation.popTo('Tabs', { screen: 'Courses' });
  const deletion = useDeleteAccount(browseAsGuest);

  return (
    <Page title="Profile">
      <NameCard user={user} />
      <RowGroup>
        <ListRow icon="account-edit-outline" title="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
        <ListRow
          icon="chart-line"
          title="Handicap"
          value={formatHandicap(user.handicapIndex)}
          onPress={() => navigation.navigate('Handicap')}
        />
        <ListRow
          icon="bell-outline"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {user.email && (
          <ListRow
            icon="email-outline"
            tint={unconfirmed ? 'warning' : undefined}
            title={unconfirmed ? 'Confirm your address' : 'Email address'}
            subtitle={user.email}
            onPress={() => navigation.navigate('EmailAddress')}
          />
        )}
        {user.email && (
          <ListRow icon="lock-outline" title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        )}
        <ListRow icon="cancel" title="Blocked golfers" onPress={() => navigation.navigate('Blocked')} />
      </RowGroup>
      <ShowRoundsSwitch />
      <Button kind="secondary" icon="logout" label="Sign out" onPress={() => signOut(browseAsGuest)} />
      <Button kind="quietDanger" label="Delete account" busy={deletion.isPending} onPress={deletion.ask} />
    </Page>
  );
}
