import { guestSchema } from '@golf-community/rules/schemas/guest';
import { useState } from 'react';
import useFriends from '../../hooks/useFriends';
import useSchemaForm from '../../hooks/useSchemaForm';
import { Button, Segments, Sheet } from '../Common';
import { FormField } from '../Form';
import FriendChecklist from './FriendChecklist';
import HandicapField from './HandicapField';

const KINDS = [
  { value: 'friends', label: 'Friends' },
  { value: 'guest', label: 'Guest' },
];

/**
 * Picks up to `room` friends who are not in `takenIds`, or names one guest. `onAdd` is given players as a round takes
 * them: `{ userId, name, index }` or `{ guestName, name, declaredIndex }`.
 */
export default function AddPlayersSheet({ title = 'Add players', takenIds = [], room = Infinity, onAdd, onClose }) {
  const { friends } = useFriends();
  const [kind, setKind] = useState(friends.some(({ id }) => !takenIds.includes(id)) ? 'friends' : 'guest');
  const [tickedIds, setTickedIds] = useState([]);
  const form = useSchemaForm(guestSchema, { guestName: '', declaredIndex: '' });

  function add(players) {
    onClose();
    onAdd(players);
  }

  const ticked = tickedIds.flatMap((id) => friends.find((friend) => friend.id === id) ?? []);
  const addFriends = () =>
    add(ticked.map((friend) => ({ userId: friend.id, name: friend.displayName, index: friend.handicapIndex })));
  const addGuest = form.handleSubmit((guest) => add([{ ...guest, name: guest.guestName }]));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      pinned={<Segments label="Who to add" options={KINDS} value={kind} onChange={setKind} />}
      footer={
        kind === 'guest' ? (
          <Button label="Add guest" onPress={addGuest} />
        ) : (
          <Button label="Add to the card" disabled={ticked.length === 0} onPress={addFriends} />
        )
      }
    >
      {kind === 'guest' ? (
        <>
          <FormField form={form} name="guestName" label="Guest’s name" autoCapitalize="words" maxLength={60} />
          <FormField form={form} name="declaredIndex" as={HandicapField} onSubmitEditing={addGuest} />
        </>
      ) : (
        <FriendChecklist value={tickedIds} onChange={setTickedIds} max={room} exceptIds={takenIds} />
      )}
    </Sheet>
  );
}
