import { profileSchema } from '@golf-community/rules/schemas/account';
import useSaveProfile from '../../hooks/useSaveProfile';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSession from '../../hooks/useSession';
import styles from '../../styles/entrance.styles';
import { Button, Page, Stack, Text } from '../Common';
import ProfileFields from './ProfileFields';

export default function FirstProfilePage() {
  const { signOut } = useSession();
  const form = useSchemaForm(profileSchema, { displayName: '', country: '', homeCourseId: null });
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
