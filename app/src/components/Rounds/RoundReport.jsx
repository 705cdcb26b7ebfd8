import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shortName } from '../../helpers/cardText.helper';
import { cardMatesOf, featuredLine } from '../../helpers/featuredLine.helper';
import useSession from '../../hooks/useSession';
import styles from '../../styles/roundReport.styles';
import GameStanding from '../Card/GameStanding';
import Scorecard from '../Card/Scorecard';
import { Button, Card, ChipChoice } from '../Common';
import RoundHeadline from './RoundHeadline';
import RoundStats from './RoundStats';

/** A round as anyone who may see it reads it, one player at a time. `children` go under the result. */
export default function RoundReport({ card, children }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const [playerId, setPlayerId] = useState(null);
  const player = card.players.find(({ id }) => id === playerId) ?? featuredLine(card, user.id);
  const everyone = card.players.map((line) => ({ value: line.id, label: shortName(line, card) }));
  const compare = () => navigation.navigate('Compare', { roundId: card.id, playerId: player.id });

  return (
    <>
      {everyone.length > 1 && (
        <ChipChoice scroll label="Player" options={everyone} value={player.id} onChange={setPlayerId} />
      )}
      <Card dark style={styles.hero}>
        <RoundHeadline card={card} player={player} />
      </Card>
      {children}
      <GameStanding card={card} />
      <Scorecard card={card} players={cardMatesOf(card, player)} />
      <RoundStats
        player={player}
        title={player.userId === user.id ? 'Your stats' : `${shortName(player, card)}’s stats`}
      />
      <Button kind="secondary" icon="compare-horizontal" label="Compare" onPress={compare} />
    </>
  );
}
