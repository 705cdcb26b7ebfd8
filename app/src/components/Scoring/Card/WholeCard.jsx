import { cardNumbersOf, ownCardNumber } from '@golf-community/rules/round/cardProgress';
import { mayScoreFor } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useSession from '../../../hooks/Account/useSession';
import { usePencilled } from '../../../hooks/Scoring/useScoringState';
import { Text } from '../../Common';
import GameStanding from '../../Games/GameStanding';
import CardChoice from '../CardNumberChoice';
import OpenQuestions from '../OpenQuestions';
import UnsentNotice from '../UnsentNotice';
import CardRows from './CardRows';

export default function WholeCard({ card }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const cardInPlay = usePencilled(card.id, 'cardNumber');
  const holeInPlay = usePencilled(card.id, 'number');
  const [chosen, setChosen] = useState();

  const cardNumbers = cardNumbersOf(card.players);
  const cardNumber = [chosen, cardInPlay].find((n) => cardNumbers.includes(n)) ?? ownCardNumber(card, userId);
  const players = card.players.filter((player) => player.card === cardNumber);
  const mayFix = mayScoreFor(card, players[0], userId);
  const fix = (number) => navigation.popTo('HoleEntry', { roundId: card.id, number, card: cardNumber });

  return (
    <>
      <UnsentNotice roundId={card.id} />
      <OpenQuestions card={card} />
      <GameStanding card={card} />
      {cardNumbers.length > 1 && <CardChoice cardNumbers={cardNumbers} value={cardNumber} onChange={setChosen} />}
      <Text variant="small" tone="third">
        {mayFix ? 'Tap a hole to change it.' : 'This card is scored by its own players.'}
      </Text>
      <CardRows
        card={card}
        players={players}
        holeInView={card.status === 'in_progress' && cardInPlay === cardNumber ? holeInPlay : null}
        onPressHole={mayFix ? fix : undefined}
      />
    </>
  );
}
