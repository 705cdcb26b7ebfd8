import { guestSchema } from '@golf-community/rules/schemas/guest';
import { useState } from 'react';
import { useFriends } from '../../hooks/Circle/useFriends';
import { confirmDiscard } from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import FriendChecklist from '../Circle/Friends/FriendChecklist';
import { Button, Segments, Sheet } from '../Common';
import { FormField } from '../Common/Form';
import HandicapField from '../Handicap/HandicapField';

/**
 * Picks up to `freePlaces` friends who are not in `takenIds`, or fewer and a guest. `onAdd` is given players as a round takes
 * them: `{ userId, name, index }` or `{ guestName, name, declaredIndex }`.
 */
export default function AddPlayersSheet({
  title = 'Add players',
  addLabel = 'Add to the card',
  takenIds = [],
  freePlaces = Infinity,
  onAdd,
  onClose,
}) {
  const { friends } = useFriends();
  const [kind, setKind] = useState(friends.some(({ id }) => !takenIds.includes(id)) ? 'friends' : 'guest');
  const [tickedIds, setTickedIds] = useState([]);
  const form = useSchemaForm(guestSchema, { guestName: '', declaredIndex: '' });

  function add(players) {
    onClose();
    onAdd(players);
  }

  async function close() {
    if (!form.getValues('guestName').trim() || (await confirmDiscard())) onClose();
  }

  const ticked = tickedIds
    .flatMap((id) => friends.find((friend) => friend.id === id) ?? [])
    .map((friend) => ({ userId: friend.id, name: friend.displayName, index: friend.handicapIndex }));
  const addGuest = form.handleSubmit((guest) => add([...ticked, { ...guest, name: guest.guestName }]));
  const kinds = [
    { value: 'friends', label: 'Friends' },
    { value: 'guest', label: 'Guest', disabled: ticked.length >= freePlaces },
  ];

  return (
    <Sheet
      title={title}
      onClose={close}
      pinned={<Segments label="Who to add" options={kinds} value={kind} onChange={setKind} />}
      footer={
        kind === 'guest' ? (
          <Button label="Add guest" onPress={addGuest} />
        ) : (
          <Button label={addLabel} disabled={ticked.length === 0} onPress={() => add(ticked)} />
        )
      }
    >
      {kind === 'guest' ? (
        <>
          <FormField form={form} name="guestName" label="Guest’s name" autoCapitalize="words" maxLength={60} />
          <FormField form={form} name="declaredIndex" as={HandicapField} onSubmitEditing={addGuest} />
        </>
      ) : (
        <FriendChecklist value={tickedIds} onChange={setTickedIds} max={freePlaces} exceptIds={takenIds} />
      )}
    </Sheet>
  );
}
