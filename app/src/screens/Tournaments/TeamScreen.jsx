import { formatStrokes, formatToPar } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { byTeam, teamName } from '@golf-community/rules/tournaments/teams';
import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Empty, Notice, Page, StatTiles } from '../../components/Common';
import RoundPage from '../../components/Scoring/RoundPage';
import Awaiting from '../../components/Tournaments/Awaiting';
import SharedCard from '../../components/Tournaments/Teams/SharedCard';
import TeamSheet from '../../components/Tournaments/Teams/TeamSheet';
import { teamFacts } from '../../helpers/Tournaments/teams.helper';
import { flightOf, startText } from '../../helpers/Tournaments/tournament.helper';
import { useTournament, useTournamentView } from '../../hooks/Tournaments/useTournaments';

function totalsOf({ playingHandicap, thru, toPar, netToPar, points }, game) {
  const score = (label, figure, text) => ({
    label,
    value: thru > 0 && figure !== null ? text(figure) : null,
    hint: `thru ${thru}`,
  });
  return [
    ...(playingHandicap === null ? [] : [{ label: 'Plays off', value: formatStrokes(playingHandicap) }]),
    ...(game.points
      ? [score(game.points.name, points, game.points.figure)]
      : [score('Gross', toPar, formatToPar), score('Net', netToPar, formatToPar)]),
  ];
}

function Standing({ event, team }) {
  const rows = useTournamentView('leaderboard', event.id).data?.rows;
  const row = rows?.find(({ entryId }) => team.some(({ id }) => id === entryId));
  if (!row) return null;
  if (row.status === 'playing') return <StatTiles stats={totalsOf(row, GAMES[event.format])} />;
  return <Notice tint="warning" message={`${ENTRY_STATUSES[row.status].name}. Scores are kept, but take no place.`} />;
}

function TeamPage({ event, team, isOrganiser }) {
  const navigation = useNavigation();
  const [isEditing, setEditing] = useState(false);
  const placed = ranksTeams(event) ? team.find((entry) => entry.roundId) : null;
  // The page goes by one of the team's players, who may just have left it.
  const follow = ([entryId]) => (entryId ? navigation.setParams({ entryId }) : navigation.goBack());
  const footer = isOrganiser && team[0].team && event.status !== 'finished' && (
    <Button kind="secondary" label="Edit the team" onPress={() => setEditing(true)} />
  );
  return (
    <RoundPage
      title={teamName(team)}
      subtitle={placed ? startText(flightOf(event, placed)) : teamFacts(event, team)}
      footer={footer}
    >
      {placed ? <Standing event={event} team={team} /> : null}
      <SharedCard event={event} entries={team} roundId={placed?.roundId} />
      {isEditing && <TeamSheet event={event} team={team} onSaved={follow} onClose={() => setEditing(false)} />}
    </RoundPage>
  );
}

export default function TeamScreen({ route }) {
  const { tournamentId, entryId } = route.params;
  const tournament = useTournament(tournamentId);

  function page(event) {
    const team = byTeam(event.entries).find((entries) => entries.some(({ id }) => id === entryId));
    if (team) return <TeamPage event={event} team={team} isOrganiser={tournament.isOrganiser} />;
    return (
      <Page title="Team">
        <Empty icon="account-off-outline" title="Not in this tournament" message="Go back to see the teams." />
      </Page>
    );
  }
  return (
    <Awaiting title="Team" query={tournament}>
      {page}
    </Awaiting>
  );
}
