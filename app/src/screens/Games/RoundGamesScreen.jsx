import { belongsTo } from '@golf-community/rules/round/roundRights';
import { useState } from 'react';
import { QueryState } from '../../components/Common';
import CallQuestions from '../../components/Games/CallQuestions';
import GameResults from '../../components/Games/GameResults';
import Settlement from '../../components/Games/Settlement';
import AddSideGame from '../../components/Games/Setup/AddSideGame';
import TermsSheet from '../../components/Games/Setup/TermsSheet';
import RoundPage from '../../components/Scoring/RoundPage';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import useSession from '../../hooks/Account/useSession';
import useGamesInPlay from '../../hooks/Games/useGamesInPlay';
import { useRound } from '../../hooks/Scoring/useKeptRounds';

function OwnGames({ card }) {
  const { round, agree, drop } = useGamesInPlay(card);
  const [changingId, setChangingId] = useState(null);
  const changing = [round.main, ...round.sideGames].find(({ id }) => id === changingId);

  return (
    <>
      <UnsentNotice roundId={card.id} />
      <CallQuestions card={card} />
      <GameResults card={card} onChange={setChangingId} />
      <AddSideGame round={round} onAdd={agree} />
      <Settlement card={card} />
      {changing && (
        <TermsSheet
          terms={changing}
          round={round}
          hasFixedPlayers={changing === round.main}
          saveLabel="Save"
          onSave={agree}
          onDrop={changing === round.main ? undefined : () => drop(changing)}
          onClose={() => setChangingId(null)}
        />
      )}
    </>
  );
}

export default function RoundGamesScreen({ route }) {
  const round = useRound(route.params.roundId);
  const userId = useSession().user.id;
  return (
    <RoundPage title="Games" subtitle={round.data?.courseName}>
      <QueryState query={round}>
        {(card) =>
          belongsTo(card, userId) ? (
            <OwnGames card={card} />
          ) : (
            <>
              <GameResults card={card} />
              <Settlement card={card} />
            </>
          )
        }
      </QueryState>
    </RoundPage>
  );
}
