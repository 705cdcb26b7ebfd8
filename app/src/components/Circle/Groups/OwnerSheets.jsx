import { groupSettingsSchema } from '@golf-community/rules/schemas/circle';
import { useState } from 'react';
import { showToast } from '../../../helpers/Common/toast.helper';
import { counted } from '../../../helpers/Common/wording.helper';
import { useAdmit, useChangeGroup } from '../../../hooks/Circle/useGroups';
import { confirmDiscard } from '../../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { Button, Sheet } from '../../Common';
import FriendChecklist from '../Friends/FriendChecklist';
import GroupFields from './GroupFields';

const INVITATIONS_AT_ONCE = 20;

export function GroupSettingsSheet({ group: { id, name, open }, onClose }) {
  const form = useSchemaForm(groupSettingsSchema, { name, open });
  const change = useChangeGroup(id);
  const { isDirty } = form.formState;
  const save = form.handleSubmit((settings) => change.mutate(settings, { onSuccess: onClose }));
  return (
    <Sheet
      title="Group settings"
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={<Button label="Save" busy={change.isPending} onPress={save} />}
    >
      <GroupFields form={form} />
    </Sheet>
  );
}

export function GroupInvitationSheet({ group, onClose }) {
  const [userIds, setUserIds] = useState([]);
  const admit = useAdmit(group.id);

  function onSuccess() {
    onClose();
    showToast(`${counted(userIds.length, 'friend')} invited`);
  }

  const send = (
    <Button
      label={userIds.length > 1 ? 'Send invitations' : 'Send invitation'}
      disabled={userIds.length === 0}
      busy={admit.isPending}
      onPress={() => admit.mutate(userIds, { onSuccess })}
    />
  );
  return (
    <Sheet title="Invite friends" onClose={onClose} footer={send}>
      <FriendChecklist value={userIds} onChange={setUserIds} max={INVITATIONS_AT_ONCE} exceptIds={group.memberIds} />
    </Sheet>
  );
}
