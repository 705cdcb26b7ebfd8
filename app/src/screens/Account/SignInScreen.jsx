import { profileFormSchema } from '@golf-community/rules/schemas/account';
import { useEffect } from 'react';
import CredentialsPage from '../../components/Account/CredentialsPage';
import ProfileFields from '../../components/Account/ProfileFields';
import { Button, Page, Stack, Text } from '../../components/Common';
import { useSaveProfile } from '../../hooks/Account/useAccount';
import useSession from '../../hooks/Account/useSession';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import styles from '../../styles/Account/entrance.styles';

function FirstProfilePage() {
  const { signOut } = useSession();
  const form = useSchemaForm(profileFormSchema, { displayName: '', country: '', homeCourseId: null, clubIndex: '' });
  const save = useSaveProfile();
  const submit = form.handleSubmit((profile) => save.mutate(profile));

  return (
    <Page closes title="Your profile" footer={<Button label="Continue" busy={save.isPending} onPress={submit} />}>
      <Stack gap="xs" style={styles.greeting}>
        <Text variant="title">Who’s on the tee?</Text>
        <Text tone="second">You can change any of this later.</Text>
      </Stack>
      <ProfileFields form={form} refusal={save.refusal} />
      <Button kind="quiet" label="Use another account" onPress={signOut} />
    </Page>
  );
}

/** Opens over whatever the golfer was doing, and closes back onto it. */
export default function SignInScreen({ navigation, route }) {
  const { user, needsProfile } = useSession();
  const signedIn = Boolean(user);

  useEffect(() => {
    if (signedIn) navigation.goBack();
  }, [navigation, signedIn]);

  return needsProfile ? <FirstProfilePage /> : <CredentialsPage startsNew={route.params?.mode === 'create'} />;
}
