import { groupSchema } from '@golf-community/rules/schemas/circle';
import GroupFields from '../../components/Circle/Groups/GroupFields';
import SharingNotice from '../../components/Circle/Groups/SharingNotice';
import { Button, Page } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { useStartGroup } from '../../hooks/Circle/useGroups';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';

export default function NewGroupScreen({ navigation }) {
  const form = useSchemaForm(groupSchema, { name: '', open: false });
  const start = useStartGroup(form);
  const allowLeaving = useDiscardWarning(form.formState.isDirty);

  function open(group) {
    allowLeaving();
    navigation.replace(ROUTES.GROUP, { groupId: group.id });
  }

  const submit = form.handleSubmit(() => start.mutate(undefined, { onSuccess: open }));
  return (
    <Page title="New group" closes footer={<Button label="Create group" busy={start.isPending} onPress={submit} />}>
      <GroupFields form={form} />
      <SharingNotice />
    </Page>
  );
}
