import { guestSchema } from '@golf-community/rules/schemas/guest';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { dotted } from '../../helpers/Common/wording.helper';
import { handicapAsTyped } from '../../helpers/Handicap/handicapText.helper';
import { playingIndexOf } from '../../helpers/Handicap/playingIndex.helper';
import { useFriends } from '../../hooks/Circle/useFriends';
import { confirmDiscard } from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import usePartners from '../../hooks/Rounds/usePartners';
import FriendChecklist from '../Circle/Friends/FriendChecklist';
import { Button, Chip, ChipRow, Segments, Sheet } from '../Common';
import { Field, FormField } from '../Common/Form';
import HandicapField from '../Handicap/HandicapField';

const PARTNERS_SHOWN = 8;

/** Guests from earlier rounds, narrowed by the name being typed. Choosing one fills in the form. */
function RegularPartners({ form, takenNames }) {
  const typed = useWatch({ control: form.control, name: 'guestName' }).trim().toLowerCase();
  const partners = usePartners().filter(({ guestName }) => !takenNames.includes(guestName));
  const isTyped = ({ guestName }) => guestName.toLowerCase() === typed;
  const offered = partners.filter(({ guestName }) => partners.some(isTyped) || guestName.toLowerCase().includes(typed));
  if (offered.length === 0) return null;

  const choose = ({ guestName, declaredIndex }) =>
    form.reset({ guestName, declaredIndex: handicapAsTyped(declaredIndex) });
  return (
    <Field label="Played with before">
      <ChipRow>
        {offered.slice(0, PARTNERS_SHOWN).map((partner) => (
          <Chip
            key={partner.guestName}
            label={dotted([partner.guestName, handicapAsTyped(partner.declaredIndex)])}
            selected={isTyped(partner)}
            onPress={() => choose(partner)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/**
 * Picks up to `freePlaces` friends who are not in `takenIds`, or fewer and a guest. `onAdd` is given players as a round takes
 * them: `{ userId, name, index }` or `{ guestName, name, declaredIndex }`.
 */
export default function AddPlayersSheet({
  title = 'Add players',
  addLabel = 'Add to the card',
  takenIds = [],
  takenNames = [],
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
    .map((friend) => ({ userId: friend.id, name: friend.displayName, index: playingIndexOf(friend) }));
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
          <RegularPartners form={form} takenNames={takenNames} />
        </>
      ) : (
        <FriendChecklist value={tickedIds} onChange={setTickedIds} max={freePlaces} exceptIds={takenIds} />
      )}
    </Sheet>
  );
}
