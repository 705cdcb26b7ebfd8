import { Empty, Page } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import PaperCardPage from '../../components/Tournaments/Entries/PaperCardPage';
import useRound from '../../hooks/Scoring/useRound';

export default function EntrantPaperCardScreen({ route }) {
  const round = useRound(route.params.roundId);
  const player = round.data?.players.find(({ id }) => id === route.params.playerId);
  return (
    <Awaiting title="Paper card" query={round}>
      {(card) =>
        player ? (
          <PaperCardPage card={card} player={player} />
        ) : (
          <Page title="Paper card">
            <Empty
              icon="account-arrow-right-outline"
              title="They have changed flight"
              message="Go back and open their card again."
            />
          </Page>
        )
      }
    </Awaiting>
  );
}
