import { cardNumbersOf, ownCardNumber } from '@golf-community/rules/round/cardProgress';
import { QueryState } from '../../components/Common';
import CardPlayers from '../../components/Scoring/CardPlayers';
import RoundPage from '../../components/Scoring/RoundPage';
import useSession from '../../hooks/Account/useSession';
import useRound from '../../hooks/Scoring/useRound';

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
