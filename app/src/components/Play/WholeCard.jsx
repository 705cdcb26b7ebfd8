import { cardNumbersOf, ownCardNumber } from '@golf-community/rules/cardProgress';
import { mayScoreFor } from '@golf-community/rules/roundRights';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePencilled } from '../../hooks/usePencil';
import useSession from '../../hooks/useSession';
import GameStanding from '../Card/GameStanding';
import { Text } from '../Common';
import CardChoice from './CardChoice';
import CardRows from './CardRows';
import OpenQuestions from './OpenQuestions';
import UnsentNotice from './UnsentNotice';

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
