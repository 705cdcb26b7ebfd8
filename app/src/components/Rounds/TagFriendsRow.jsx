import { MAX_TAGS } from '@golf-community/rules/common/notifications';
import { useState } from 'react';
import { namesText } from '../../helpers/Common/wording.helper';
import { useFriends } from '../../hooks/Circle/useFriends';
import FriendChecklist from '../Circle/Friends/FriendChecklist';
import { Button, ListRow, RowGroup, Sheet } from '../Common';

const WHAT_TAGGING_DOES = 'They are told, and can open this round even if it is private.';

export default function TagFriendsRow({ value, onChange, exceptIds, hint = WHAT_TAGGING_DOES }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const names = useFriends().friends.flatMap(({ id, displayName }) => (value.includes(id) ? displayName : []));
  return (
    <>
      <RowGroup>
        <ListRow
          icon="account-plus-outline"
          tint="accent"
          title="Tag friends"
          subtitle={names.length > 0 ? namesText(names) : hint}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet open={open} title="Tag friends" onClose={close} footer={<Button label="Done" onPress={close} />}>
        <FriendChecklist value={value} onChange={onChange} max={MAX_TAGS} exceptIds={exceptIds} />
      </Sheet>
    </>
  );
}
