import { profileFormSchema } from '@golf-community/rules/schemas/account';
import ProfileFields from '../../components/Account/ProfileFields';
import { Button, Page } from '../../components/Common';
import { showToast } from '../../helpers/Common/toast.helper';
import { clubIndexAge, handicapAsTyped } from '../../helpers/Handicap/handicapText.helper';
import { useSaveProfile } from '../../hooks/Account/useAccount';
import useSession from '../../hooks/Account/useSession';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';

export default function EditProfileScreen({ navigation }) {
  const { user } = useSession();
  const { displayName, country, homeCourseId } = user;
  const form = useSchemaForm(profileFormSchema, {
    displayName,
    country,
    homeCourseId,
    clubIndex: handicapAsTyped(user.clubIndex),
  });
  const save = useSaveProfile();
  const allowLeaving = useDiscardWarning(form.formState.isDirty);

  function onSuccess() {
    allowLeaving();
    showToast('Profile saved');
    navigation.goBack();
  }

  // Sending the same club index again would date it today, and choose it for games.
  const submit = form.handleSubmit(({ clubIndex, ...profile }) =>
    save.mutate(clubIndex === user.clubIndex ? profile : { ...profile, clubIndex }, { onSuccess }),
  );

  return (
    <Page title="Edit profile" footer={<Button label="Save" busy={save.isPending} onPress={submit} />}>
      <ProfileFields
        form={form}
        refusal={save.refusal}
        clubIndexHint={user.clubIndexAt ? clubIndexAge(user) : undefined}
      />
    </Page>
  );
}
