import { MAX_ENTRIES } from '@golf-community/rules/tournaments/tournament';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { newId } from '../../../helpers/Device/id.helper';
import { entryOf } from '../../../helpers/Tournaments/tournament.helper';
import useSession from '../../../hooks/Account/useSession';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { Button, Row } from '../../Common';
import AddPlayersSheet from '../../Rounds/AddPlayersSheet';

export default function AddEntrants({ event }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const [isOpen, setOpen] = useState(false);
  const add = useTournamentWrite('addEntries', event.id);
  const enter = (players) =>
    add.mutate(players.map(({ userId, name, declaredIndex }) => ({ id: newId(), userId, name, declaredIndex })));

  return (
    <>
      {!entryOf(event, user.id) && (
        <Button kind="quiet" label="I’m playing too" onPress={() => enter([{ userId: user.id }])} />
      )}
      <Row>
        <Button fill kind="secondary" label="Add players" busy={add.isPending} onPress={() => setOpen(true)} />
        <Button
          fill
          label="Add a list"
          onPress={() => navigation.navigate(ROUTES.PLAYER_LIST, { tournamentId: event.id })}
        />
      </Row>
      {isOpen && (
        <AddPlayersSheet
          addLabel="Add friends"
          takenIds={event.entries.map((entry) => entry.userId)}
          freePlaces={MAX_ENTRIES - event.entries.length}
          onAdd={enter}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
