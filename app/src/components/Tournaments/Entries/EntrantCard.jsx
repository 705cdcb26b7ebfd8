import { formatStrokes, formatToPar } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { mayScoreFor } from '@golf-community/rules/round/roundRights';
import { ballOf } from '../../../helpers/Rounds/featuredLine.helper';
import useSession from '../../../hooks/Account/useSession';
import { useRound } from '../../../hooks/Scoring/useKeptRounds';
import { useScoreFlight } from '../../../hooks/Tournaments/useFlights';
import { QueryState, StatTiles } from '../../Common';
import ClassicCard from '../../Scoring/Card/ClassicCard';
import PlayerQuestions from '../../Scoring/PlayerQuestions';
import UnsentNotice from '../../Scoring/UnsentNotice';
import WithOrganiserNotice from '../WithOrganiserNotice';

const totalsOf = (player, { points }) => [
  { label: 'Plays off', value: formatStrokes(player.playingHandicap) },
  { label: 'Gross', value: player.gross || null, hint: player.gross ? formatToPar(player.toPar) : null },
  points
    ? { label: points.name, value: points.figure(player.points), hint: `thru ${player.thru}` }
    : { label: 'Net to par', value: player.thru ? formatToPar(player.netToPar) : null, hint: `thru ${player.thru}` },
];

export default function EntrantCard({ event, entry: { roundId, playerId } }) {
  const scoreFlight = useScoreFlight();
  const userId = useSession().user.id;
  const round = useRound(roundId);
  const openHole = (number) => scoreFlight(event, roundId, number);

  return (
    <QueryState query={round}>
      {(card) => {
        const line = card.players.find(({ id }) => id === playerId);
        if (!line) return null;
        const player = ballOf(card, line);
        return (
          <>
            <StatTiles stats={totalsOf(player, GAMES[card.game])} />
            <UnsentNotice roundId={roundId} />
            <WithOrganiserNotice card={card} players={[player]} />
            <PlayerQuestions card={card} player={player} />
            <ClassicCard
              card={card}
              players={[player]}
              onPressHole={mayScoreFor(card, player, userId) ? openHole : undefined}
            />
          </>
        );
      }}
    </QueryState>
  );
}
