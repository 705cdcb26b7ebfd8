import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { ballOf, cardMatesOf, featuredLine } from '../../../helpers/Rounds/featuredLine.helper';
import { ballLines, shortName } from '../../../helpers/Scoring/cardText.helper';
import useSession from '../../../hooks/Account/useSession';
import styles from '../../../styles/Rounds/roundReport.styles';
import ProfileButton from '../../Circle/Friends/ProfileButton';
import { Button, ChipChoice, Panel, Segments } from '../../Common';
import GameResults from '../../Games/GameResults';
import TypedHandicaps from '../../Handicap/TypedHandicaps';
import ClassicCard from '../../Scoring/Card/ClassicCard';
import HoleByHole from './HoleByHole';
import RoundClaims from './RoundClaims';
import RoundHeadline from './RoundHeadline';
import RoundStats from './RoundStats';

const VIEWS = [
  { value: 'card', label: 'Scorecard' },
  { value: 'holes', label: 'Hole by hole' },
];

/** A round as anyone who may see it reads it, one player at a time. `children` go under the result, and `afterGames` under the games. */
export default function RoundReport({ card, afterGames, children }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const [playerId, setPlayerId] = useState(null);
  const [view, setView] = useState('card');
  const player = ballOf(card, card.players.find(({ id }) => id === playerId) ?? featuredLine(card, user.id));
  const everyone = ballLines(card).map((line) => ({ value: line.id, label: shortName(line, card) }));
  const compare = () => navigation.navigate(ROUTES.COMPARE, { roundId: card.id, playerId: player.id });

  return (
    <>
      {everyone.length > 1 && (
        <ChipChoice scroll label="Player" options={everyone} value={player.id} onChange={setPlayerId} />
      )}
      <Panel dark style={styles.hero}>
        <RoundHeadline card={card} player={player} />
      </Panel>
      {children}
      <RoundClaims card={card} />
      <TypedHandicaps card={card} />
      <GameResults card={card} />
      {afterGames}
      <Segments label="Show" options={VIEWS} value={view} onChange={setView} />
      {view === 'card' ? (
        <ClassicCard card={card} players={cardMatesOf(card, player)} />
      ) : (
        <HoleByHole card={card} player={player} />
      )}
      <RoundStats
        player={player}
        title={player.userId === user.id ? 'Your stats' : `${shortName(player, card)}’s stats`}
      />
      {!user.isVisitor && <Button kind="secondary" icon="compare-horizontal" label="Compare" onPress={compare} />}
      <ProfileButton player={player} />
    </>
  );
}
