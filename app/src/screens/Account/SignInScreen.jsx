import { useEffect } from 'react';
import CredentialsPage from '../../components/Account/CredentialsPage';
import FirstProfilePage from '../../components/Account/FirstProfilePage';
import useSession from '../../hooks/Account/useSession';

/** Opens over whatever the golfer was doing, and closes back onto it. */
export default function SignInScreen({ navigation, route }) {
  const { user, needsProfile } = useSession();
  const signedIn = Boolean(user);

  useEffect(() => {
    if (signedIn) navigation.goBack();
  }, [navigation, signedIn]);

  return needsProfile ? <FirstProfilePage /> : <CredentialsPage startsNew={route.params?.mode === 'create'} />;
}
