import { useState } from 'react';
import { Button, Empty, Page, QueryState, Text } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import AwardableResults from '../../components/Tournaments/SideGames/AwardableResults';
import SideGameResults from '../../components/Tournaments/SideGames/SideGameResults';
import SideGamesSheet from '../../components/Tournaments/SideGames/SideGamesSheet';
import { useTournament, useTournamentView } from '../../hooks/Tournaments/useTournaments';

function SideGamesPage({ event, isOrganiser }) {
  const board = useTournamentView('leaderboard', event.id);
  const [isChoosing, setChoosing] = useState(false);

  function standing({ sideGames }) {
    if (!sideGames) {
      const message = `${isOrganiser ? 'You' : 'The organiser'} can add nearest the pin, longest drive and skins for the whole field.`;
      return <Empty icon="bullseye-arrow" title="No side games" message={message} />;
    }
    if (!isOrganiser) return <SideGameResults results={sideGames} isFinal={event.status === 'finished'} />;
    return (
      <>
        <Text variant="small" tone="second">
          Markers claim a tee shot as they score the hole. Tap one to name its winner yourself.
        </Text>
        <AwardableResults event={event} results={sideGames} />
      </>
    );
  }

  return (
    <Page
      title="Side games"
      subtitle={event.name}
      refresh={board}
      footer={isOrganiser && <Button label="Choose side games" onPress={() => setChoosing(true)} />}
    >
      <QueryState query={board}>{standing}</QueryState>
      {isChoosing && <SideGamesSheet event={event} onClose={() => setChoosing(false)} />}
    </Page>
  );
}

export default function SideGamesScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    <Awaiting title="Side games" query={tournament}>
      {(event) => <SideGamesPage event={event} isOrganiser={tournament.isOrganiser} />}
    </Awaiting>
  );
}
