import { byName } from '@golf-community/rules/games/ranking';
import { hasTeams } from '@golf-community/rules/tournaments/eventFormat';
import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Empty, ListRow, Page, SearchBox } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import AddEntrants from '../../components/Tournaments/Entries/AddEntrants';
import RemovedEntrants from '../../components/Tournaments/Entries/RemovedEntrants';
import { ROUTES } from '../../constants/routes.constants';
import { matchesTyped } from '../../helpers/Common/textSearch.helper';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { flightOf, handicapText, startText } from '../../helpers/Tournaments/tournament.helper';
import { useTournament } from '../../hooks/Tournaments/useTournaments';

const MOST_WITHOUT_SEARCH = 8;

export default function EntrantsScreen({ route, navigation }) {
  const { tournamentId } = route.params;
  const tournament = useTournament(tournamentId);
  const [text, setText] = useState('');
  const whenEmpty = text
    ? { icon: 'magnify', title: 'Nobody by that name' }
    : {
        icon: 'account-multiple-outline',
        title: 'No players yet',
        message: 'Add a list from a chat, a spreadsheet or one of your groups, or share the join code.',
      };

  return (
    <Awaiting title="Players" query={tournament}>
      {(event) => (
        <Page
          title="Players"
          subtitle={counted(event.entries.length, 'player')}
          scroll={false}
          pinned={
            event.entries.length > MOST_WITHOUT_SEARCH && (
              <SearchBox label="Search players" value={text} onChange={setText} />
            )
          }
          footer={tournament.isOrganiser && event.status !== 'finished' && <AddEntrants event={event} />}
        >
          <FlatList
            data={event.entries.filter(({ name }) => matchesTyped(name, text)).sort((a, b) => byName(a.name, b.name))}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<Empty {...whenEmpty} />}
            ListFooterComponent={
              tournament.isOrganiser ? <RemovedEntrants tournamentId={tournamentId} searched={text} /> : null
            }
            renderItem={({ item: entry }) => (
              <ListRow
                icon={entry.userId ? 'cellphone' : 'account-outline'}
                tint={entry.userId ? 'accent' : 'neutral'}
                title={entry.name}
                subtitle={dotted([
                  hasTeams(event) && entry.team,
                  handicapText(entry),
                  startText(flightOf(event, entry)),
                ])}
                value={ENTRY_STATUSES[entry.status].short}
                onPress={() => navigation.navigate(ROUTES.ENTRANT, { tournamentId, entryId: entry.id })}
              />
            )}
          />
        </Page>
      )}
    </Awaiting>
  );
}
