import { profileSchema } from '@golf-community/rules/schemas/account';
import ProfileFields from '../../components/Account/ProfileFields';
import { Button, Page } from '../../components/Common';
import { showToast } from '../../helpers/Common/toast.helper';
import { useSaveProfile } from '../../hooks/Account/useAccount';
import useSession from '../../hooks/Account/useSession';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';

export default function EditProfileScreen({ navigation }) {
  const { displayName, country, homeCourseId } = useSession().user;
  const form = useSchemaForm(profileSchema, { displayName, country, homeCourseId });
  const save = useSaveProfile();
  const allowLeaving = useDiscardWarning(form.formState.isDirty);

  function onSuccess() {
    allowLeaving();
    showToast('Profile saved');
    navigation.goBack();
  }

  const submit = form.handleSubmit((profile) => save.mutate(profile, { onSuccess }));

  return (
    <Page title="Edit profile" footer={<Button label="Save" busy={save.isPending} onPress={submit} />}>
      <ProfileFields form={form} refusal={save.refusal} />
    </Page>
  );
}
