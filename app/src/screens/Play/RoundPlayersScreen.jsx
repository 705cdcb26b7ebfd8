import { cardNumbersOf, ownCardNumber } from '@golf-community/rules/cardProgress';
import { QueryState } from '../../components/Common';
import CardPlayers from '../../components/Play/CardPlayers';
import RoundPage from '../../components/Play/RoundPage';
import useRound from '../../hooks/useRound';
import useSession from '../../hooks/useSession';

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
