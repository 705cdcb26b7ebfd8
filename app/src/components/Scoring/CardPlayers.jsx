import { useState } from 'react';
import useCardPlayers from '../../hooks/Scoring/useCardPlayers';
import { Button, Text } from '../Common';
import AddPlayersSheet from '../Rounds/AddPlayersSheet';
import CardPlayer from './CardPlayer';

export default function CardPlayers({ card, cardNumber }) {
  const { players, tees, room, joinHole, add, change } = useCardPlayers(card, cardNumber);
  const [isAdding, setAdding] = useState(false);
  const joining = joinHole ? `Add a player from hole ${joinHole}` : 'Add a player';

  return (
    <>
      {players.map((player) => (
        <CardPlayer key={player.id} player={player} tees={tees} onChange={(changes) => change(player, changes)} />
      ))}
      {room > 0 && <Button icon="account-plus-outline" label={joining} onPress={() => setAdding(true)} />}
      <Text variant="small" tone="third">
        Someone who leaves keeps their scores. Any other change rescores the whole round.
        {card.mode === 'fourball' && ' Moving to a full side swaps with its last player.'}
      </Text>
      {isAdding && (
        <AddPlayersSheet
          title={joining}
          takenIds={card.players.map((player) => player.userId)}
          room={room}
          onAdd={add}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
