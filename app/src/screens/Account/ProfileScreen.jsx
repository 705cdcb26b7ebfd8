import { formatHandicap } from '@golf-community/rules/common/format';
import NamePanel from '../../components/Account/NamePanel';
import ShowRoundsSwitch from '../../components/Account/ShowRoundsSwitch';
import { Button, ListRow, Page, RowGroup } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { openPage } from '../../helpers/Account/pages.helper';
import { useDeleteAccount, useSignOut } from '../../hooks/Account/useAccount';
import useSession from '../../hooks/Account/useSession';
import { useUnconfirmedAddress } from '../../hooks/Account/useSignInMethods';

export default function ProfileScreen({ navigation }) {
  const { user } = useSession();
  const signOut = useSignOut();
  const unconfirmed = useUnconfirmedAddress();

  const browseAsGuest = () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.COURSES });
  const deletion = useDeleteAccount(browseAsGuest);

  return (
    <Page title="Profile">
      <NamePanel user={user} />
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          title="Edit profile"
          onPress={() => navigation.navigate(ROUTES.EDIT_PROFILE)}
        />
        <ListRow
          icon="chart-line"
          title="Handicap"
          value={formatHandicap(user.handicapIndex)}
          onPress={() => navigation.navigate(ROUTES.HANDICAP)}
        />
        <ListRow
          icon="bell-outline"
          title="Notifications"
          onPress={() => navigation.navigate(ROUTES.NOTIFICATION_SETTINGS)}
        />
        {user.email && (
          <ListRow
            icon="email-outline"
            tint={unconfirmed ? 'warning' : undefined}
            title={unconfirmed ? 'Confirm your address' : 'Email address'}
            subtitle={user.email}
            onPress={() => navigation.navigate(ROUTES.EMAIL_ADDRESS)}
          />
        )}
        {user.email && (
          <ListRow
            icon="lock-outline"
            title="Change password"
            onPress={() => navigation.navigate(ROUTES.CHANGE_PASSWORD)}
          />
        )}
        <ListRow icon="cancel" title="Blocked golfers" onPress={() => navigation.navigate(ROUTES.BLOCKED)} />
      </RowGroup>
      <ShowRoundsSwitch />
      <RowGroup>
        <ListRow role="link" icon="lifebuoy" title="Support" onPress={() => openPage('support')} />
        <ListRow role="link" icon="shield-lock-outline" title="Privacy policy" onPress={() => openPage('privacy')} />
        <ListRow role="link" icon="file-document-outline" title="Terms of use" onPress={() => openPage('terms')} />
      </RowGroup>
      <Button kind="secondary" icon="logout" label="Sign out" onPress={() => signOut(browseAsGuest)} />
      <Button kind="quietDanger" label="Delete account" busy={deletion.isPending} onPress={deletion.ask} />
    </Page>
  );
}
