import { cardNumbersOf, ownCardNumber } from '@golf-community/rules/round/cardProgress';
import { useState } from 'react';
import { Button, QueryState, Text } from '../../components/Common';
import AddPlayersSheet from '../../components/Rounds/AddPlayersSheet';
import CardPlayer from '../../components/Scoring/CardPlayer';
import DoubledGuest from '../../components/Scoring/DoubledGuest';
import RoundPage from '../../components/Scoring/RoundPage';
import { sideOptions } from '../../constants/rounds.constants';
import useSession from '../../hooks/Account/useSession';
import { useRound } from '../../hooks/Scoring/useKeptRounds';
import { useCardPlayers } from '../../hooks/Scoring/useRoundEdits';

function CardPlayers({ card, cardNumber }) {
  const { players, tees, freePlaces, joinHole, add, change } = useCardPlayers(card, cardNumber);
  const [isAdding, setAdding] = useState(false);
  const joining = joinHole ? `Add a player from hole ${joinHole}` : 'Add a player';

  return (
    <>
      <DoubledGuest card={card} />
      {players.map((player) => (
        <CardPlayer
          key={player.id}
          player={player}
          isAlone={card.players.length === 1}
          sides={sideOptions(card.players)}
          tees={tees}
          onChange={(changes) => change(player, changes)}
        />
      ))}
      {freePlaces > 0 && <Button icon="account-plus-outline" label={joining} onPress={() => setAdding(true)} />}
      <Text variant="small" tone="third">
        Someone who leaves keeps their scores. Any other change rescores the whole round.
        {card.mode === 'fourball' && ' Moving to a full side swaps with its last player.'}
        {players.filter((player) => !player.userId).length > 1 &&
          ' To merge a guest who was added twice, give both lines one name.'}
      </Text>
      {isAdding && (
        <AddPlayersSheet
          title={joining}
          takenIds={card.players.map((player) => player.userId)}
          takenNames={card.players.map((player) => player.guestName)}
          freePlaces={freePlaces}
          onAdd={add}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

export default function RoundPlayersScreen({ route }) {
  const { roundId, card: asked } = route.params;
  const round = useRound(roundId);
  const { user } = useSession();
  const numberOn = (card) => (cardNumbersOf(card.players).includes(asked) ? asked : ownCardNumber(card, user.id));
  return (
    <RoundPage title="Players and tees" subtitle={round.data?.courseName}>
      <QueryState query={round}>{(card) => <CardPlayers card={card} cardNumber={numberOn(card)} />}</QueryState>
    </RoundPage>
  );
}
