import { useState } from 'react';
import { showToast } from '../../../helpers/Common/toast.helper';
import { counted } from '../../../helpers/Common/wording.helper';
import { useGroups } from '../../../hooks/Circle/useGroups';
import { useGroupPlayers } from '../../../hooks/Tournaments/useTournaments';
import { Button, PickerSheet } from '../../Common';

/** Gives `onRead` a group's members as a list of players. It draws nothing for a golfer who is in no group. */
export default function GroupChooser({ tournamentId, onRead }) {
  const [isOpen, setOpen] = useState(false);
  const read = useGroupPlayers(tournamentId, (list) =>
    list.items.length > 0 ? onRead(list) : showToast('That group has nobody left to add.'),
  );
  const options = useGroups(false, '')
    .items.filter(({ joined }) => joined)
    .map(({ id, name, memberCount }) => ({ value: id, label: name, hint: counted(memberCount, 'member') }));
  if (options.length === 0) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="account-group-outline"
        label="Add a group’s members"
        busy={read.isPending}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={isOpen}
        title="Which group?"
        options={options}
        onChange={read.mutate}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
