import { hasTeams } from '@golf-community/rules/tournaments/eventFormat';
import { isPlaying, teamName } from '@golf-community/rules/tournaments/teams';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button, Empty, ListRow, Notice, Page, Row, RowGroup } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import TeamSheet from '../../components/Tournaments/Teams/TeamSheet';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { teamFacts, teamsIn, withoutTeam } from '../../helpers/Tournaments/teams.helper';
import { namesOf } from '../../helpers/Tournaments/tournament.helper';
import { useTournament, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';
import styles from '../../styles/Common/states.styles';

const DRAW_AGAIN = {
  title: 'Draw the teams again?',
  message: 'This replaces the teams that you have now, and their flights will need drawing again.',
  confirmLabel: 'Draw again',
};

function whenEmpty(event, isOrganiser) {
  if (!hasTeams(event)) return 'This tournament is for individuals.';
  return isOrganiser
    ? 'Draw teams that balance the handicaps, make them by hand, or paste them with your list of players.'
    : 'The organiser has yet to make the teams.';
}

function TeamsPage({ event, isOrganiser }) {
  const navigation = useNavigation();
  const [isAdding, setAdding] = useState(false);
  const draw = useTournamentWrite('drawTeams', event.id);
  const teams = teamsIn(event);
  const waiting = withoutTeam(event).length;
  const everyone = waiting === 0;
  const drawLabel = teams.length === 0 ? 'Draw teams' : everyone ? 'Draw again' : 'Draw the rest';
  const askToDraw = async () => (!everyone || (await confirm(DRAW_AGAIN))) && draw.mutate({ everyone });

  const mayChange = isOrganiser && hasTeams(event) && event.status !== 'finished' && event.entries.length > 0;
  const footer = mayChange && (
    <Row>
      <Button fill kind="secondary" label="By hand" onPress={() => setAdding(true)} />
      {(!everyone || event.status === 'open') && (
        <Button fill label={drawLabel} busy={draw.isPending} onPress={askToDraw} />
      )}
    </Row>
  );

  return (
    <Page title="Teams" subtitle={event.name} scroll={false} footer={footer}>
      <FlatList
        data={teams}
        keyExtractor={teamName}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          waiting > 0 && teams.length > 0 && <Notice message={`${counted(waiting, 'player')} without a team`} />
        }
        ListEmptyComponent={
          <Empty icon="account-group-outline" title="No teams yet" message={whenEmpty(event, isOrganiser)} />
        }
        renderItem={({ item: team }) => (
          <RowGroup>
            <ListRow
              title={teamName(team)}
              subtitle={`${namesOf(team.filter(isPlaying))}\n${teamFacts(event, team)}`.trim()}
              onPress={() => navigation.navigate(ROUTES.TEAM, { tournamentId: event.id, entryId: team[0].id })}
            />
          </RowGroup>
        )}
      />
      {isAdding && <TeamSheet event={event} onClose={() => setAdding(false)} />}
    </Page>
  );
}

export default function TeamsScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    <Awaiting title="Teams" query={tournament}>
      {(event) => <TeamsPage event={event} isOrganiser={tournament.isOrganiser} />}
    </Awaiting>
  );
}
