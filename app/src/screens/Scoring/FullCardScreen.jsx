import { cardNumbersOf, ownCardNumber } from '@golf-community/rules/round/cardProgress';
import { mayScoreFor } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryState, Text } from '../../components/Common';
import GameResult from '../../components/Games/GameResult';
import TypedHandicaps from '../../components/Handicap/TypedHandicaps';
import CardRows from '../../components/Scoring/Card/CardRows';
import CardNumberChoice from '../../components/Scoring/CardNumberChoice';
import OpenQuestions from '../../components/Scoring/OpenQuestions';
import RoundPage from '../../components/Scoring/RoundPage';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import { ROUTES } from '../../constants/routes.constants';
import { ballLines } from '../../helpers/Scoring/cardText.helper';
import useSession from '../../hooks/Account/useSession';
import { useRound } from '../../hooks/Scoring/useKeptRounds';
import { useScoringStateField } from '../../hooks/Scoring/useScoringState';

function WholeCard({ card }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const cardNumberInPlay = useScoringStateField(card.id, 'cardNumber');
  const holeInPlay = useScoringStateField(card.id, 'number');
  const [chosen, setChosen] = useState();

  const cardNumbers = cardNumbersOf(card.players);
  const cardNumber = [chosen, cardNumberInPlay].find((n) => cardNumbers.includes(n)) ?? ownCardNumber(card, userId);
  const players = ballLines(card).filter((player) => player.card === cardNumber);
  const mayFix = mayScoreFor(card, players[0], userId);
  const fix = (number) => navigation.popTo(ROUTES.HOLE_ENTRY, { roundId: card.id, number, card: cardNumber });

  return (
    <>
      <UnsentNotice roundId={card.id} />
      <OpenQuestions card={card} />
      <TypedHandicaps card={card} />
      <GameResult card={card} result={card.games[0]} />
      {cardNumbers.length > 1 && <CardNumberChoice cardNumbers={cardNumbers} value={cardNumber} onChange={setChosen} />}
      <Text variant="small" tone="third">
        {mayFix ? 'Tap a hole to change it.' : 'This card is scored by its own players.'}
      </Text>
      <CardRows
        card={card}
        players={players}
        holeInView={card.status === 'in_progress' && cardNumberInPlay === cardNumber ? holeInPlay : null}
        onPressHole={mayFix ? fix : undefined}
      />
    </>
  );
}

export default function FullCardScreen({ route }) {
  const round = useRound(route.params.roundId);
  return (
    <RoundPage title="Full card" subtitle={round.data?.courseName}>
      <QueryState query={round}>{(card) => <WholeCard card={card} />}</QueryState>
    </RoundPage>
  );
}
